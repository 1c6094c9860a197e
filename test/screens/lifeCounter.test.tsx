import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HINT_DURATION_MS } from '@/components/table/TableNotices';

import {
  advanceTime,
  findElement,
  holdTarget,
  launchApp,
  launchGame,
  pressButton,
  restartApp,
  tapTarget,
} from '../support/appDriver';
import { createLifeAction, createTestGame, playGame } from '../support/games';
import { MemoryStorage } from '../support/MemoryStorage';
import { silenceWarnings } from '../support/storeDriver';
import { createTestServices } from '../support/testServices';

test('acceptance 2: holding + on seat 2 shows 50 and a toast of +10', async () => {
  await launchApp();
  await pressButton('new-game');
  await pressButton('start-game');

  await holdTarget('seat-1-increment');

  expect(findElement('seat-1-life')).toHaveTextContent('50');
  expect(findElement('seat-1-toast')).toHaveTextContent('+10');
});

test('+1 +1 -10 shows a toast of −8', async () => {
  await launchGame(createTestGame());

  await tapTarget('seat-0-increment', 2);
  await holdTarget('seat-0-decrement');

  expect(findElement('seat-0-toast')).toHaveTextContent('−8');
});

test('the toast is removed 2 s after the last change', async () => {
  await launchGame(createTestGame());
  await tapTarget('seat-0-increment');

  await advanceTime(2000);

  expect(findElement('seat-0-toast')).toBeNull();
});

test('a tap plays the light haptic and a hold the medium one', async () => {
  const { playHaptic } = await launchGame(createTestGame());

  await tapTarget('seat-0-increment');
  await holdTarget('seat-0-increment');

  expect(jest.mocked(playHaptic).mock.calls).toEqual([['light'], ['medium']]);
});

test('a cancelled touch changes nothing', async () => {
  await launchGame(createTestGame());

  act(() =>
    fireGestureHandler(getByGestureTestId('seat-0-increment-tap'), [
      { state: State.BEGAN },
      { state: State.CANCELLED },
    ]),
  );

  expect(findElement('seat-0-life')).toHaveTextContent('40');
});

test.each([
  [66, true],
  [69, false],
])('the underline at %i life is shown: %s', async (startingLife, isExpected) => {
  await launchGame(createTestGame({ startingLife }));

  expect(findElement('seat-0-underline') !== null).toBe(isExpected);
});

test('a screen reader adjusts life on a control with the name and the total', async () => {
  await launchGame(createTestGame());
  const control = screen.getByRole('adjustable', { name: 'Player 3' });

  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(control).toHaveAccessibilityValue({ text: '39 life' });
});

describe('undo', () => {
  test('it is disabled in a new game', async () => {
    await launchGame(createTestGame());

    expect(findElement('undo')).toBeDisabled();
  });

  test('it repeats back through actions from before a restart', async () => {
    const services = await launchGame(createTestGame());
    await holdTarget('seat-0-decrement');
    await tapTarget('seat-2-increment');
    await restartApp(services);
    await pressButton('resume-game');

    await tapTarget('undo', 2);

    expect(findElement('seat-0-life')).toHaveTextContent('40');
  });

  test('outside a run, the panel shows the reverted amount with an undo icon', async () => {
    await launchGame(playGame([createLifeAction(1, -10)]));

    await tapTarget('undo');

    expect(findElement('seat-1-toast')).toHaveTextContent('+10');
    expect(findElement('seat-1-undo-icon')).not.toBeNull();
  });
});

describe('knockout', () => {
  test('0 life dims the panel to 40% and names the reason', async () => {
    await launchGame(createTestGame({ startingLife: 1 }));

    await tapTarget('seat-0-decrement');

    expect(findElement('seat-0-surface')).toHaveStyle({ opacity: 0.4 });
    expect(findElement('seat-0-knockout')).toHaveTextContent('Out of life');
  });

  test.each(['seat-0-increment', 'undo'])('a tap on %s brings the seat back', async (testID) => {
    await launchGame(playGame([createLifeAction(0, -40)]));

    await tapTarget(testID);

    expect(findElement('seat-0-knockout')).toBeNull();
  });
});

describe('saving', () => {
  silenceWarnings();

  async function tapWithFailingStorage() {
    const storage = new MemoryStorage();
    await launchGame(createTestGame(), createTestServices({ storage }));
    storage.shouldFail = () => true;
    await tapTarget('seat-0-increment');
    await advanceTime(100);
    return storage;
  }

  test('a failed write keeps the game live and shows "Not saved"', async () => {
    await tapWithFailingStorage();

    expect(findElement('seat-0-life')).toHaveTextContent('41');
    expect(findElement('not-saved')).toHaveTextContent(/Not saved/);
  });

  test('the next successful write removes "Not saved"', async () => {
    const storage = await tapWithFailingStorage();
    storage.shouldFail = () => false;

    await tapTarget('seat-0-increment');
    await advanceTime(100);

    expect(findElement('not-saved')).toBeNull();
  });

  test('going to the background starts the pending write at once', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    addListener.mockReset().mockReturnValue({ remove: jest.fn() });
    const storage = new MemoryStorage();
    await launchGame(createTestGame(), createTestServices({ storage }));
    await tapTarget('seat-0-increment');

    addListener.mock.calls.forEach(([, listener]) => listener('background'));
    await advanceTime(0);

    expect(storage.values.get('tallyheart/game/0')).toContain('"life":41');
  });
});

describe('hints', () => {
  test('the first game shows a hint for hold, swipe up and the wheel', async () => {
    await launchGame(createTestGame());

    for (const expectedText of [/hold for 10/, /Swipe up/, /wheel/]) {
      expect(findElement('hint')).toHaveTextContent(expectedText);
      await advanceTime(HINT_DURATION_MS);
    }
  });

  test('they do not return after a restart', async () => {
    await restartApp(await launchGame(createTestGame()));

    await pressButton('resume-game');

    expect(findElement('hint')).toBeNull();
  });
});
