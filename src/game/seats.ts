import { normalizeSeatName } from './labels';
import type { GameSnapshot, GameState, Seat } from './schema';
import { assignColor, type SeatColor } from './seatColors';

export function getSeat({ seats }: Pick<GameSnapshot, 'seats'>, seatIndex: number): Seat {
  const seat = seats[seatIndex];
  if (!seat) throw new RangeError(`seatIndex ${seatIndex} is outside 0..${seats.length - 1}.`);
  return seat;
}

export function findSeatById(seats: Seat[], seatId: string | null): Seat | undefined {
  return seats.find((seat) => seat.id === seatId);
}

/** Other seats keep their identity, so their panels do not render again. */
export function updateSeat(state: GameState, seatIndex: number, changes: Partial<Seat>): GameState {
  const seats = state.seats.map((seat) =>
    seat.index === seatIndex ? { ...seat, ...changes } : seat,
  );
  return { ...state, seats };
}

export function getLiveSeats<Item extends Pick<Seat, 'knockedOut'>>(seats: Item[]): Item[] {
  return seats.filter((seat) => !seat.knockedOut);
}

/** Searches clockwise after `fromSeatIndex` and ends on that seat. Null if no seat is live. */
export function findNextLiveSeatIndex(seats: Seat[], fromSeatIndex: number): number | null {
  const liveSeats = getLiveSeats(seats);
  return (liveSeats.find((seat) => seat.index > fromSeatIndex) ?? liveSeats[0])?.index ?? null;
}

/** `randomValue` is uniform in [0, 1), which makes the result uniform over the live seats. */
export function pickLiveSeatIndex(seats: Seat[], randomValue: number): number {
  const liveSeats = getLiveSeats(seats);
  return liveSeats[Math.floor(randomValue * liveSeats.length)]?.index ?? 0;
}

export function renameSeat(
  state: GameState,
  { seatIndex, name }: { seatIndex: number; name: string },
): GameState {
  return updateSeat(state, seatIndex, { name: normalizeSeatName(name, seatIndex) });
}

export function recolorSeat(
  state: GameState,
  { seatIndex, color }: { seatIndex: number; color: SeatColor },
): GameState {
  return { ...state, seats: assignColor(state.seats, seatIndex, color) };
}

/** A seat index selects One Player Mode for that seat; null selects the whole table. */
export function setOwnSeat(
  state: GameState,
  { ownSeatIndex }: { ownSeatIndex: number | null },
): GameState {
  return {
    ...state,
    game: { ...state.game, mode: ownSeatIndex === null ? 'table' : 'solo' },
    ownSeatIndex: ownSeatIndex ?? state.ownSeatIndex,
  };
}
