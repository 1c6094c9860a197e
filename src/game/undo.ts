import { addCommanderDamage } from './commanderDamage';
import { removeCounter, updateCounter } from './counters';
import { replaceDesignation } from './designations';
import { getLatestGroup } from './eventLog';
import { evaluateKnockouts, invertSeatFlag } from './knockout';
import type { GameEvent, GameState } from './schema';
import { updateSeat } from './seats';

function revertEvent(state: GameState, event: GameEvent): GameState {
  switch (event.kind) {
    case 'life':
      return updateSeat(state, event.seatIndex, { life: event.resultLife - event.delta });
    case 'poison':
      return updateSeat(state, event.seatIndex, { poison: event.resultPoison - event.delta });
    case 'commanderDamage':
      return addCommanderDamage(state, { ...event, delta: -event.delta });
    case 'counterAdd':
      return removeCounter(state, event.counterId);
    case 'counterValue':
      return updateCounter(state, event.counterId, ({ value }) => ({ value: value - event.delta }));
    case 'counterEdit':
      return updateCounter(state, event.counterId, () => ({
        emoji: event.emoji,
        label: event.label,
      }));
    case 'counterDelete': {
      const counters = state.counters.slice();
      counters.splice(event.counterIndex, 0, event.counter);
      return { ...state, counters };
    }
    case 'designation':
      return replaceDesignation(state, event.previous);
    case 'dayNight':
      return { ...state, game: { ...state.game, dayNight: event.previous } };
    case 'seatFlag':
      return invertSeatFlag(state, event);
  }
}

export function canUndo(state: GameState): boolean {
  return state.events.length > 0;
}

/** Reverts and removes the latest undo group. */
export function undoLatestGroup(state: GameState, now: number): GameState {
  if (!canUndo(state)) return state;
  const group = getLatestGroup(state);
  return {
    ...evaluateKnockouts(group.reduceRight(revertEvent, state), now),
    events: state.events.slice(0, -group.length),
    nextGroupId: state.nextGroupId - 1,
  };
}
