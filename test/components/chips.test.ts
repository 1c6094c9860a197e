import { collapseChips, getSeatChips } from '@/components/panel/chips';

import { createDamageAction, playGame } from '../support/games';

const FONT_SIZE = 14;

const chips = getSeatChips(
  playGame([
    { type: 'changePoison', seatIndex: 0, delta: 3 },
    createDamageAction(0, 1, 4),
    createDamageAction(0, 2, 5),
    { type: 'addCounter', seatIndex: 0, emoji: '⚡', label: 'Energy' },
    { type: 'toggleDesignation', seatIndex: 0, kind: 'monarch' },
  ]),
  0,
  undefined,
);

test('designations come first, each damage source has a chip, and a zero counter has none', () => {
  expect(chips.map((chip) => chip.id)).toEqual(['monarch', 'damage-1', 'damage-2', 'poison']);
});

test.each([
  [300, ['', '4', '5', '3']],
  [140, ['', '4', '+2']],
  [50, ['+4']],
])('a width of %i shows the texts %j', (availableWidth, expectedTexts) => {
  const texts = collapseChips(chips, availableWidth, FONT_SIZE).map((chip) => chip.text);

  expect(texts).toEqual(expectedTexts);
});
