import { screen } from '@testing-library/react-native';

import { REJECTION_TIMEOUT_MS } from '@/hooks/useGameScan';

import { advanceTime, pressButton } from '../support/appDriver';
import { createLifeAction, createTestGame, playGame } from '../support/games';
import { ALPHABETS, createLargestGame } from '../support/largestGame';
import { launchReceiver, readSavedGame, scanFrames } from '../support/shareDriver';
import { createFrames, createJsonFrames } from '../support/transfers';

const INVALID_TEXT = 'A restaurant menu';
const currentGame = playGame([createLifeAction(0, -5)], { id: 'current' });
const smallFrames = createFrames(createTestGame());
const largeFrames = createFrames(createLargestGame(ALPHABETS.ascii));

test('progress counts each frame once', async () => {
  await launchReceiver();

  await scanFrames([...largeFrames.slice(2), ...largeFrames.slice(2)]);

  expect(screen.getByTestId('scan-progress')).toHaveTextContent('2 of 4 parts scanned');
});

test('an unrelated code keeps the progress on screen', async () => {
  await launchReceiver();

  await scanFrames([...largeFrames.slice(2), INVALID_TEXT]);

  expect(screen.getByTestId('scan-progress')).toHaveTextContent('2 of 4 parts scanned');
});

test('a rejected transfer clears its progress', async () => {
  await launchReceiver();

  await scanFrames(['TH:abc123:1:2:QUJD', 'TH:abc123:2:2:QUJD']);

  expect(screen.getByText('Not a game code')).toBeOnTheScreen();
  expect(screen.getByTestId('scan-progress')).toHaveTextContent('Scan a game code');
});

test('an invalid code that stays in view is reported once', async () => {
  const { playHaptic } = await launchReceiver();

  for (let scanIndex = 0; scanIndex < 20; scanIndex += 1) {
    await scanFrames([INVALID_TEXT]);
    await advanceTime(500);
  }

  expect(screen.getAllByText('Not a game code')).toHaveLength(1);
  expect(jest.mocked(playHaptic).mock.calls).toEqual([['warning']]);
});

test('the rejection disappears after the code has left the view', async () => {
  await launchReceiver();
  await scanFrames([INVALID_TEXT]);

  await advanceTime(REJECTION_TIMEOUT_MS);

  expect(screen.queryByText('Not a game code')).toBeNull();
});

test('scanning continues after an invalid code', async () => {
  await launchReceiver();

  await scanFrames([INVALID_TEXT, ...smallFrames]);

  expect(screen.getByText('Open this game?')).toBeOnTheScreen();
});

test('another payload version asks for an update', async () => {
  await launchReceiver();

  await scanFrames(createJsonFrames({ v: 2 }));

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

test('rejected codes change nothing', async () => {
  const services = await launchReceiver({ games: [currentGame] });

  await scanFrames([INVALID_TEXT, ...createJsonFrames({ v: 1 }), ...createJsonFrames({ v: 2 })]);

  expect(await readSavedGame(services)).toEqual(currentGame);
});

test('a complete game plays the success haptic', async () => {
  const { playHaptic } = await launchReceiver();

  await scanFrames(largeFrames);

  expect(jest.mocked(playHaptic).mock.calls).toEqual([['success']]);
});

test('a complete game previews its seats and asks to replace the current game', async () => {
  await launchReceiver({ games: [currentGame] });

  await scanFrames(createFrames(playGame([createLifeAction(1, -40)], { seatCount: 3 })));

  expect(screen.getByText('Replace current game?')).toBeOnTheScreen();
  expect(screen.getAllByTestId('preview-seat').map((row) => row.props['aria-label'])).toEqual([
    'Player 1, 40 life',
    'Player 2, 0 life, knocked out',
    'Player 3, 40 life',
  ]);
});

test('Cancel changes nothing', async () => {
  const services = await launchReceiver({ games: [currentGame] });
  await scanFrames(smallFrames);

  await pressButton('dialog-cancel');

  expect(await readSavedGame(services)).toEqual(currentGame);
});

test('Cancel restarts the scan from no frames', async () => {
  await launchReceiver();
  await scanFrames(largeFrames);

  await pressButton('dialog-cancel');
  await scanFrames(largeFrames.slice(0, 1));

  expect(screen.getByTestId('scan-progress')).toHaveTextContent('1 of 4 parts scanned');
});
