import * as fc from 'fast-check';
import * as v from 'valibot';

import type { GameAction } from '@/game/actions';
import { findStateViolation } from '@/game/invariants';
import { MAX_EVENT_COUNT } from '@/game/limits';
import { gameStateSchema } from '@/game/schema';

import {
  createScenarioArbitrary,
  createUndoableActionArbitrary,
  reachableGameArbitrary,
} from '../support/arbitraries';
import { applyActions, createDamageAction, createLifeAction, playGame } from '../support/games';

const UNDO: GameAction = { type: 'undo' };
const scenarioArbitrary = createScenarioArbitrary(createUndoableActionArbitrary);

test('any actions followed by as many undos restore the initial state', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ initialState, actions }) => {
      const undoActions = actions.map(() => UNDO);

      expect(applyActions(initialState, [...actions, ...undoActions])).toEqual(initialState);
    }),
  );
});

test('one undo reverts exactly one action', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ initialState, actions }) => {
      let state = initialState;
      for (const action of actions) {
        const nextState = applyActions(state, [action]);
        if (nextState !== state) expect(applyActions(nextState, [UNDO])).toEqual(state);
        state = nextState;
      }
    }),
    { numRuns: 40 },
  );
});

test('every reachable game satisfies the invariants', () => {
  fc.assert(
    fc.property(reachableGameArbitrary, (state) => {
      expect(findStateViolation(v.parse(gameStateSchema, state))).toBeNull();
    }),
    { numRuns: 300 },
  );
});

describe('a log above the event limit', () => {
  const fillerActions = Array.from({ length: MAX_EVENT_COUNT - 1 }, (_, index) =>
    createLifeAction(1, index % 2 === 0 ? 1 : -1),
  );
  const state = playGame([createDamageAction(0, 1, 5), ...fillerActions]);

  test('drops its oldest group whole', () => {
    expect(state.events).toHaveLength(MAX_EVENT_COUNT - 1);
  });

  test('keeps the totals of the dropped group after every undo', () => {
    const undoneState = applyActions(state, Array(MAX_EVENT_COUNT).fill(UNDO));

    expect(undoneState.seats.map((seat) => seat.life)).toEqual([35, 40, 40, 40]);
  });
});
