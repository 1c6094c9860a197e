import { getCommanderDamage } from '@/game/commanderDamage';
import { getSeat } from '@/game/seats';

import {
  applyActions,
  createDamageAction,
  createLifeAction,
  getLifeTotals,
  playGame,
} from '../support/games';

describe('life', () => {
  test.each([
    [20_000, 9999],
    [-20_000, -999],
  ])('a change of %i stops at %i', (delta, expectedLife) => {
    expect(getSeat(playGame([createLifeAction(0, delta)]), 0).life).toBe(expectedLife);
  });

  test('a change at the limit records no undo group', () => {
    const state = playGame([createLifeAction(0, 20_000)]);

    expect(applyActions(state, [createLifeAction(0, 1)])).toBe(state);
  });

  test('undo of a clamped change restores the previous total', () => {
    const state = playGame([createLifeAction(0, 9955), createLifeAction(0, 10), { type: 'undo' }]);

    expect(getSeat(state, 0).life).toBe(9995);
  });
});

describe('commander damage', () => {
  test('damage subtracts the same amount of life', () => {
    expect(getLifeTotals(playGame([createDamageAction(0, 2, 7)]))).toEqual([33, 40, 40, 40]);
  });

  test('-10 on a total of 4 returns 4 life', () => {
    const state = playGame([createDamageAction(0, 2, 4), createDamageAction(0, 2, -10)]);

    expect([getCommanderDamage(state, 0, 2), getSeat(state, 0).life]).toEqual([0, 40]);
  });

  test('one undo reverts the damage and the life together', () => {
    const state = playGame([createDamageAction(0, 2, 4), { type: 'undo' }]);

    expect([getCommanderDamage(state, 0, 2), getSeat(state, 0).life]).toEqual([0, 40]);
  });
});

describe('each opponent loses N', () => {
  const initialState = playGame([
    createLifeAction(1, -38),
    { type: 'toggleSeatFlag', seatIndex: 2, flag: 'hasConceded' },
    createLifeAction(3, -30),
  ]);
  const state = applyActions(initialState, [
    { type: 'reduceOpponentLife', seatIndex: 0, amount: 3 },
  ]);

  test('the acting seat and knocked-out seats are skipped', () => {
    expect(getLifeTotals(state)).toEqual([40, -1, 40, 7]);
  });

  test('one undo restores every seat', () => {
    expect(applyActions(state, [{ type: 'undo' }])).toEqual(initialState);
  });
});
