import type { Range } from './dataset';
import { APOSTROPHES, foldAccents, getWords } from './normalization';
import { normalizeQuery } from './search';

/** Characters of context that an excerpt keeps before the first match. */
const EXCERPT_CONTEXT_LENGTH = 30;

/** Returns the ranges of `text` where a word starts with a word of `query`. */
export function findHighlights(text: string, query: string): Range[] {
  const patterns = getWords(normalizeQuery(query))
    .filter((word) => /^[a-z0-9]+$/.test(word))
    .sort((left, right) => right.length - left.length)
    .map((word) => word.split('').join(`[${APOSTROPHES}]?`));
  if (patterns.length === 0) return [];

  // One character replaces one character, so offsets are valid for `text`.
  const foldedText = text.replace(/[À-ž]/g, (character) => foldAccents(character).charAt(0));
  const pattern = new RegExp(`(^|[^a-z0-9${APOSTROPHES}])(${patterns.join('|')})`, 'gi');
  return [...foldedText.matchAll(pattern)].map((match) => {
    const [matchedText, separator = ''] = match;
    return { start: match.index + separator.length, end: match.index + matchedText.length };
  });
}

/** Returns `text` on one line, starting shortly before its first match of `query`. */
export function getExcerpt(text: string, query: string): string {
  const line = text.replace(/\n/g, ' ');
  const matchStart = findHighlights(line, query)[0]?.start ?? 0;
  if (matchStart <= 2 * EXCERPT_CONTEXT_LENGTH) return line;
  return `…${line.slice(line.lastIndexOf(' ', matchStart - EXCERPT_CONTEXT_LENGTH) + 1)}`;
}
