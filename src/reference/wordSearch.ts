import { getRun, type WordIndex } from './dataset';
import { getWords } from './normalization';
import { findPrefixRange, hasPrefix } from './sortedStrings';
import { findCorrections, findDistantCorrections } from './spelling';

export interface WordQuery {
  index: WordIndex;
  documentCount: number;
  /** Normalized text. */
  query: string;
}

/**
 * Returns, in ascending order, up to `limit` documents in which every word of the query matches. A
 * word matches if one of `getPrefixes(word)` starts a word of the document.
 */
function findDocuments(
  { index, documentCount, query }: WordQuery,
  getPrefixes: (word: string) => string[],
  limit: number,
): number[] {
  const { words, postings } = index;
  const queryWords = getWords(query);
  const matchCounts = new Uint8Array(documentCount);

  for (const [matchCount, word] of queryWords.entries()) {
    let hasMatch = false;
    for (const prefix of getPrefixes(word)) {
      const run = getRun(words.postingEnd, findPrefixRange(words.text, prefix));
      const end = Math.min(run.end, postings.length);
      for (let offset = run.start; offset < end; offset += 1) {
        const documentIndex = postings[offset] ?? 0;
        if (matchCounts[documentIndex] !== matchCount) continue;
        matchCounts[documentIndex] = matchCount + 1;
        hasMatch = true;
      }
    }
    if (!hasMatch) return [];
  }

  const documentIndexes: number[] = [];
  let documentIndex = matchCounts.indexOf(queryWords.length);
  while (documentIndex !== -1 && documentIndexes.length < limit) {
    documentIndexes.push(documentIndex);
    documentIndex = matchCounts.indexOf(queryWords.length, documentIndex + 1);
  }
  return documentIndexes;
}

export function findWordPrefixMatches(wordQuery: WordQuery, limit: number): number[] {
  return findDocuments(wordQuery, (word) => [word], limit);
}

/** Corrects only the words that start no indexed word, with as few edits as possible. */
export function findCorrectedWordMatches(wordQuery: WordQuery, limit: number): number[] {
  const vocabulary = wordQuery.index.words.text;
  function getPrefixes(word: string) {
    if (hasPrefix(vocabulary, word)) return [word];
    const corrections = findCorrections(vocabulary, word);
    return corrections.length > 0 ? corrections : findDistantCorrections(vocabulary, word);
  }
  return findDocuments(wordQuery, getPrefixes, limit);
}
