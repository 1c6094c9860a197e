import { getTurnElapsedMs, setTurnElapsedMs } from '@/game/clock';
import type { GameSnapshot, GameState } from '@/game/schema';

/** Drops the history and the own seat. `game.updatedAt` becomes the time of the timer reading. */
export function createSnapshot(state: GameState, now: number): GameSnapshot {
  const { game, seats, commanderDamage, counters, designations } = state;
  return { game: { ...game, updatedAt: now }, seats, commanderDamage, counters, designations };
}

/** Creates a game without history, whose timer shows the sender's reading at `now`. */
export function restoreSnapshot(
  snapshot: GameSnapshot,
  ownSeatIndex: number | null,
  now: number,
): GameState {
  const elapsedMs = getTurnElapsedMs(snapshot.game, snapshot.game.updatedAt);
  return {
    ...snapshot,
    game: { ...setTurnElapsedMs(snapshot.game, elapsedMs, now), updatedAt: now },
    events: [],
    nextGroupId: 0,
    turnEvents: [],
    ownSeatIndex,
  };
}

/** Returns the own seat of `savedGame`, this device's copy of the game, if `snapshot` has it. */
export function findOwnSeatIndex(
  snapshot: GameSnapshot,
  savedGame: GameState | null,
): number | null {
  const seatIndex = savedGame?.ownSeatIndex ?? null;
  return seatIndex !== null && seatIndex < snapshot.seats.length ? seatIndex : null;
}
