import type { Page } from '@playwright/test';

import type { GameState } from '@/game/schema';
import type { Settings } from '@/stores/persistence/records';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';

interface StoredState {
  games?: GameState[];
  settings?: Partial<Settings>;
}

/** Opens Home with the given saved state. A later reload keeps what the app has saved since. */
export async function launchApp(page: Page, { games = [], settings }: StoredState = {}) {
  const records = [
    ['tallyheart/settings', { ...DEFAULT_SETTINGS, hasSeenHints: true, ...settings }] as const,
    ...games.map((state, slotIndex) => [`tallyheart/game/${slotIndex}`, state] as const),
  ].map(([key, data]) => ({ key, value: JSON.stringify({ version: 1, data }) }));

  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    localStorage.clear();
    entries.forEach(({ key, value }) => localStorage.setItem(key, value));
  }, records);
  await page.goto('/');
  await page.getByTestId('new-game').waitFor();
}

/** Moves the timestamps of `state` so that its last action happened `ageMs` ago. */
export function shiftToPresent(state: GameState, ageMs = 0): GameState {
  const { game } = state;
  const offsetMs = Date.now() - ageMs - game.updatedAt;
  return {
    ...state,
    game: {
      ...game,
      updatedAt: game.updatedAt + offsetMs,
      turnStartedAt: game.turnStartedAt + offsetMs,
      pausedAt: game.pausedAt && game.pausedAt + offsetMs,
      finishedAt: game.finishedAt && game.finishedAt + offsetMs,
    },
  };
}

/** Opens `state` on the Table. */
export async function launchGame(page: Page, state: GameState, settings?: Partial<Settings>) {
  await launchApp(page, { games: [shiftToPresent(state)], settings });
  await page.getByTestId('recent-game').click();
  await page.getByTestId('turn-button').waitFor();
}

/** Taps the visible element with `testId`. Screens below the top one stay mounted but hidden. */
export async function tapVisible(page: Page, testId: string) {
  await page.getByTestId(testId).filter({ visible: true }).first().tap();
}
