import { appendEvent } from './eventLog';
import { clampToRange, RING_LEVEL_RANGE } from './limits';
import type { DayNight, Designation, DesignationKind, GameSnapshot, GameState } from './schema';
import { findNextLiveSeatIndex, findSeatById, getSeat } from './seats';

const NEXT_DAY_NIGHT: Record<DayNight, DayNight> = { none: 'day', day: 'night', night: 'day' };

export function createUnheldDesignation(kind: DesignationKind): Designation {
  return { kind, holderSeatId: null, ringLevel: 0 };
}

export function getDesignation({ designations }: GameSnapshot, kind: DesignationKind): Designation {
  return designations.find((entry) => entry.kind === kind) ?? createUnheldDesignation(kind);
}

/** Replaces the designation of the same kind without an event. */
export function replaceDesignation(state: GameState, designation: Designation): GameState {
  const designations = state.designations.map((entry) =>
    entry.kind === designation.kind ? designation : entry,
  );
  return { ...state, designations };
}

function recordDesignation(state: GameState, designation: Designation): GameState {
  return appendEvent(replaceDesignation(state, designation), {
    kind: 'designation',
    previous: getDesignation(state, designation.kind),
  });
}

/** The holder can always give a designation up; only a live seat can take one. */
export function canToggleDesignation(
  snapshot: GameSnapshot,
  seatIndex: number,
  kind: DesignationKind,
): boolean {
  const seat = getSeat(snapshot, seatIndex);
  return !seat.knockedOut || getDesignation(snapshot, kind).holderSeatId === seat.id;
}

export function toggleDesignation(
  state: GameState,
  { seatIndex, kind }: { seatIndex: number; kind: DesignationKind },
): GameState {
  if (!canToggleDesignation(state, seatIndex, kind)) return state;
  const holderSeatId = getSeat(state, seatIndex).id;
  if (getDesignation(state, kind).holderSeatId === holderSeatId) {
    return recordDesignation(state, createUnheldDesignation(kind));
  }
  const ringLevel = kind === 'ring' ? RING_LEVEL_RANGE.min : 0;
  return recordDesignation(state, { kind, holderSeatId, ringLevel });
}

export function changeRingLevel(state: GameState, { delta }: { delta: number }): GameState {
  const ring = getDesignation(state, 'ring');
  const ringLevel = clampToRange(ring.ringLevel + delta, RING_LEVEL_RANGE);
  if (ring.holderSeatId === null || ringLevel === ring.ringLevel) return state;
  return recordDesignation(state, { ...ring, ringLevel });
}

/** Moves the Monarch and the Initiative from a knocked-out holder to the next live seat. */
export function passDesignations(state: GameState): GameState {
  return state.designations.reduce((nextState, designation) => {
    const holder = findSeatById(state.seats, designation.holderSeatId);
    if (designation.kind === 'ring' || !holder?.knockedOut) return nextState;
    const nextSeatIndex = findNextLiveSeatIndex(state.seats, holder.index);
    const holderSeatId = nextSeatIndex === null ? null : getSeat(state, nextSeatIndex).id;
    return recordDesignation(nextState, { ...designation, holderSeatId });
  }, state);
}

export function cycleDayNight(state: GameState): GameState {
  const previous = state.game.dayNight;
  return appendEvent(
    { ...state, game: { ...state.game, dayNight: NEXT_DAY_NIGHT[previous] } },
    { kind: 'dayNight', previous },
  );
}
