import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';
import type { ManagerTab } from '@/components/playerManager/managerTabs';
import type { WheelSector } from '@/components/wheel/wheelGeometry';
import type { GameState } from '@/game/schema';
import type { Services } from '@/services/services';
import { loadAppStores } from '@/stores/appStores';

import { START_TIME } from './games';
import { createTestServices } from './testServices';

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app and waits for Home. */
export async function launchApp(services = createTestServices()): Promise<Services> {
  render(<App services={services} />);
  await advanceTime(0);
  screen.getByTestId('new-game');
  return services;
}

/** Lets pending writes finish, discards all in-memory state and launches again. */
export async function restartApp(services: Services) {
  await advanceTime(100);
  screen.unmount();
  await launchApp(services);
}

/** Stores `states` as the app would, the last one as the newest game. */
export async function storeGames(services: Services, ...states: GameState[]) {
  const { libraryStore, flushWrites } = await loadAppStores(services);
  states.forEach(libraryStore.getState().enterGame);
  await flushWrites();
}

/** Launches the app with `state` saved and opens it on the Table. */
export async function launchGame(state: GameState, services = createTestServices()) {
  await storeGames(services, state);
  await launchApp(services);
  await pressButton('recent-game');
  return services;
}

/** Presses a `Touchable`. */
export async function pressButton(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await advanceTime(0);
}

async function fireGesture(gestureTestID: string) {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestID)));
  await advanceTime(0);
}

/** Taps a gesture target: a panel half, a stepper button or a table control. */
export async function tapTarget(testID: string, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) await fireGesture(`${testID}-tap`);
}

export async function holdTarget(testID: string) {
  await fireGesture(`${testID}-hold`);
}

export function typeText(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
}

/** Queries hidden elements too, because an overlay hides the table from screen readers. */
export function findElement(testID: string) {
  return screen.queryByTestId(testID, { includeHiddenElements: true });
}

export async function selectWheelSector(sector: WheelSector) {
  await holdTarget('turn-button');
  await tapTarget(`wheel-${sector}`);
}

export async function selectMenuItem(testID: string) {
  await tapTarget('table-menu');
  await pressButton(testID);
}

export async function openManager(seatIndex: number, tab: ManagerTab = 'damage') {
  await tapTarget(`seat-${seatIndex}-name`);
  await pressButton(`manager-tab-${tab}`);
}
