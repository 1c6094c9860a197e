import { createStore } from 'zustand/vanilla';

import { applyAction, type GameAction } from '@/game/actions';
import { getLatestGroup } from '@/game/eventLog';
import { addChangeToRun, addUndoToRun, type LifeRun } from '@/game/lifeRuns';
import { RUN_TIMEOUT_MS } from '@/game/limits';
import type { GameState, LifeCause } from '@/game/schema';
import { getLiveSeats } from '@/game/seats';
import type { HapticKind, Services } from '@/services/services';

export type SelectableCause = Extract<LifeCause, 'manual' | 'combat' | 'boardWipe'>;

type BySeatIndex<Value> = Record<number, Value | undefined>;

export interface GameStore {
  currentGame: GameState | null;
  runs: BySeatIndex<LifeRun>;
  /** The cause for each seat's next run. It is cleared when the run that used it ends. */
  pendingCauses: BySeatIndex<SelectableCause>;
  setCurrentGame(state: GameState | null): void;
  dispatch(action: GameAction): void;
  /** Dispatches a life change with the seat's pending cause. */
  changeLife(seatIndex: number, delta: number): void;
  setPendingCause(seatIndex: number, cause: SelectableCause): void;
}

function findOutcomeHaptic(previousState: GameState, state: GameState): HapticKind | null {
  const liveSeatCount = getLiveSeats(state.seats).length;
  if (liveSeatCount >= getLiveSeats(previousState.seats).length) return null;
  return state.game.status === 'finished' && liveSeatCount === 1 ? 'success' : 'warning';
}

export function createGameStore(services: Services, initialGame: GameState | null) {
  const runTimers = new Map<number, ReturnType<typeof setTimeout>>();
  const seatsWithUsedCause = new Set<number>();

  return createStore<GameStore>((set, get) => {
    function endRun(seatIndex: number) {
      clearTimeout(runTimers.get(seatIndex));
      const wasCauseUsed = seatsWithUsedCause.delete(seatIndex);
      set(({ runs, pendingCauses }) => ({
        runs: { ...runs, [seatIndex]: undefined },
        pendingCauses: wasCauseUsed ? { ...pendingCauses, [seatIndex]: undefined } : pendingCauses,
      }));
    }

    /** Adds the life events of the latest group in `state` to their seats' runs. */
    function extendRuns(state: GameState, addToRun: typeof addChangeToRun): BySeatIndex<LifeRun> {
      const runs = { ...get().runs };
      for (const event of getLatestGroup(state)) {
        if (event.kind !== 'life') continue;
        const { seatIndex } = event;
        runs[seatIndex] = addToRun(runs[seatIndex], event);
        clearTimeout(runTimers.get(seatIndex));
        runTimers.set(
          seatIndex,
          setTimeout(() => endRun(seatIndex), RUN_TIMEOUT_MS),
        );
      }
      return runs;
    }

    function setCurrentGame(currentGame: GameState | null) {
      runTimers.forEach((timer) => clearTimeout(timer));
      seatsWithUsedCause.clear();
      set({ currentGame, runs: {}, pendingCauses: {} });
    }

    function dispatch(action: GameAction) {
      const previousState = get().currentGame;
      if (!previousState) return;
      const state = applyAction(previousState, action, services.getTime());
      if (state === previousState) return;

      if (action.type === 'reset') {
        setCurrentGame(state);
      } else if (action.type === 'undo') {
        set({ currentGame: state, runs: extendRuns(previousState, addUndoToRun) });
      } else if (state.events !== previousState.events) {
        set({ currentGame: state, runs: extendRuns(state, addChangeToRun) });
      } else {
        set({ currentGame: state });
      }

      const haptic = findOutcomeHaptic(previousState, state);
      if (haptic) services.playHaptic(haptic);
    }

    return {
      currentGame: initialGame,
      runs: {},
      pendingCauses: {},
      setCurrentGame,
      dispatch,
      changeLife(seatIndex, delta) {
        const { currentGame, pendingCauses } = get();
        const cause = pendingCauses[seatIndex];
        dispatch({ type: 'changeLife', seatIndex, delta, cause: cause ?? 'manual' });
        if (cause && get().currentGame !== currentGame) seatsWithUsedCause.add(seatIndex);
      },
      setPendingCause(seatIndex, cause) {
        endRun(seatIndex);
        const pendingCause = cause === 'manual' ? undefined : cause;
        set({ pendingCauses: { ...get().pendingCauses, [seatIndex]: pendingCause } });
      },
    };
  });
}
