import { useCallback, useSyncExternalStore } from 'react';

import type { GameState } from '@/game/schema';

import { useServices } from './useServices';
import { useStores } from './useStores';

const POLL_INTERVAL_MS = 250;

/** Reads a clock of the current game. The caller renders only when the whole seconds change. */
export function useElapsedSeconds(getElapsedMs: (state: GameState, now: number) => number): number {
  const { gameStore } = useStores();
  const services = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = gameStore.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [gameStore],
  );

  return useSyncExternalStore(subscribe, () => {
    const { currentGame } = gameStore.getState();
    return currentGame ? Math.floor(getElapsedMs(currentGame, services.getTime()) / 1000) : 0;
  });
}
