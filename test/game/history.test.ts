import * as fc from 'fast-check';

import type { GameAction } from '@/game/actions';
import { getHistoryRows, getLifeSeries } from '@/game/history';

import { reachableGameArbitrary } from '../support/arbitraries';
import { applyActions, createDamageAction, createLifeAction, playGame } from '../support/games';

const LOSS = createLifeAction(0, -1);

test.each<[string, number[], GameAction[]]>([
  ['one run', [-2], [LOSS, LOSS]],
  ["a run around another seat's change", [-2], [LOSS, createLifeAction(1, 5), LOSS]],
  ['a change of sign', [1, -1], [LOSS, createLifeAction(0, 1)]],
  ['a change of cause', [-2, -1], [LOSS, createDamageAction(0, 1, 2)]],
  ['a change of source', [-3, -2], [createDamageAction(0, 1, 2), createDamageAction(0, 2, 3)]],
  ['an undone change', [-1], [LOSS, LOSS, { type: 'undo' }]],
])('%s gives rows with the deltas %j', (_condition, expectedDeltas, actions) => {
  const rows = getHistoryRows(playGame(actions).events, 0);

  expect(rows.map((row) => row.delta)).toEqual(expectedDeltas);
});

test('changes two seconds apart are separate rows', () => {
  const state = applyActions(playGame([LOSS]), [LOSS], 2000);

  expect(getHistoryRows(state.events, 0)).toHaveLength(2);
});

test('a poison row holds the poison count', () => {
  const state = playGame([{ type: 'changePoison', seatIndex: 0, delta: 3 }]);

  expect(getHistoryRows(state.events, 0)).toMatchObject([{ cause: 'poison', delta: 3, result: 3 }]);
});

test('the life series runs from the starting life to the current life', () => {
  const state = playGame([LOSS, createLifeAction(0, 5)]);

  expect(getLifeSeries(getHistoryRows(state.events, 0), 44)).toEqual([40, 39, 44]);
});

test('the rows always add up to the current life', () => {
  fc.assert(
    fc.property(reachableGameArbitrary, ({ game, seats, events }) => {
      const lifeRows = getHistoryRows(events, 0).filter((row) => row.cause !== 'poison');

      const total = lifeRows.reduce((sum, row) => sum + row.delta, game.startingLife);

      expect(total).toBe(seats[0]?.life);
    }),
  );
});
