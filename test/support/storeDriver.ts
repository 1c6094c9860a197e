import type { GameState } from '@/game/schema';
import { loadAppStores } from '@/stores/appStores';

import { MemoryStorage } from './MemoryStorage';
import { createTestServices } from './testServices';

/** Loads the stores as a launch of the app does, and returns their actions. */
export async function launchStores(storage: MemoryStorage) {
  const stores = await loadAppStores(createTestServices({ storage }));
  const { gameStore, libraryStore, settingsStore } = stores;
  return {
    ...stores,
    game: gameStore.getState(),
    library: libraryStore.getState(),
    updateSettings: settingsStore.getState().updateSettings,
    getCurrentGame: () => gameStore.getState().currentGame,
    getGameIds: () => libraryStore.getState().summaries.map((summary) => summary.id),
  };
}

/** Returns a storage that holds `states`, the last one as the newest game. */
export async function createStorageWith(...states: GameState[]): Promise<MemoryStorage> {
  const storage = new MemoryStorage();
  const { library, flushWrites } = await launchStores(storage);
  for (const state of states) {
    library.enterGame(state);
    await flushWrites();
  }
  storage.calls.length = 0;
  return storage;
}

/** Silences the warnings that the stores log for the storage faults which a test injects. */
export function silenceWarnings() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });
}
