import { encodeWordIndex } from '@/reference/wordCodes';

/** Returns the words of `texts`, most frequent first, and an encoder for those texts. */
export function createDictionary(texts: string[]) {
  const counts = new Map<string, number>();
  for (const text of texts) {
    for (const word of text.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const dictionary = [...counts]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([word]) => word);
  const codes = new Map(dictionary.map((word, index) => [word, encodeWordIndex(index)]));
  const encodeText = (text: string) =>
    text
      .split(' ')
      .map((word) => codes.get(word))
      .join('');
  return { dictionary, encodeText };
}
