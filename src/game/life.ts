import { appendEvent } from './eventLog';
import { clampToRange, LIFE_RANGE, POISON_RANGE } from './limits';
import type { GameState, LifeCause } from './schema';
import { getLiveSeats, getSeat, updateSeat } from './seats';

export interface SeatChange {
  seatIndex: number;
  delta: number;
}

export interface LifeChange extends SeatChange {
  cause: LifeCause;
  sourceSeatIndex?: number;
}

export function changeLife(state: GameState, change: LifeChange, now: number): GameState {
  const { seatIndex, cause, sourceSeatIndex } = change;
  const { life } = getSeat(state, seatIndex);
  const resultLife = clampToRange(life + change.delta, LIFE_RANGE);
  if (resultLife === life) return state;
  return appendEvent(updateSeat(state, seatIndex, { life: resultLife }), {
    kind: 'life',
    seatIndex,
    delta: resultLife - life,
    resultLife,
    cause,
    sourceSeatIndex,
    createdAt: now,
  });
}

export function changePoison(state: GameState, change: SeatChange, now: number): GameState {
  const { seatIndex } = change;
  const { poison } = getSeat(state, seatIndex);
  const resultPoison = clampToRange(poison + change.delta, POISON_RANGE);
  if (resultPoison === poison) return state;
  return appendEvent(updateSeat(state, seatIndex, { poison: resultPoison }), {
    kind: 'poison',
    seatIndex,
    delta: resultPoison - poison,
    resultPoison,
    createdAt: now,
  });
}

/** Subtracts `amount` from every live seat except `seatIndex`. */
export function reduceOpponentLife(
  state: GameState,
  { seatIndex, amount }: { seatIndex: number; amount: number },
  now: number,
): GameState {
  return getLiveSeats(state.seats)
    .filter((seat) => seat.index !== seatIndex)
    .reduce(
      (nextState, seat) =>
        changeLife(
          nextState,
          { seatIndex: seat.index, delta: -amount, cause: 'eachOpponent' },
          now,
        ),
      state,
    );
}
