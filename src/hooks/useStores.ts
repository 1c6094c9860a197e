import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { GameState, Seat } from '@/game/schema';
import { getSeat } from '@/game/seats';
import type { AppStores } from '@/stores/appStores';
import type { GameStore } from '@/stores/gameStore';
import type { LibraryStore } from '@/stores/libraryStore';
import type { SettingsStore } from '@/stores/settingsStore';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider.');
  return stores;
}

export function useGameStore<Value>(selector: (store: GameStore) => Value): Value {
  return useStore(useStores().gameStore, selector);
}

export function useLibraryStore<Value>(selector: (store: LibraryStore) => Value): Value {
  return useStore(useStores().libraryStore, selector);
}

export function useSettingsStore<Value>(selector: (store: SettingsStore) => Value): Value {
  return useStore(useStores().settingsStore, selector);
}

/** Selects from the current game. The caller must be inside a `CurrentGameBoundary`. */
export function useGame<Value>(selector: (state: GameState) => Value): Value {
  return useGameStore(({ currentGame }) => {
    if (!currentGame) throw new Error('useGame requires a current game.');
    return selector(currentGame);
  });
}

export function useSeat<Value>(seatIndex: number, selector: (seat: Seat) => Value): Value {
  return useGame((state) => selector(getSeat(state, seatIndex)));
}

export function useDispatch(): GameStore['dispatch'] {
  return useStores().gameStore.getState().dispatch;
}

export function useChangeLife(): GameStore['changeLife'] {
  return useStores().gameStore.getState().changeLife;
}
