import type { Page } from '@playwright/test';

import type { SearchCategory } from '@/reference/search';
import type { Settings } from '@/stores/persistence/records';

import { createTestGame } from '../../test/support/games';
import { launchApp, shiftToPresent, tapVisible } from './app';

export const DATASET_URL_PATTERN = /\.dat(\?|$)/;

/** Opens Reference from Home, which offers it once a game is saved. */
export async function openReference(page: Page, settings?: Partial<Settings>) {
  await launchApp(page, { games: [shiftToPresent(createTestGame())], settings });
  await tapVisible(page, 'open-reference');
}

export async function submitSearch(page: Page, category: SearchCategory, query: string) {
  await page.getByTestId('table-rule-monarch').waitFor();
  await tapVisible(page, `reference-tab-${category}`);
  await page.getByTestId('reference-input').fill(query);
}

export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}
