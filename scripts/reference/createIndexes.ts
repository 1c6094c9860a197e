import type { NameIndex, WordIndex } from '@/reference/dataset';
import { getWords, normalizeText } from '@/reference/normalization';

/** Orders by UTF-16 code unit, as the binary search in the app expects. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

export function groupItems<Item>(items: Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

/** Returns the offset at which each of `runs` ends once they are concatenated. */
export function getRunEnds(runs: unknown[][]): number[] {
  let end = 0;
  return runs.map((run) => (end += run.length));
}

export function createWordIndex(documents: string[]): WordIndex {
  const occurrences = documents.flatMap((document, documentIndex) =>
    getWords(normalizeText(document)).map((word) => ({ word, documentIndex })),
  );
  const occurrencesByWord = groupItems(occurrences, ({ word }) => word);
  const words = [...occurrencesByWord.keys()].sort(compareStrings);
  const runs = words.map((word) => occurrencesByWord.get(word) ?? []);
  return {
    words: { text: words, postingEnd: getRunEnds(runs) },
    postings: runs.flat().map(({ documentIndex }) => documentIndex),
  };
}

/** A name with inner punctuation has a second key, so "jumpstart" finds "Jump-Start". */
function getKeys(name: string): string[] {
  return [name, name.replace(/[^\p{L}\p{N}\s]|\p{Lm}/gu, '')].map(normalizeText).filter(Boolean);
}

/** `namesByItem[i]` lists the names of item `i`. Among equal keys, an item's first name wins. */
export function createNameIndex(namesByItem: string[][]): NameIndex {
  const keys = namesByItem
    .flatMap((names, itemIndex) =>
      [...new Set(names.flatMap(getKeys))].map((text, rank) => ({ text, rank, itemIndex })),
    )
    .sort((left, right) => compareStrings(left.text, right.text) || left.rank - right.rank);
  const texts = keys.map(({ text }) => text);
  return {
    keys: { text: texts, itemIndex: keys.map(({ itemIndex }) => itemIndex) },
    wordIndex: createWordIndex(texts),
  };
}
