import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { FRAME_DURATION_MS } from '@/components/share/CyclingCode';
import type { GameState } from '@/game/schema';

import { advanceTime, pressButton } from '../support/appDriver';
import { createTestGame } from '../support/games';
import { ALPHABETS, createLargestGame } from '../support/largestGame';
import { getShownFrame, launchReceiver, readShownFrames } from '../support/shareDriver';
import { assembleFrames } from '../support/transfers';

async function launchShowTab(...games: GameState[]) {
  await launchReceiver({ games });
  await pressButton('share-tab-show');
}

test('a new game shows one code at level L, without a counter', async () => {
  await launchShowTab(createTestGame());

  expect(screen.UNSAFE_getByType(QRCode).props.ecl).toBe('L');
  expect(screen.queryByTestId('qr-counter')).toBeNull();
});

test('the code is a snapshot from the opening of the screen', async () => {
  await launchShowTab(createTestGame());
  const initialFrame = getShownFrame();

  await pressButton('share-tab-receive');
  await advanceTime(10_000);
  await pressButton('share-tab-show');

  expect(getShownFrame()).toBe(initialFrame);
});

test('a large game shows the number of the current code', async () => {
  await launchShowTab(createLargestGame(ALPHABETS.ascii));

  await advanceTime(FRAME_DURATION_MS);

  expect(screen.getByTestId('qr-counter')).toHaveTextContent('2 of 4');
  expect(getShownFrame()).toMatch(/^TH:\w+:2:4:/);
});

test('one cycle shows the whole game', async () => {
  const state = createLargestGame(ALPHABETS.ascii);
  await launchShowTab(state);

  const frames = await readShownFrames();

  expect(assembleFrames(frames)).toMatchObject({ snapshot: { counters: state.counters } });
});

test('without a current game, Show offers to receive one', async () => {
  await launchShowTab();

  expect(screen.getByText('No game to show')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Receive game' })).toBeOnTheScreen();
});
