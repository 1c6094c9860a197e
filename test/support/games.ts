import { applyAction, type GameAction } from '@/game/actions';
import { createGame, resizePlayers, type GameSetup } from '@/game/createGame';
import { getSeating } from '@/game/layouts';
import type { GameState } from '@/game/schema';

export const START_TIME = Date.UTC(2027, 0, 11, 20);

type TestSetup = Partial<GameSetup> & { seatCount?: number };

export function createTestSetup({ seatCount = 4, ...overrides }: TestSetup = {}): GameSetup {
  return {
    players: resizePlayers([], seatCount),
    layout: getSeating(seatCount).layout,
    startingLife: 40,
    ownSeatIndex: null,
    ...overrides,
  };
}

export function createTestGame(setup: TestSetup & { id?: string } = {}): GameState {
  return createGame(createTestSetup(setup), setup.id ?? 'game1', START_TIME);
}

/** Applies `actions` in order, all at `START_TIME + offsetMs`. */
export function applyActions(state: GameState, actions: GameAction[], offsetMs = 0): GameState {
  return actions.reduce(
    (nextState, action) => applyAction(nextState, action, START_TIME + offsetMs),
    state,
  );
}

/** Returns a new game after `actions`. */
export function playGame(
  actions: GameAction[],
  setup: TestSetup & { id?: string } = {},
): GameState {
  return applyActions(createTestGame(setup), actions);
}

export function createLifeAction(seatIndex: number, delta: number): GameAction {
  return { type: 'changeLife', seatIndex, delta, cause: 'manual' };
}

export function createDamageAction(
  seatIndex: number,
  sourceSeatIndex: number,
  delta: number,
): GameAction {
  return { type: 'changeCommanderDamage', seatIndex, sourceSeatIndex, delta };
}

export function getLifeTotals(state: GameState): number[] {
  return state.seats.map((seat) => seat.life);
}
