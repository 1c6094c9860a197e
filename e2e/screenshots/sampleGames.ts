import type { GameAction } from '@/game/actions';
import { resizePlayers } from '@/game/createGame';
import type { Layout } from '@/game/layouts';
import { MAX_COUNTERS_PER_SEAT } from '@/game/limits';
import { DESIGNATION_KINDS } from '@/game/schema';

import {
  applyActions,
  createDamageAction,
  createLifeAction,
  playGame,
} from '../../test/support/games';

const MINUTE_MS = 60_000;

export function createMidGame(ownSeatIndex: number | null = null) {
  const actions: GameAction[] = [
    { type: 'changeLife', seatIndex: 0, delta: -6, cause: 'combat' },
    createLifeAction(0, 18),
    createDamageAction(0, 2, 9),
    { type: 'reduceOpponentLife', seatIndex: 1, amount: 3 },
    { type: 'changeLife', seatIndex: 0, delta: -7, cause: 'boardWipe' },
    createLifeAction(1, 10),
    createLifeAction(2, -10),
    createLifeAction(3, 3),
    createDamageAction(3, 1, 21),
    { type: 'changePoison', seatIndex: 2, delta: 3 },
    { type: 'addCounter', seatIndex: 2, emoji: '⚡', label: 'Energy' },
    { type: 'changeCounter', counterId: 'c0', delta: 6 },
    { type: 'toggleDesignation', seatIndex: 1, kind: 'monarch' },
    { type: 'toggleDesignation', seatIndex: 2, kind: 'ring' },
    { type: 'changeRingLevel', delta: 1 },
    ...Array<GameAction>(6).fill({ type: 'passTurn' }),
  ];
  const state = actions.reduce(
    (nextState, action, index) => applyActions(nextState, [action], index * 2 * MINUTE_MS),
    playGame([], { ownSeatIndex }),
  );
  const lastActionMs = (actions.length - 1) * 2 * MINUTE_MS + 84_000;
  return applyActions(state, [{ type: 'changePoison', seatIndex: 2, delta: 1 }], lastActionMs);
}

/** A game that `winnerIndex` won, or a draw for null. */
export function createFinishedGame(winnerIndex: number | null, id = 'finished') {
  const actions = [0, 1, 2, 3].map((seatIndex) =>
    createLifeAction(seatIndex, seatIndex === winnerIndex ? -28 : -40),
  );
  const turns = Array<GameAction>(30).fill({ type: 'passTurn' });
  return applyActions(playGame(turns, { id }), actions, 58 * MINUTE_MS);
}

/** Six seats with every limit reached. */
export function createWorstCaseGame(layout: Layout, ownSeatIndex: number | null = null) {
  const players = resizePlayers([], 6).map((player, seatIndex) => ({
    ...player,
    name: `Wwwwwwwww Mmmmmmmmm${seatIndex + 1}`,
  }));
  const counterActions = Array.from(
    { length: players.length * MAX_COUNTERS_PER_SEAT },
    (_, index): GameAction[] => [
      { type: 'addCounter', seatIndex: index % 6, emoji: '👨‍👩‍👧‍👦', label: 'Twenty character tag' },
      { type: 'changeCounter', counterId: `c${index}`, delta: index % 2 === 0 ? 999 : -999 },
    ],
  ).flat();
  const actions: GameAction[] = [
    ...counterActions,
    ...DESIGNATION_KINDS.map(
      (kind) => ({ type: 'toggleDesignation', seatIndex: 1, kind }) as const,
    ),
    ...[1, 2, 3, 4, 5].map((sourceSeatIndex) => createDamageAction(0, sourceSeatIndex, 20)),
    { type: 'toggleSeatFlag', seatIndex: 2, flag: 'cannotLose' },
    { type: 'cycleDayNight' },
    { type: 'changePoison', seatIndex: 0, delta: 9 },
    createDamageAction(4, 0, 21),
    createLifeAction(0, 20_000),
    createLifeAction(1, 20_000),
    createLifeAction(2, -20_000),
    createLifeAction(3, -20_000),
    createLifeAction(5, 26),
  ];
  return playGame(actions, { players, layout, ownSeatIndex });
}
