import { resizePlayers } from '@/game/createGame';
import { normalizeSeatName } from '@/game/labels';
import { getSeatings } from '@/game/layouts';
import { assignColor, SEAT_COLORS } from '@/game/seatColors';
import { parseStartingLife } from '@/game/startingLife';

import { applyActions, createDamageAction, playGame } from '../support/games';

test.each([
  [1, ['sideBySide']],
  [2, ['across', 'sideBySide']],
  [3, ['around', 'across', 'sideBySide']],
  [4, ['twoVsTwo', 'pinwheel', 'around']],
  [5, ['around', 'across']],
  [6, ['threeVsThree', 'around']],
])('%i players have the layouts %j', (seatCount, expectedLayouts) => {
  expect(getSeatings(seatCount).map((seating) => seating.layout)).toEqual(expectedLayouts);
});

test.each([
  ['1', 1],
  [' 999 ', 999],
  ['040', 40],
  ['0', null],
  ['1000', null],
  ['', null],
  ['2.5', null],
  ['-5', null],
  ['1e2', null],
])('the starting life %j parses as %s', (text, expectedLife) => {
  expect(parseStartingLife(text)).toBe(expectedLife);
});

test.each([
  ['  ', 'Player 3'],
  [' North \n  seat ', 'North seat'],
  ['Cafe\u0301', 'Café'],
  [`${'a'.repeat(19)}🐉`, 'a'.repeat(19)],
])('the name %j normalizes to %j', (name, expectedName) => {
  expect(normalizeSeatName(name, 2)).toBe(expectedName);
});

test('assigning a color in use swaps the two colors', () => {
  const players = assignColor(resizePlayers([], 2), 0, SEAT_COLORS[1]);

  expect(players.map((player) => player.color)).toEqual([SEAT_COLORS[1], SEAT_COLORS[0]]);
});

test('reset keeps only the players, the layout and the counter labels', () => {
  const preparedState = playGame(
    [
      { type: 'renameSeat', seatIndex: 0, name: 'North' },
      { type: 'recolorSeat', seatIndex: 0, color: SEAT_COLORS[7] },
      { type: 'addCounter', seatIndex: 0, emoji: '⚡', label: 'Energy' },
    ],
    { layout: 'pinwheel' },
  );

  const resetState = applyActions(preparedState, [
    createDamageAction(0, 1, 21),
    { type: 'changeCounter', counterId: 'c0', delta: 3 },
    { type: 'toggleDesignation', seatIndex: 1, kind: 'ring' },
    { type: 'toggleSeatFlag', seatIndex: 2, flag: 'cannotLose' },
    { type: 'cycleDayNight' },
    { type: 'passTurn' },
    { type: 'pause' },
    { type: 'reset' },
  ]);

  expect(resetState).toEqual({ ...preparedState, events: [], nextGroupId: 0 });
});
