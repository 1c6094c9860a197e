import type { GameAction } from '@/game/actions';
import { getDesignation } from '@/game/designations';
import type { DesignationKind, GameState } from '@/game/schema';
import { findSeatById } from '@/game/seats';

import { createLifeAction, playGame } from '../support/games';

function createToggleAction(seatIndex: number, kind: DesignationKind): GameAction {
  return { type: 'toggleDesignation', seatIndex, kind };
}

function findHolderIndex(state: GameState, kind: DesignationKind) {
  return findSeatById(state.seats, getDesignation(state, kind).holderSeatId)?.index;
}

describe.each(['monarch', 'initiative'] as const)('%s', (kind) => {
  test('granting it removes it from the previous holder', () => {
    const state = playGame([createToggleAction(0, kind), createToggleAction(2, kind)]);

    expect(findHolderIndex(state, kind)).toBe(2);
  });

  test('toggling it off leaves no holder', () => {
    const state = playGame([createToggleAction(0, kind), createToggleAction(0, kind)]);

    expect(findHolderIndex(state, kind)).toBeUndefined();
  });

  test('a knockout of the last seat passes it to the first', () => {
    const state = playGame([createToggleAction(3, kind), createLifeAction(3, -40)]);

    expect(findHolderIndex(state, kind)).toBe(0);
  });

  test('it skips a seat that the same action knocked out', () => {
    const state = playGame([
      createToggleAction(1, kind),
      createLifeAction(3, 10),
      { type: 'reduceOpponentLife', seatIndex: 0, amount: 40 },
    ]);

    expect(findHolderIndex(state, kind)).toBe(3);
  });

  test('it has no holder when no seat is live', () => {
    const state = playGame([createToggleAction(0, kind), createLifeAction(0, -40)], {
      seatCount: 1,
    });

    expect(findHolderIndex(state, kind)).toBeUndefined();
  });

  test('undo of the knockout returns it', () => {
    const state = playGame([
      createToggleAction(1, kind),
      createLifeAction(1, -40),
      { type: 'undo' },
    ]);

    expect(findHolderIndex(state, kind)).toBe(1);
  });

  test('a knocked-out seat cannot take it', () => {
    const state = playGame([createLifeAction(1, -40), createToggleAction(1, kind)]);

    expect(findHolderIndex(state, kind)).toBeUndefined();
  });
});

describe('ring', () => {
  const raisedRingActions: GameAction[] = [
    createToggleAction(1, 'ring'),
    { type: 'changeRingLevel', delta: 10 },
  ];

  test('it stays with a knocked-out holder', () => {
    const state = playGame([createToggleAction(1, 'ring'), createLifeAction(1, -40)]);

    expect(findHolderIndex(state, 'ring')).toBe(1);
  });

  test('its level stops at 4', () => {
    expect(getDesignation(playGame(raisedRingActions), 'ring').ringLevel).toBe(4);
  });

  test('a new holder starts at level 1', () => {
    const state = playGame([...raisedRingActions, createToggleAction(2, 'ring')]);

    expect(getDesignation(state, 'ring').ringLevel).toBe(1);
  });
});

test('day/night cycles none, day, night, day', () => {
  const values = [0, 1, 2, 3].map(
    (count) => playGame(Array<GameAction>(count).fill({ type: 'cycleDayNight' })).game.dayNight,
  );

  expect(values).toEqual(['none', 'day', 'night', 'day']);
});
