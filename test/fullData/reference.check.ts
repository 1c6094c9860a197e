/** Checks the built dataset. `npm run test:reference` runs it; it needs the upstream data. */
import { existsSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import { getCard, getRulings } from '@/reference/cards';
import { datasetSchema } from '@/reference/dataset';
import { findKeywordLinks } from '@/reference/keywordLinks';
import { getKeyword } from '@/reference/keywords';
import { findCitations } from '@/reference/ruleLinks';
import { findRulePage } from '@/reference/rules';
import { searchReference } from '@/reference/search';
import { findTableRules } from '@/reference/tableRules';

import { DATASET_PATH, MISSING_DATASET_MESSAGE } from '../../scripts/reference/datasetPath';
import { searchCardNames, searchRuleNumbers } from '../support/referenceData';

if (!existsSync(DATASET_PATH)) throw new Error(MISSING_DATASET_MESSAGE);

const bytes = readFileSync(DATASET_PATH);
const dataset = v.parse(datasetSchema, JSON.parse(bytes.toString()));
const cards = dataset.cards.oracleId.map((_, cardIndex) => getCard(dataset, cardIndex));

function findUnresolvedNumbers(ruleNumbers: string[]): string[] {
  return [...new Set(ruleNumbers)].filter((number) => {
    const page = findRulePage(dataset, number);
    return !page || ![page.rule, ...page.descendants].some((rule) => rule.number === number);
  });
}

function countRulings(name: string): number {
  const cardIndex = cards.findIndex((card) => card.name === name);
  if (cardIndex === -1) throw new Error(`The dataset has no card named "${name}".`);
  return getRulings(dataset, cardIndex).length;
}

test('the dataset is at most 22 MB', () => {
  expect(bytes.length).toBeLessThanOrEqual(22_000_000);
});

test('every keyword link in card text resolves', () => {
  const links = cards.flatMap((card) =>
    card.faces.flatMap((face) => findKeywordLinks(dataset, card, face.text)),
  );

  expect(links.length).toBeGreaterThan(20_000);
  expect(findUnresolvedNumbers(links.map((link) => link.ruleNumber))).toEqual([]);
});

test('every rule number in the rules and the glossary resolves', () => {
  const citations = [...dataset.rules.text, ...dataset.keywords.definition].flatMap(findCitations);

  expect(citations.length).toBeGreaterThan(1000);
  expect(findUnresolvedNumbers(citations.map((link) => link.ruleNumber))).toEqual([]);
});

test('the rule of every keyword resolves', () => {
  expect(findUnresolvedNumbers(dataset.keywords.ruleNumber.filter(Boolean))).toEqual([]);
});

test('every rule is shown on a page', () => {
  expect(findUnresolvedNumbers(dataset.rules.number)).toEqual([]);
});

test('all six table rules resolve', () => {
  expect(findTableRules(dataset)).toHaveLength(6);
});

test('Trample is rule 702.19', () => {
  const [keywordIndex = -1] = searchReference(dataset, 'keywords', 'trample');

  expect(getKeyword(dataset, keywordIndex)).toMatchObject({
    term: 'Trample',
    ruleNumber: '702.19',
  });
});

test('rule 702.19 does not include 702.190', () => {
  const numbers = findRulePage(dataset, '702.19')?.descendants.map((rule) => rule.number);

  expect(numbers?.join(' ')).toMatch(/^(702\.19[a-z] ?)+$/);
});

test('Doubling Season has 5 rulings', () => {
  expect(countRulings('Doubling Season')).toBe(5);
});

test('Lightning Bolt has no rulings', () => {
  expect(countRulings('Lightning Bolt')).toBe(0);
});

test.each([
  ['lorien revealed', 'Lórien Revealed'],
  ['lightnig bolt', 'Lightning Bolt'],
  ['ice', 'Fire // Ice'],
])('"%s" puts %s first', (query, expectedName) => {
  expect(searchCardNames(dataset, query)[0]).toBe(expectedName);
});

test.each(['702.19', '702.19b'])('the query %s puts that rule first', (number) => {
  expect(searchRuleNumbers(dataset, number)[0]).toBe(number);
});

test('every card is found by the name of each of its faces', () => {
  const missedCards = cards.filter((card, cardIndex) =>
    card.faces.some((face) => !searchReference(dataset, 'cards', face.name).includes(cardIndex)),
  );

  expect(missedCards.map((card) => card.name)).toEqual([]);
});
