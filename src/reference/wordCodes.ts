/**
 * Card and ruling texts are stored as indexes into a dictionary of words, most frequent first.
 * This shrinks the dataset by about 40% and the time to parse it by about a third.
 *
 * An index is written as zero or more leading digits and one final digit. The two digit sets are
 * disjoint, so codes need no separator, and JSON escapes none of their characters.
 */
const LEADING_DIGITS = "!#$%&'()*+,-./:;<=>?@[]^_`{|}~";
const FINAL_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function encodeWordIndex(wordIndex: number): string {
  let code = FINAL_DIGITS.charAt(wordIndex % FINAL_DIGITS.length);
  let quotient = Math.floor(wordIndex / FINAL_DIGITS.length);
  // Leading digits have the values 1 to 30, so no two codes have the same value.
  while (quotient > 0) {
    code = LEADING_DIGITS.charAt((quotient - 1) % LEADING_DIGITS.length) + code;
    quotient = Math.floor((quotient - 1) / LEADING_DIGITS.length);
  }
  return code;
}

/** Returns the words that `codes` select from `dictionary`, separated by spaces. */
export function decodeWords(dictionary: string[], codes: string): string {
  const words: string[] = [];
  let quotient = 0;
  for (const digit of codes) {
    const finalValue = FINAL_DIGITS.indexOf(digit);
    if (finalValue === -1) {
      quotient = quotient * LEADING_DIGITS.length + LEADING_DIGITS.indexOf(digit) + 1;
    } else {
      words.push(dictionary[quotient * FINAL_DIGITS.length + finalValue] ?? '');
      quotient = 0;
    }
  }
  return words.join(' ');
}
