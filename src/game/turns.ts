import { getTurnElapsedMs, setTurnElapsedMs } from './clock';
import { MAX_TURN_EVENT_COUNT } from './limits';
import type { GameState } from './schema';
import { findNextLiveSeatIndex, getSeat, updateSeat } from './seats';

function addTurnTime(state: GameState, seatIndex: number, deltaMs: number): GameState {
  const turnTimeMs = getSeat(state, seatIndex).turnTimeMs + deltaMs;
  return updateSeat(state, seatIndex, { turnTimeMs });
}

/** Gives the current turn to `seatIndex` and restarts its timer. */
export function setFirstSeat(
  state: GameState,
  { seatIndex }: { seatIndex: number },
  now: number,
): GameState {
  return {
    ...state,
    game: { ...setTurnElapsedMs(state.game, 0, now), activeSeatIndex: seatIndex },
  };
}

export function passTurn(state: GameState, now: number): GameState {
  const { activeSeatIndex: fromSeatIndex, turnNumber, status } = state.game;
  const activeSeatIndex = findNextLiveSeatIndex(state.seats, fromSeatIndex);
  if (status === 'finished' || activeSeatIndex === null) return state;

  const elapsedMs = getTurnElapsedMs(state.game, now);
  return {
    ...addTurnTime(state, fromSeatIndex, elapsedMs),
    game: { ...setTurnElapsedMs(state.game, 0, now), activeSeatIndex, turnNumber: turnNumber + 1 },
    turnEvents: state.turnEvents
      .concat({ fromSeatIndex, turnNumber, elapsedMs })
      .slice(-MAX_TURN_EVENT_COUNT),
  };
}

export function canUndoTurn(state: GameState): boolean {
  return state.turnEvents.length > 0 && state.game.status !== 'finished';
}

/** Restores the timer as it read at the pass. The time since the pass counts toward no seat. */
export function undoTurn(state: GameState, now: number): GameState {
  const turnEvent = state.turnEvents[state.turnEvents.length - 1];
  if (!turnEvent || !canUndoTurn(state)) return state;

  const { fromSeatIndex: activeSeatIndex, turnNumber, elapsedMs } = turnEvent;
  return {
    ...addTurnTime(state, activeSeatIndex, -elapsedMs),
    game: { ...setTurnElapsedMs(state.game, elapsedMs, now), activeSeatIndex, turnNumber },
    turnEvents: state.turnEvents.slice(0, -1),
  };
}
