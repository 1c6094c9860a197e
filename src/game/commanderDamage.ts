import { appendEvent } from './eventLog';
import { changeLife, type SeatChange } from './life';
import { clampToRange, COMMANDER_DAMAGE_RANGE } from './limits';
import type { GameSnapshot, GameState } from './schema';
import { getSeat } from './seats';

export interface CommanderDamageChange extends SeatChange {
  sourceSeatIndex: number;
}

export function getCommanderDamage(
  snapshot: GameSnapshot,
  seatIndex: number,
  sourceSeatIndex: number,
): number {
  const targetSeatId = getSeat(snapshot, seatIndex).id;
  const sourceSeatId = getSeat(snapshot, sourceSeatIndex).id;
  const entry = snapshot.commanderDamage.find(
    (damage) => damage.targetSeatId === targetSeatId && damage.sourceSeatId === sourceSeatId,
  );
  return entry?.amount ?? 0;
}

/** Adds `delta` to one total without an event. Entries stay ordered by target, then source. */
export function addCommanderDamage(state: GameState, change: CommanderDamageChange): GameState {
  const commanderDamage = state.seats.flatMap((target) =>
    state.seats.flatMap((source) => {
      const isChanged =
        target.index === change.seatIndex && source.index === change.sourceSeatIndex;
      const amount =
        getCommanderDamage(state, target.index, source.index) + (isChanged ? change.delta : 0);
      return amount > 0 ? [{ targetSeatId: target.id, sourceSeatId: source.id, amount }] : [];
    }),
  );
  return { ...state, commanderDamage };
}

/** Changes the damage total, and the life of `seatIndex` by the opposite amount. */
export function changeCommanderDamage(
  state: GameState,
  change: CommanderDamageChange,
  now: number,
): GameState {
  const { seatIndex, sourceSeatIndex } = change;
  const amount = getCommanderDamage(state, seatIndex, sourceSeatIndex);
  const delta = clampToRange(amount + change.delta, COMMANDER_DAMAGE_RANGE) - amount;
  if (delta === 0 || seatIndex === sourceSeatIndex) return state;

  const clampedChange = { seatIndex, sourceSeatIndex, delta };
  const damagedState = appendEvent(addCommanderDamage(state, clampedChange), {
    kind: 'commanderDamage',
    ...clampedChange,
  });
  return changeLife(damagedState, { ...clampedChange, delta: -delta, cause: 'commander' }, now);
}
