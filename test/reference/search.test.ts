import * as fc from 'fast-check';

import { MAX_RESULT_COUNT, searchReference } from '@/reference/search';

import {
  createTestDataset,
  sampleDataset,
  searchCardNames,
  searchRuleNumbers,
} from '../support/referenceData';

const CATEGORIES = ['cards', 'keywords', 'rules'] as const;

function searchAmong(cardNames: string[], query: string): string[] {
  return searchCardNames(createTestDataset({ cardNames }), query);
}

describe('cards', () => {
  test('the order is exact, name prefix, word prefix, then fuzzy', () => {
    const cardNames = ['Abbey Goose', 'Duck', 'Goose Parade', 'Geose', 'Goose'];

    expect(searchAmong(cardNames, 'goose')).toEqual([
      'Goose',
      'Goose Parade',
      'Abbey Goose',
      'Geose',
    ]);
  });

  test('there are at most 50 results', () => {
    const cardNames = Array.from({ length: 80 }, (_, index) => `Goose ${index}`);

    expect(searchAmong(cardNames, 'g')).toHaveLength(50);
  });

  test.each([
    'eowulfs tea party',
    'ÉOWULF’S TEA PARTY',
    "eowulf's tea-party!",
    '  e\u0301owulfs \t tea   party ',
  ])('%j ignores case, accents, punctuation and spaces', (query) => {
    expect(searchCardNames(sampleDataset, query)).toEqual(['Éowulf’s Tea Party']);
  });

  test.each(['moss covered', 'mosscovered', 'Moss-Covered'])(
    '%j finds a hyphenated name',
    (query) => {
      expect(searchCardNames(sampleDataset, query)[0]).toBe('Moss-Covered Mailbox');
    },
  );

  test('words match in any order', () => {
    expect(searchCardNames(sampleDataset, 'bug light')).toEqual(['Bottled Lightning Bug']);
  });

  test.each([
    ['a missing letter', 'lightnig bottle'],
    ['an extra letter', 'lightening bottle'],
    ['a wrong letter', 'kightning bottle'],
    ['swapped letters', 'ligthning bottle'],
    ['a missing space', 'lightningbottle'],
    ['a typo in each word', 'lightnig botle'],
    ['two typos in one word', 'litning bottle'],
    ['an unfinished word', 'lightnig bot'],
  ])('a query with %s finds the card', (_, query) => {
    expect(searchCardNames(sampleDataset, query)[0]).toBe('Lightning Bottle');
  });

  test.each(['huff', 'puff', 'Huff // Puff'])('%j finds the multi-face card once', (query) => {
    expect(searchCardNames(sampleDataset, query)).toEqual(['Huff // Puff']);
  });

  test('a card precedes a multi-face card with a face of the same name', () => {
    expect(searchAmong(['Duck // Goose', 'Goose'], 'goose')).toEqual(['Goose', 'Duck // Goose']);
  });

  test('a name without letters is found as typed', () => {
    expect(searchAmong(['Goose', '___'], '___')).toEqual(['___']);
  });

  test('any name is the first result for itself', () => {
    const nameArbitrary = fc.stringMatching(/^[a-d]{1,4}( [a-d]{1,4}){0,2}$/);

    fc.assert(
      fc.property(fc.uniqueArray(nameArbitrary, { minLength: 1 }), (cardNames) => {
        const dataset = createTestDataset({ cardNames });
        expect(cardNames.map((name) => searchCardNames(dataset, name)[0])).toEqual(cardNames);
      }),
      { numRuns: 30 },
    );
  });
});

describe('keywords', () => {
  test.each(['Double Strike', 'Scry', 'Table Talk'])('%s is found', (term) => {
    const [index = -1] = searchReference(sampleDataset, 'keywords', term.toLowerCase());

    expect(sampleDataset.keywords.term[index]).toBe(term);
  });
});

describe('rules', () => {
  test('a number lists its rule and subrules before longer numbers', () => {
    expect(searchRuleNumbers(sampleDataset, '702.19').join(' ')).toBe(
      '702.19 702.19a 702.19b 702.19c 702.190 702.190a',
    );
  });

  test.each(['702.19b', '702.19B.', 'rule 702.19b', '702,19 b'])(
    '%j finds the subrule',
    (query) => {
      expect(searchRuleNumbers(sampleDataset, query)).toEqual(['702.19b']);
    },
  );

  test('a title precedes rules that mention the word', () => {
    expect(searchRuleNumbers(sampleDataset, 'trample')).toEqual(['702.19', '122.1b']);
  });

  test('every word must occur in the text', () => {
    expect(searchRuleNumbers(sampleDataset, 'crown combat')).toEqual(['726.2']);
  });

  test('a number that starts no rule is searched as a word', () => {
    expect(searchRuleNumbers(sampleDataset, '21')).toEqual(['903.10a']);
  });

  test('a misspelled word is corrected', () => {
    expect(searchRuleNumbers(sampleDataset, 'elefant')).toEqual(['702.19b']);
  });
});

describe.each(CATEGORIES)('unusual text in %s', (category) => {
  test.each(['', '   ', '.*', '(', '\\', '__proto__', 'constructor', '🙂', '\ud800', '\uffff'])(
    '%j matches nothing',
    (query) => {
      expect(searchReference(sampleDataset, category, query)).toEqual([]);
    },
  );

  test('a million characters match nothing', () => {
    expect(searchReference(sampleDataset, category, 'xq '.repeat(333_333))).toEqual([]);
  });

  test('any text gives distinct results within the limit', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        const results = searchReference(sampleDataset, category, query);
        expect(results).toEqual([...new Set(results)].slice(0, MAX_RESULT_COUNT));
      }),
    );
  });
});
