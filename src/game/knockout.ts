import { finishClock, reopenClock } from './clock';
import { appendEvent } from './eventLog';
import { LETHAL_COMMANDER_DAMAGE, LETHAL_POISON } from './limits';
import type { GameSnapshot, GameState, KnockoutReason, Seat, SeatFlag } from './schema';
import { findSeatById, getLiveSeats, getSeat, updateSeat } from './seats';

/** Returns the first seat whose commander dealt lethal damage to `seat`. */
export function findLethalSource(snapshot: GameSnapshot, seat: Seat): Seat | undefined {
  const lethalDamage = snapshot.commanderDamage.find(
    (damage) => damage.targetSeatId === seat.id && damage.amount >= LETHAL_COMMANDER_DAMAGE,
  );
  return lethalDamage && findSeatById(snapshot.seats, lethalDamage.sourceSeatId);
}

/** When several reasons apply, the most specific one is returned. */
export function getKnockoutReason(snapshot: GameSnapshot, seat: Seat): KnockoutReason | null {
  if (seat.hasConceded) return 'manual';
  if (seat.cannotLose) return null;
  if (findLethalSource(snapshot, seat)) return 'commander';
  if (seat.poison >= LETHAL_POISON) return 'poison';
  return seat.life <= 0 ? 'life' : null;
}

/** A one-seat game is never decided. */
export function isGameDecided(seats: Seat[]): boolean {
  return seats.length > 1 && getLiveSeats(seats).length <= 1;
}

/** Derives each seat's knockout from its totals, then finishes or reopens the game to match. */
export function evaluateKnockouts(state: GameState, now: number): GameState {
  const seats = state.seats.map((seat) => {
    const knockoutReason = getKnockoutReason(state, seat);
    if (knockoutReason === seat.knockoutReason) return seat;
    return { ...seat, knockoutReason, knockedOut: knockoutReason !== null };
  });
  const game = isGameDecided(seats) ? finishClock(state.game, now) : reopenClock(state.game, now);
  return { ...state, seats, game };
}

export interface SeatFlagChange {
  seatIndex: number;
  flag: SeatFlag;
}

/** Inverts the flag without an event. */
export function invertSeatFlag(state: GameState, { seatIndex, flag }: SeatFlagChange): GameState {
  return updateSeat(state, seatIndex, { [flag]: !getSeat(state, seatIndex)[flag] });
}

export function toggleSeatFlag(state: GameState, { seatIndex, flag }: SeatFlagChange): GameState {
  return appendEvent(invertSeatFlag(state, { seatIndex, flag }), {
    kind: 'seatFlag',
    seatIndex,
    flag,
  });
}
