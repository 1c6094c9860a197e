import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../support/appDriver';
import { FakeScanner } from '../support/FakeScanner';
import { createTestGame } from '../support/games';
import { launchReceiver, returnToForeground, scanFrames } from '../support/shareDriver';
import { createFrames } from '../support/transfers';

async function failCamera() {
  fireEvent(screen.getByTestId('camera'), 'error');
  await advanceTime(0);
}

test.each(['denied', 'blocked'] as const)(
  'acceptance 12: a %s permission shows an explanation and a settings link',
  async (permission) => {
    const scanner = new FakeScanner(permission);
    await launchReceiver({ scanner });

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(screen.getByText(/uses the camera only to read a game code/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
    expect(scanner.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('the system prompt waits for "Allow camera"', async () => {
  const scanner = new FakeScanner('undetermined');

  await launchReceiver({ scanner });

  expect(screen.getByRole('button', { name: 'Allow camera' })).toBeOnTheScreen();
  expect(scanner.requestPermission).not.toHaveBeenCalled();
});

test.each(['undetermined', 'denied'] as const)(
  'granting a %s permission starts the camera',
  async (permission) => {
    await launchReceiver({ scanner: new FakeScanner(permission) });

    await pressButton('camera-allow');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  },
);

test('a final refusal leaves only the settings link', async () => {
  const scanner = new FakeScanner('undetermined');
  scanner.promptResult = 'blocked';
  await launchReceiver({ scanner });

  await pressButton('camera-allow');

  expect(screen.getByTestId('camera-settings')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-allow')).toBeNull();
});

test('the permission is checked again on return from the settings', async () => {
  const scanner = new FakeScanner('blocked');
  await launchReceiver({ scanner });

  scanner.permission = 'granted';
  await returnToForeground();

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a camera that cannot start is reported', async () => {
  await launchReceiver();

  await failCamera();

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

test('"Try again" restarts a failed camera', async () => {
  await launchReceiver();
  await failCamera();

  await pressButton('camera-retry');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a camera error after a revoked permission shows the settings link', async () => {
  const scanner = new FakeScanner();
  await launchReceiver({ scanner });

  scanner.permission = 'blocked';
  await failCamera();

  expect(screen.getByTestId('camera-settings')).toBeOnTheScreen();
});

test('a failed permission check is reported as no camera', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const scanner = new FakeScanner();
  scanner.getPermission = () => Promise.reject(new Error('The camera module is missing.'));

  await launchReceiver({ scanner });

  expect(screen.getByText('No camera available')).toBeOnTheScreen();
  warn.mockRestore();
});

test('the camera stops when a game is complete', async () => {
  await launchReceiver();

  await scanFrames(createFrames(createTestGame()));

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test.each(['back', 'share-tab-show'])('the camera stops after a press on %s', async (testID) => {
  await launchReceiver();

  await pressButton(testID);

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});
