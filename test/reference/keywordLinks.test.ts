import { getCard } from '@/reference/cards';
import { findKeywordLinks } from '@/reference/keywordLinks';

import { createTestDataset } from '../support/referenceData';

/** Returns each link in `text` as "<linked text>=<rule number>". */
function findLinks(text: string, cardName = 'Goose'): string[] {
  const dataset = createTestDataset({ cardNames: [cardName] });
  return findKeywordLinks(dataset, getCard(dataset, 0), text).map(
    ({ start, end, ruleNumber }) => `${text.slice(start, end)}=${ruleNumber}`,
  );
}

test.each([
  ['Flying, haste', ['Flying=702.9', 'haste=702.10']],
  ['Flying, Haste', ['Flying=702.9', 'Haste=702.10']],
  ['{T}: Scry 2.', ['Scry=701.22']],
  ['Each player scries 1.', ['scries=701.22']],
  ['It gains double strike.', ['double strike=702.4']],
  ['Then the Ring tempts you.', ['the Ring tempts you=701.54']],
  ['Islandwalk', ['Islandwalk=702.14']],
  ['Gnomecycling {2}', ['Gnomecycling=702.29']],
  ['Basic landcycling {2}', ['Basic landcycling=702.29']],
  ['Put a flying counter on it.', ['flying=702.9']],
])('%j links %j', (text, expectedLinks) => {
  expect(findLinks(text)).toEqual(expectedLinks);
});

test.each([
  ['part of a word', 'It is chastened by a trampler.'],
  ['an everyday verb', 'Cast a spell, then play a land.'],
  ['a glossary term', 'You become the monarch.'],
  ['the name of another card', 'Find a card named Flying Teapot.'],
  ['a flavor title', 'Trample the Daisies — Gain 1 life.'],
  ['a counter that is not a keyword counter', 'Put a tiptoe counter on it.'],
])('%s is not a link', (_, text) => {
  expect(findLinks(text)).toEqual([]);
});

test('a keyword inside the card’s own name is not a link', () => {
  expect(findLinks('Trample Inspector has trample.', 'Trample Inspector')).toEqual([
    'trample=702.19',
  ]);
});

test.each(['Haste, the Impatient', 'Goose // Haste'])('"Haste" is an own name of %s', (name) => {
  expect(findLinks('Haste deals 1 damage.', name)).toEqual([]);
});
