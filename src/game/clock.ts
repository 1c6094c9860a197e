import type { Game, GameSnapshot } from './schema';

/** Unpaused time of the current turn. It is 0 if the device clock moved back past the start. */
export function getTurnElapsedMs(game: Game, now: number): number {
  const endedAt = game.pausedAt ?? game.finishedAt ?? now;
  return Math.max(0, endedAt - game.turnStartedAt - game.pausedTotalMs);
}

/** Unpaused time of all turns. */
export function getGameElapsedMs({ game, seats }: GameSnapshot, now: number): number {
  return seats.reduce((total, seat) => total + seat.turnTimeMs, getTurnElapsedMs(game, now));
}

/** Makes the turn timer read `elapsedMs` at `now`. A stopped clock stays stopped. */
export function setTurnElapsedMs(game: Game, elapsedMs: number, now: number): Game {
  return {
    ...game,
    turnStartedAt: now - elapsedMs,
    pausedTotalMs: 0,
    pausedAt: game.pausedAt === null ? null : now,
    finishedAt: game.finishedAt === null ? null : now,
  };
}

export function pauseClock(game: Game, now: number): Game {
  return game.status === 'active' ? { ...game, status: 'paused', pausedAt: now } : game;
}

export function resumeClock(game: Game, now: number): Game {
  if (game.status !== 'paused' || game.pausedAt === null) return game;
  const pausedTotalMs = game.pausedTotalMs + now - game.pausedAt;
  return { ...game, status: 'active', pausedAt: null, pausedTotalMs };
}

/** `pausedAt` is kept, so a game that finishes while paused reopens paused. */
export function finishClock(game: Game, now: number): Game {
  return game.status === 'finished' ? game : { ...game, status: 'finished', finishedAt: now };
}

/** Reverts `finishClock`; the finished interval counts as paused. */
export function reopenClock(game: Game, now: number): Game {
  if (game.finishedAt === null) return game;
  const pausedGame: Game = {
    ...game,
    status: 'paused',
    pausedAt: game.pausedAt ?? game.finishedAt,
    finishedAt: null,
  };
  return game.pausedAt === null ? resumeClock(pausedGame, now) : pausedGame;
}
