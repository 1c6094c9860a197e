import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { createGameStore, type GameStore } from './gameStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { GameRepository } from './persistence/gameRepository';
import { createSettingsRecord } from './persistence/records';
import { createWriteScheduler } from './persistence/writeScheduler';
import { createSettingsStore, DEFAULT_SETTINGS, type SettingsStore } from './settingsStore';

export interface AppStores {
  gameStore: StoreApi<GameStore>;
  libraryStore: StoreApi<LibraryStore>;
  settingsStore: StoreApi<SettingsStore>;
  /** Writes unsaved state at once. Resolves when the write has succeeded or failed. */
  flushWrites(): Promise<void>;
}

/** Reads the saved state and returns stores that save every change. Never rejects. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const repository = new GameRepository(services.storage);
  const settingsRecord = createSettingsRecord(services.storage);
  const [storedSettings] = await Promise.all([settingsRecord.read(), repository.loadIndex()]);
  let savedSettings = storedSettings ?? DEFAULT_SETTINGS;

  async function writeChanges() {
    await repository.writeChanges();
    const { settings } = settingsStore.getState();
    if (settings !== savedSettings) await settingsRecord.write(settings);
    savedSettings = settings;
  }

  const { scheduleWrite, flushWrites } = createWriteScheduler(writeChanges, (isSaved) =>
    libraryStore.setState({ hasWriteFailed: !isSaved }),
  );
  const settingsStore = createSettingsStore(savedSettings);
  const gameStore = createGameStore(services, await repository.readResumableGame());
  const libraryStore = createLibraryStore({ services, gameStore, repository, scheduleWrite });

  settingsStore.subscribe(scheduleWrite);
  gameStore.subscribe(({ currentGame }, previous) => {
    if (!currentGame || currentGame === previous.currentGame) return;
    repository.stageGame(currentGame);
    scheduleWrite();
  });

  return { gameStore, libraryStore, settingsStore, flushWrites };
}
