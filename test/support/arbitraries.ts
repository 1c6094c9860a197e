import * as fc from 'fast-check';

import type { GameAction } from '@/game/actions';
import { getSeatings } from '@/game/layouts';
import { DESIGNATION_KINDS, type GameState } from '@/game/schema';
import { SEAT_COLORS } from '@/game/seatColors';

import { applyActions, createTestGame } from './games';

const delta = fc.oneof(fc.constantFrom(-10, -1, 1, 10), fc.integer({ min: -60, max: 60 }));
const label = fc.string({ unit: 'grapheme', maxLength: 24 });
const emoji = fc.constantFrom('⚡', '💰', '🇯🇵', '👨‍👩‍👧‍👦');
const counterId = fc.constantFrom('c0', 'c1', 'c2');

function createSeatIndexArbitrary(seatCount: number) {
  return fc.integer({ min: 0, max: seatCount - 1 });
}

/** Actions that form an undo group. */
export function createUndoableActionArbitrary(seatCount: number): fc.Arbitrary<GameAction> {
  const seatIndex = createSeatIndexArbitrary(seatCount);
  const cause = fc.constantFrom('manual', 'combat', 'boardWipe');
  return fc.oneof(
    fc.record({ type: fc.constant('changeLife'), seatIndex, delta, cause }),
    fc.record({ type: fc.constant('changePoison'), seatIndex, delta }),
    fc.record({
      type: fc.constant('changeCommanderDamage'),
      seatIndex,
      sourceSeatIndex: seatIndex,
      delta,
    }),
    fc.record({
      type: fc.constant('reduceOpponentLife'),
      seatIndex,
      amount: fc.integer({ min: 1, max: 30 }),
    }),
    fc.record({ type: fc.constant('addCounter'), seatIndex, emoji, label }),
    fc.record({ type: fc.constant('changeCounter'), counterId, delta }),
    fc.record({ type: fc.constant('editCounter'), counterId, emoji, label }),
    fc.record({ type: fc.constant('deleteCounter'), counterId }),
    fc.record({
      type: fc.constant('toggleDesignation'),
      seatIndex,
      kind: fc.constantFrom(...DESIGNATION_KINDS),
    }),
    fc.record({ type: fc.constant('changeRingLevel'), delta }),
    fc.record({ type: fc.constant('cycleDayNight') }),
    fc.record({
      type: fc.constant('toggleSeatFlag'),
      seatIndex,
      flag: fc.constantFrom('hasConceded', 'cannotLose'),
    }),
  );
}

export const turnActionArbitrary: fc.Arbitrary<GameAction> = fc.record({
  type: fc.constantFrom('passTurn', 'undoTurn', 'pause', 'resume'),
});

/** Every action except `reset`, which would keep generated games short. */
export function createActionArbitrary(seatCount: number): fc.Arbitrary<GameAction> {
  const seatIndex = createSeatIndexArbitrary(seatCount);
  return fc.oneof(
    { weight: 12, arbitrary: createUndoableActionArbitrary(seatCount) },
    { weight: 4, arbitrary: turnActionArbitrary },
    fc.record({ type: fc.constant('undo') }),
    fc.record({ type: fc.constant('renameSeat'), seatIndex, name: label }),
    fc.record({ type: fc.constant('setOwnSeat'), ownSeatIndex: fc.option(seatIndex, { freq: 2 }) }),
    fc.record({
      type: fc.constant('recolorSeat'),
      seatIndex,
      color: fc.constantFrom(...SEAT_COLORS),
    }),
  );
}

/** A new game in any layout, with actions from `createArbitrary`. */
export function createScenarioArbitrary(createArbitrary: typeof createActionArbitrary) {
  const seatings = [1, 2, 3, 4, 5, 6].flatMap(getSeatings);
  return fc.constantFrom(...seatings).chain(({ layout, placements }) =>
    fc.record({
      initialState: fc.constant(createTestGame({ seatCount: placements.length, layout })),
      actions: fc.array(createArbitrary(placements.length), { maxLength: 60, size: 'max' }),
    }),
  );
}

/** Any game that players can reach, with one second between actions. */
export const reachableGameArbitrary: fc.Arbitrary<GameState> = createScenarioArbitrary(
  createActionArbitrary,
).map(({ initialState, actions }) =>
  actions.reduce(
    (state, action, index) => applyActions(state, [action], index * 1000),
    initialState,
  ),
);
