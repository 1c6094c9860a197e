import type { RefCard } from './cards';
import type { Dataset, Range } from './dataset';
import type { Link } from './ruleLinks';
import { findLowerBound } from './sortedStrings';

const WORD_PATTERN = /[A-Za-zÀ-ÿ∞]+(?:['’-][A-Za-z]+)*/g;
/** Keyword families that take any type as a prefix, as in "desertwalk" and "wizardcycling". */
const FAMILY_PHRASES = { walk: 'landwalk', cycling: 'cycling' };

/** Matches the text before the first word of a sentence, an ability or a cost. */
const SENTENCE_START = /(?:^|[\n"“(—]|[.!:—•|"”)] )$/;
/** Matches the text after the first word of an epithet, as in ", Champion of Wits". */
const EPITHET_END = /^ (?:[A-Z]|of )/;
/** Matches the text after the first word of a flavor title, as in "Scavenge the Dead — ". */
const FLAVOR_TITLE_END = /^(?: [A-Za-z'’-]+){1,4}!? — /;

export function toLinkPhrase(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

function findRanges(text: string, substring: string): Range[] {
  const ranges: Range[] = [];
  let start = substring === '' ? -1 : text.indexOf(substring);
  for (; start !== -1; start = text.indexOf(substring, start + 1)) {
    ranges.push({ start, end: start + substring.length });
  }
  return ranges;
}

/** A legendary card also calls itself by the part of its name before the comma. */
function getOwnNames(card: RefCard): string[] {
  return card.faces.flatMap(({ name }) => [name, name.replace(/,.*/, '')]);
}

/** A capitalized word is part of a name or title unless it opens a sentence or list item. */
function isProperName(text: string, { start, end }: Range): boolean {
  if (!/[A-Z]/.test(text.charAt(start))) return false;
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (before.endsWith(', ')) return EPITHET_END.test(after);
  return !SENTENCE_START.test(before) || FLAVOR_TITLE_END.test(after);
}

/** A "fuse counter" has nothing to do with fuse. The rules list the counters that are keywords. */
function isUnrelatedCounter({ rules }: Dataset, text: string, { start, end }: Range): boolean {
  if (!text.startsWith(' counter', end)) return false;
  const keywordCounterRule = rules.text.find((rule) => rule.startsWith('A keyword counter'));
  return !keywordCounterRule?.includes(toLinkPhrase(text.slice(start, end)));
}

function findRuleNumber({ keywordLinks }: Dataset, phrase: string): string | undefined {
  const index = findLowerBound(keywordLinks.phrase, phrase);
  return keywordLinks.phrase[index] === phrase ? keywordLinks.ruleNumber[index] : undefined;
}

/** Returns the longest keyword that starts at the first of `words`. */
function findLongestLink(dataset: Dataset, text: string, words: Range[]): Link | null {
  const [firstWord] = words;
  if (!firstWord) return null;
  const { start } = firstWord;
  const phrases = dataset.keywordLinks.phrase;

  let link: Link | null = null;
  for (const { end } of words) {
    const phrase = toLinkPhrase(text.slice(start, end));
    if (!phrases[findLowerBound(phrases, phrase)]?.startsWith(phrase)) break;
    const ruleNumber = findRuleNumber(dataset, phrase);
    if (ruleNumber) link = { start, end, ruleNumber };
  }
  if (link) return link;

  const word = text.slice(start, firstWord.end);
  const family = Object.entries(FAMILY_PHRASES).find(([suffix]) => word.endsWith(suffix));
  const ruleNumber = family && findRuleNumber(dataset, family[1]);
  return ruleNumber ? { ...firstWord, ruleNumber } : null;
}

/** Returns the keywords in `text`, which belongs to `card`, in order and without overlaps. */
export function findKeywordLinks(dataset: Dataset, card: RefCard, text: string): Link[] {
  const nameRanges = getOwnNames(card).flatMap((name) => findRanges(text, name));
  const isInOwnName = (link: Link) =>
    nameRanges.some(({ start, end }) => start <= link.start && link.end <= end);
  const words = [...text.matchAll(WORD_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));

  const links: Link[] = [];
  words.forEach((word, wordIndex) => {
    if (word.start < (links[links.length - 1]?.end ?? 0)) return;
    const link = findLongestLink(dataset, text, words.slice(wordIndex));
    if (!link || isInOwnName(link) || isProperName(text, link)) return;
    if (!isUnrelatedCounter(dataset, text, link)) links.push(link);
  });
  return links;
}
