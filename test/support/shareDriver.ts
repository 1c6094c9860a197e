import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { FRAME_DURATION_MS } from '@/components/share/CyclingCode';
import type { GameState } from '@/game/schema';
import type { Services } from '@/services/services';
import { loadAppStores } from '@/stores/appStores';

import { advanceTime, launchApp, pressButton, storeGames } from './appDriver';
import { FakeScanner } from './FakeScanner';
import { createTestServices } from './testServices';

interface Device {
  /** The last one is the current game. */
  games?: GameState[];
  scanner?: FakeScanner;
  clockOffsetMs?: number;
}

/** Launches a device and opens Receive from Game Setup. */
export async function launchReceiver(device: Device = {}): Promise<Services> {
  const { games = [], scanner = new FakeScanner(), clockOffsetMs = 0 } = device;
  const services = createTestServices({ scanner, getTime: () => Date.now() + clockOffsetMs });
  await storeGames(services, ...games);
  await launchApp(services);
  await pressButton('new-game');
  await pressButton('receive-game');
  return services;
}

export async function scanFrames(frames: string[]) {
  for (const frame of frames) {
    fireEvent(screen.getByTestId('camera'), 'scan', frame);
    await advanceTime(0);
  }
}

export function getShownFrame(): string {
  return screen.getByTestId('qr-frame').findByType(QRCode).props.value;
}

/** Collects the shown frames until the first one repeats. */
export async function readShownFrames(): Promise<string[]> {
  const frames: string[] = [];
  while (!frames.includes(getShownFrame())) {
    frames.push(getShownFrame());
    await advanceTime(FRAME_DURATION_MS);
  }
  return frames;
}

export async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

/** Lets pending writes finish and returns the game that the next launch would resume. */
export async function readSavedGame(services: Services): Promise<GameState | null> {
  await advanceTime(100);
  return (await loadAppStores(services)).gameStore.getState().currentGame;
}
