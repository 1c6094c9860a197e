const RADIX = 36;

/** Returns `length` lowercase letters and digits. `randomValue` is uniform in [0, 1). */
export function createRandomId(randomValue: number, length: number): string {
  return Math.floor(randomValue * RADIX ** length)
    .toString(RADIX)
    .padStart(length, '0');
}
