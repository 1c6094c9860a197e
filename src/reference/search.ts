import type { Dataset, NameIndex } from './dataset';
import { normalizeText } from './normalization';
import { findPrefixRange } from './sortedStrings';
import { findCorrections } from './spelling';
import { findCorrectedWordMatches, findWordPrefixMatches } from './wordSearch';

export const MAX_RESULT_COUNT = 50;
/** Exceeds the longest card name. Later characters are ignored. */
export const MAX_QUERY_LENGTH = 200;
/** Bounds the keys that one stage reads. Several keys can belong to one item. */
const MAX_KEY_COUNT = 4 * MAX_RESULT_COUNT;

/** Matches the normalized forms of "702", "702.19", "702.19b" and "rule 702.19". */
const RULE_NUMBER_QUERY = /^(?:(?:rule|cr) ?)?(\d{1,3})(?: (\d+) ?([a-z]{0,2}))?$/;

export type SearchCategory = 'cards' | 'keywords' | 'rules';

/** Returns item indexes, best first. */
type SearchStage = () => number[];

/** Runs `stages` in order until they have produced enough distinct results. */
function collectResults(stages: SearchStage[]): number[] {
  const itemIndexes = new Set<number>();
  for (const runStage of stages) {
    for (const itemIndex of runStage()) {
      itemIndexes.add(itemIndex);
      if (itemIndexes.size === MAX_RESULT_COUNT) return [...itemIndexes];
    }
  }
  return [...itemIndexes];
}

function createNameStages({ keys, wordIndex }: NameIndex, query: string) {
  const wordQuery = { index: wordIndex, documentCount: keys.text.length, query };
  const getItemIndexes = (keyIndexes: number[]) =>
    keyIndexes.map((keyIndex) => keys.itemIndex[keyIndex] ?? 0);

  function findKeys(prefix: string): number[] {
    const { start, end } = findPrefixRange(keys.text, prefix);
    const keyIndexes: number[] = [];
    for (let keyIndex = start; keyIndex < Math.min(end, start + MAX_KEY_COUNT); keyIndex += 1) {
      keyIndexes.push(keyIndex);
    }
    return keyIndexes;
  }

  /** Puts the names first whose length is closest to that of the query. */
  function rankFuzzyMatches(keyIndexes: number[]): number[] {
    const matches = [...new Set(keyIndexes)].map((keyIndex) => ({
      keyIndex,
      distance: Math.abs((keys.text[keyIndex] ?? '').length - query.length),
    }));
    matches.sort((left, right) => left.distance - right.distance || left.keyIndex - right.keyIndex);
    return getItemIndexes(matches.map((match) => match.keyIndex));
  }

  return {
    literal: [
      // An exact match sorts before every longer key with the same prefix.
      () => getItemIndexes(findKeys(query)),
      () => getItemIndexes(findWordPrefixMatches(wordQuery, MAX_KEY_COUNT)),
    ],
    fuzzy: [
      () => rankFuzzyMatches(findCorrections(keys.text, query).flatMap(findKeys)),
      () => rankFuzzyMatches(findCorrectedWordMatches(wordQuery, MAX_KEY_COUNT)),
    ],
  };
}

function searchNames(index: NameIndex, query: string): number[] {
  const { literal, fuzzy } = createNameStages(index, query);
  return collectResults([...literal, ...fuzzy]);
}

function findRulesByNumber({ rules }: Dataset, query: string): number[] {
  const [, section, rule, letters] = RULE_NUMBER_QUERY.exec(query) ?? [];
  if (!section) return [];
  const prefix = rule ? `${section}.${rule}${letters}` : section;
  const ruleIndexes: number[] = [];
  rules.number.forEach((number, ruleIndex) => {
    if (number.startsWith(prefix)) ruleIndexes.push(ruleIndex);
  });
  return ruleIndexes;
}

/** Uses the first method that finds a rule, because corrected words match much unrelated text. */
function searchRules(dataset: Dataset, query: string): number[] {
  const titleStages = createNameStages(dataset.ruleTitleIndex, query);
  const documentCount = dataset.rules.number.length;
  const textQuery = { index: dataset.ruleTextIndex, documentCount, query };
  const methods = [
    [() => findRulesByNumber(dataset, query)],
    [...titleStages.literal, () => findWordPrefixMatches(textQuery, MAX_KEY_COUNT)],
    [...titleStages.fuzzy, () => findCorrectedWordMatches(textQuery, MAX_KEY_COUNT)],
  ];
  for (const stages of methods) {
    const ruleIndexes = collectResults(stages);
    if (ruleIndexes.length > 0) return ruleIndexes;
  }
  return [];
}

export function normalizeQuery(text: string): string {
  return normalizeText(text.trimStart().slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_LENGTH);
}

/** Returns row indexes of the table `category`: exact, name prefix, word prefix, then fuzzy. */
export function searchReference(dataset: Dataset, category: SearchCategory, text: string) {
  const query = normalizeQuery(text);
  if (query === '') return [];
  if (category === 'rules') return searchRules(dataset, query);
  return searchNames(category === 'cards' ? dataset.cardIndex : dataset.keywordIndex, query);
}
