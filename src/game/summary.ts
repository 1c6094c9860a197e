import * as v from 'valibot';

import { getGameElapsedMs } from './clock';
import { gameSchema, seatSchema, type GameState } from './schema';

export const MAX_GAME_COUNT = 20;
/** A stored event takes under 200 bytes, so all games stay below Android's 6 MB database limit. */
export const MAX_TOTAL_EVENT_COUNT = 25_000;

/** What Home and Game Setup show of a game, readable without loading its history. */
export const summarySchema = v.object({
  ...v.pick(gameSchema, ['id', 'updatedAt', 'status', 'layout', 'turnNumber']).entries,
  elapsedMs: v.number(),
  eventCount: v.number(),
  seats: v.pipe(
    v.array(v.pick(seatSchema, ['name', 'color', 'life', 'knockedOut'])),
    v.minLength(1),
  ),
});

export type GameSummary = v.InferOutput<typeof summarySchema>;
export type SeatSummary = GameSummary['seats'][number];

export function createSummary(state: GameState): GameSummary {
  const { id, updatedAt, status, layout, turnNumber } = state.game;
  return {
    id,
    updatedAt,
    status,
    layout,
    turnNumber,
    elapsedMs: getGameElapsedMs(state, updatedAt),
    eventCount: state.events.length + state.turnEvents.length,
    seats: state.seats.map(({ name, color, life, knockedOut }) => ({
      name,
      color,
      life,
      knockedOut,
    })),
  };
}

/** `summaries` is ordered newest first. */
export function findResumableGame(summaries: GameSummary[]): GameSummary | undefined {
  return summaries.find((summary) => summary.status !== 'finished');
}

/**
 * Returns the games to remove to meet both limits: finished before unfinished, oldest first.
 * `summaries` is ordered newest first, and the newest game is always kept.
 */
export function findExpiredGames(summaries: GameSummary[]): GameSummary[] {
  const oldestFirst = summaries.slice(1).reverse();
  const candidates = [
    ...oldestFirst.filter((summary) => summary.status === 'finished'),
    ...oldestFirst.filter((summary) => summary.status !== 'finished'),
  ];
  const expiredGames: GameSummary[] = [];
  let eventCount = summaries.reduce((total, summary) => total + summary.eventCount, 0);
  for (const candidate of candidates) {
    const gameCount = summaries.length - expiredGames.length;
    if (gameCount <= MAX_GAME_COUNT && eventCount <= MAX_TOTAL_EVENT_COUNT) break;
    expiredGames.push(candidate);
    eventCount -= candidate.eventCount;
  }
  return expiredGames;
}
