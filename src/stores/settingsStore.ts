import { createStore } from 'zustand/vanilla';

import type { Settings } from './persistence/records';

export const DEFAULT_SETTINGS: Settings = {
  textSize: 'M',
  defaultLife: 40,
  keepAwake: true,
  hasSeenHints: false,
};

export interface SettingsStore {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(initialSettings: Settings) {
  return createStore<SettingsStore>((set) => ({
    settings: initialSettings,
    updateSettings: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
}
