import type { Range } from './dataset';

/** Sorts after every character of the indexed strings. */
const LAST_CHARACTER = '\uffff';

/** Returns the index of the first string that is not less than `value`. */
export function findLowerBound(sortedStrings: string[], value: string): number {
  let start = 0;
  let end = sortedStrings.length;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if ((sortedStrings[middle] ?? '') < value) start = middle + 1;
    else end = middle;
  }
  return start;
}

export function hasPrefix(sortedStrings: string[], prefix: string): boolean {
  return sortedStrings[findLowerBound(sortedStrings, prefix)]?.startsWith(prefix) ?? false;
}

export function findPrefixRange(sortedStrings: string[], prefix: string): Range {
  return {
    start: findLowerBound(sortedStrings, prefix),
    end: findLowerBound(sortedStrings, prefix + LAST_CHARACTER),
  };
}

/** Returns each character that follows `prefix` in at least one string. */
export function findNextCharacters(sortedStrings: string[], prefix: string): string[] {
  const characters: string[] = [];
  let lowerBound = `${prefix}\0`;
  for (;;) {
    const nextString = sortedStrings[findLowerBound(sortedStrings, lowerBound)];
    if (!nextString?.startsWith(prefix)) return characters;
    const character = nextString.charAt(prefix.length);
    characters.push(character);
    lowerBound = prefix + character + LAST_CHARACTER;
  }
}
