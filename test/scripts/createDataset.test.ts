import { getRulings } from '@/reference/cards';
import { getKeyword } from '@/reference/keywords';

import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import { serializeDataset } from '../../scripts/reference/createDataset';
import { createTestDataset, sampleDataset } from '../support/referenceData';

const RULING = { oracleId: 'Goose', publishedAt: '2026-01-02', comment: 'It honks.' };

function findKeyword(term: string, dataset = sampleDataset) {
  return getKeyword(dataset, dataset.keywords.term.indexOf(term));
}

function addGlossaryEntry(entry: string) {
  return createTestDataset({ rulesText: SAMPLE_RULES.replace('Table Talk', `${entry}\n\n$&`) });
}

test('a ruling text that two cards share is stored once', () => {
  const rulings = [RULING, { ...RULING, oracleId: 'Duck' }];

  const dataset = createTestDataset({ cardNames: ['Goose', 'Duck'], rulings });

  expect(dataset.rulingTexts).toHaveLength(1);
  expect(getRulings(dataset, 1)).toEqual([{ publishedAt: '2026-01-02', comment: 'It honks.' }]);
});

test('a duplicate ruling record is shown once', () => {
  expect(getRulings(createTestDataset({ rulings: [RULING, RULING] }), 0)).toHaveLength(1);
});

test('a ruling without a card is dropped', () => {
  const dataset = createTestDataset({ rulings: [{ ...RULING, oracleId: 'Missing' }] });

  expect(dataset.rulingTexts).toEqual([]);
});

test('rulings are ordered by date', () => {
  const dataset = createTestDataset({
    rulings: [RULING, { ...RULING, publishedAt: '2020-05-06' }],
  });

  expect(getRulings(dataset, 0).map((ruling) => ruling.publishedAt)).toEqual([
    '2020-05-06',
    '2026-01-02',
  ]);
});

test('the date of the card data defaults to that of the newest ruling', () => {
  expect(sampleDataset.cardsDate).toBe('2026-03-20');
});

test('the serialized dataset is ASCII and parses to the same data', () => {
  const text = serializeDataset(sampleDataset);

  expect(text).toMatch(/^[ -~]+$/);
  expect(JSON.parse(text)).toEqual(sampleDataset);
});

test.each([
  ['Trample', 'ability', '702.19'],
  ['Nightbound', 'ability', '702.145'],
  ['Basic Landcycling', 'ability', '702.29'],
  ['Scry', 'action', '701.22'],
  ['Poison Counter', 'glossary', '704.5c'],
  ['Table Talk', 'glossary', ''],
])('the keyword %s has the kind %s and the rule "%s"', (term, kind, ruleNumber) => {
  expect(findKeyword(term)).toMatchObject({ term, kind, ruleNumber });
});

test('a glossary entry with several forms defines the keyword of its first form', () => {
  const dataset = addGlossaryEntry('Tiptoe, Tiptoed\nQuiet walking.');

  expect(findKeyword('Tiptoe', dataset).definition).toBe('Quiet walking.');
});

test('a variant that cites no rule has the rule of the ability that it names', () => {
  const dataset = addGlossaryEntry('Stomp\nA trample ability for giants.');

  expect(findKeyword('Stomp', dataset)).toMatchObject({ kind: 'ability', ruleNumber: '702.19' });
});

test('rules without a keyword section are an error', () => {
  const rulesText = SAMPLE_RULES.replace(/Keyword Actions/g, 'Verbs');

  expect(() => createTestDataset({ rulesText })).toThrow('"Keyword Actions"');
});
