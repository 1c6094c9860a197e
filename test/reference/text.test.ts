import * as fc from 'fast-check';

import { findHighlights, getExcerpt } from '@/reference/highlights';
import { describeSymbols, splitSegments } from '@/reference/segments';

describe('symbols', () => {
  test.each([
    ['{2}{R}', '2 generic mana red mana'],
    ['{W/U}', 'white or blue mana'],
    ['{2/G}', '2 generic or green mana'],
    ['{B/P}', 'Phyrexian black mana'],
    ['{G/U/P}', 'Phyrexian green or blue mana'],
    ['{T}', 'tap'],
    ['{P}', 'pawprint'],
  ])('%s reads "%s"', (text, expectedDescription) => {
    expect(describeSymbols(text)).toBe(expectedDescription);
  });

  test.each(['{LEVEL N}', '{constructor}', '{W/U/B}', '{', '{}'])('%s stays text', (text) => {
    expect(splitSegments(text)).toEqual([{ text }]);
  });

  test('links and symbols are separate segments', () => {
    expect(splitSegments('{T}: Scry 1', [{ start: 5, end: 9, ruleNumber: '701.22' }])).toEqual([
      { text: '{T}', symbol: { parts: ['T'], isPhyrexian: false, label: 'tap' } },
      { text: ': ' },
      { text: 'Scry', ruleNumber: '701.22' },
      { text: ' 1' },
    ]);
  });

  test('the segments of any text join to that text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[{}/WPT2 a]*$/), (text) => {
        const texts = splitSegments(text).map((segment) => segment.text);
        expect(texts.join('')).toBe(text);
      }),
    );
  });
});

describe('highlights', () => {
  test.each([
    ['Bottled Lightning Bug', 'bug light', ['Light', 'Bug']],
    ['Éowulf’s Tea', 'eowulfs', ['Éowulf’s']],
    ['Twilight', 'light', []],
    ['Goose (Wild)', '(', []],
  ])('in %j, %j highlights %j', (text, query, expectedParts) => {
    const parts = findHighlights(text, query).map(({ start, end }) => text.slice(start, end));

    expect(parts).toEqual(expectedParts);
  });

  test('an excerpt starts shortly before a late match', () => {
    expect(getExcerpt(`${'filler '.repeat(30)}goose`, 'goose')).toBe(
      `…${'filler '.repeat(5)}goose`,
    );
  });
});
