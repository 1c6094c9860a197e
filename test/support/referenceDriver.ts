import { fireEvent, screen } from '@testing-library/react-native';

import type { SearchCategory } from '@/reference/search';
import type { ReferenceLoader } from '@/services/referenceLoader';

import { advanceTime, launchApp, pressButton, storeGames, typeText } from './appDriver';
import { createTestGame } from './games';
import { sampleDataset } from './referenceData';
import { createTestServices } from './testServices';

/** Covers the timers between the tasks of loading. */
const LOADING_TIMEOUT_MS = 50;

export function createSampleLoader(): ReferenceLoader {
  return { get: jest.fn(async () => JSON.stringify(sampleDataset)) };
}

/** Launches the app with a saved game, which makes Home offer Reference. */
export async function launchWithLoader(referenceLoader = createSampleLoader()) {
  const services = createTestServices({ referenceLoader });
  await storeGames(services, createTestGame());
  await launchApp(services);
}

export async function openReference() {
  await pressButton('open-reference');
  await advanceTime(LOADING_TIMEOUT_MS);
}

export async function launchReference(referenceLoader?: ReferenceLoader) {
  await launchWithLoader(referenceLoader);
  await openReference();
}

export async function launchSearch(category: SearchCategory, query: string) {
  await launchReference();
  await pressButton(`reference-tab-${category}`);
  typeText('reference-input', query);
  await advanceTime(0);
}

export async function launchFirstResult(category: SearchCategory, query: string) {
  await launchSearch(category, query);
  const [result] = screen.getAllByTestId('reference-result');
  if (result) fireEvent.press(result);
  await advanceTime(0);
}

export async function pressLink(name: string) {
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime(0);
}
