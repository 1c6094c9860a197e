import { getKnockoutReason, isGameDecided } from './knockout';
import { findSeating, getTeam } from './layouts';
import { MAX_COUNTERS_PER_SEAT } from './limits';
import { DESIGNATION_KINDS, type GameSnapshot, type GameState } from './schema';
import { findSeatById } from './seats';

function areUnique(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function hasValidSeating({ game, seats }: GameSnapshot): boolean {
  const placements = findSeating(seats.length, game.layout)?.placements;
  return (
    placements !== undefined &&
    seats.every(
      (seat, index) =>
        seat.index === index &&
        seat.rotation === placements[index]?.rotation &&
        seat.team === getTeam(game.layout, seat.rotation),
    )
  );
}

function hasValidCommanderDamage({ seats, commanderDamage }: GameSnapshot): boolean {
  return (
    areUnique(commanderDamage.map((entry) => `${entry.targetSeatId}/${entry.sourceSeatId}`)) &&
    commanderDamage.every(
      ({ targetSeatId, sourceSeatId, amount }) =>
        amount > 0 &&
        targetSeatId !== sourceSeatId &&
        findSeatById(seats, targetSeatId) &&
        findSeatById(seats, sourceSeatId),
    )
  );
}

function hasValidCounters({ seats, counters }: GameSnapshot): boolean {
  return (
    areUnique(counters.map((counter) => counter.id)) &&
    counters.every((counter) => findSeatById(seats, counter.seatId)) &&
    seats.every(
      (seat) =>
        counters.filter((counter) => counter.seatId === seat.id).length <= MAX_COUNTERS_PER_SEAT,
    )
  );
}

function hasValidDesignations({ seats, designations }: GameSnapshot): boolean {
  return (
    designations.length === DESIGNATION_KINDS.length &&
    areUnique(designations.map((designation) => designation.kind)) &&
    designations.every(({ kind, holderSeatId, ringLevel }) => {
      if (holderSeatId === null) return ringLevel === 0;
      const holder = findSeatById(seats, holderSeatId);
      if (!holder) return false;
      return kind === 'ring' ? ringLevel > 0 : ringLevel === 0 && !holder.knockedOut;
    })
  );
}

function hasValidKnockouts(snapshot: GameSnapshot): boolean {
  return snapshot.seats.every((seat) => {
    const reason = getKnockoutReason(snapshot, seat);
    return seat.knockoutReason === reason && seat.knockedOut === (reason !== null);
  });
}

function hasValidStatus({ game, seats }: GameSnapshot): boolean {
  if (isGameDecided(seats)) return game.status === 'finished' && game.finishedAt !== null;
  return game.finishedAt === null && game.status === (game.pausedAt === null ? 'active' : 'paused');
}

const SNAPSHOT_INVARIANTS: [description: string, (snapshot: GameSnapshot) => boolean][] = [
  ['seats must match game.layout', hasValidSeating],
  ['seat IDs must be unique', ({ seats }) => areUnique(seats.map((seat) => seat.id))],
  ['seat colors must be unique', ({ seats }) => areUnique(seats.map((seat) => seat.color))],
  ['activeSeatIndex must index a seat', ({ game, seats }) => game.activeSeatIndex < seats.length],
  ['commanderDamage must reference distinct seat pairs', hasValidCommanderDamage],
  ['counters must be unique, reference seats and respect the limit', hasValidCounters],
  ['each designation must occur once, with a valid holder', hasValidDesignations],
  ['knockouts must match the totals', hasValidKnockouts],
  ['game.status must match the seats and timestamps', hasValidStatus],
];

/** Returns the first violated invariant of a schema-valid `snapshot`, or null if all hold. */
export function findSnapshotViolation(snapshot: GameSnapshot): string | null {
  return SNAPSHOT_INVARIANTS.find(([, isSatisfied]) => !isSatisfied(snapshot))?.[0] ?? null;
}

/** Extends `findSnapshotViolation` to the history and the own seat. */
export function findStateViolation(state: GameState): string | null {
  const isSeatIndex = (index: number | null | undefined) => (index ?? 0) < state.seats.length;
  const areIndexesValid =
    isSeatIndex(state.ownSeatIndex) &&
    state.turnEvents.every((event) => isSeatIndex(event.fromSeatIndex)) &&
    state.events.every(
      (event) =>
        (!('seatIndex' in event) || isSeatIndex(event.seatIndex)) &&
        (!('sourceSeatIndex' in event) || isSeatIndex(event.sourceSeatIndex)),
    );
  return areIndexesValid ? findSnapshotViolation(state) : 'seat indexes must index a seat';
}
