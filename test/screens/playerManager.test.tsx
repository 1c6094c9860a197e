import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { GameAction } from '@/game/actions';

import {
  advanceTime,
  findElement,
  holdTarget,
  launchGame,
  openManager,
  pressButton,
  tapTarget,
  typeText,
} from '../support/appDriver';
import { createDamageAction, createLifeAction, createTestGame, playGame } from '../support/games';

async function recordLethalDamage() {
  await launchGame(createTestGame());
  await openManager(0);
  await holdTarget('damage-2-increment');
  await holdTarget('damage-2-increment');
  await tapTarget('damage-2-increment');
}

async function enterAmount(digits: string, operation: 'gain' | 'lose' | 'set') {
  await pressButton('manager-life');
  for (const digit of digits) await pressButton(`keypad-${digit}`);
  await pressButton(`keypad-${operation}`);
}

test('acceptance 3: 21 commander damage dims the seat at 19 life', async () => {
  await recordLethalDamage();

  expect(findElement('seat-0-surface')).toHaveStyle({ opacity: 0.4 });
  expect(findElement('seat-0-knockout')).toHaveTextContent(/Commander.*Player 3/);
  expect(findElement('seat-0-life')).toHaveTextContent('19');
});

test('acceptance 4: undo leaves 20 damage, 20 life and a live seat', async () => {
  await recordLethalDamage();

  await tapTarget('manager-undo');

  expect(findElement('damage-2-value')).toHaveTextContent('20');
  expect(findElement('seat-0-life')).toHaveTextContent('20');
  expect(findElement('seat-0-knockout')).toBeNull();
});

test("acceptance 5: setting the Monarch's life to 0 passes the Monarch to the next seat", async () => {
  await launchGame(createTestGame());
  await openManager(1, 'table');
  await pressButton('designation-monarch');

  await enterAmount('0', 'set');

  expect(findElement('seat-1-monarch')).toBeNull();
  expect(findElement('seat-2-monarch')).not.toBeNull();
});

test('acceptance 10: "Each opponent loses 3" reaches the five others and their histories', async () => {
  await launchGame(createTestGame({ seatCount: 6 }));
  await openManager(3, 'table');
  await tapTarget('each-opponent-increment', 2);

  await pressButton('each-opponent-apply');

  await pressButton('manager-close');
  expect(findElement('seat-3-life')).toHaveTextContent('40');
  for (const seatIndex of [0, 1, 2, 4, 5]) {
    expect(findElement(`seat-${seatIndex}-life`)).toHaveTextContent('37');
    await openManager(seatIndex);
    await pressButton('open-history');
    expect(screen.getByTestId('history-row')).toHaveTextContent(/−3.*Each opponent.*37/);
    await pressButton('back');
    await pressButton('manager-close');
  }
});

describe('opening and closing', () => {
  test.each([
    ['away from', true, 80],
    ['toward', false, -80],
  ])(
    'a swipe %s a left-edge player opens the manager: %s',
    async (_name, isExpected, translationX) => {
      await launchGame(createTestGame());

      act(() =>
        fireGestureHandler<PanGesture>(getByGestureTestId('seat-0-decrement-swipe'), [
          { translationX, translationY: 0 },
        ]),
      );

      expect(findElement('manager') !== null).toBe(isExpected);
    },
  );

  test('a chip opens its tab', async () => {
    await launchGame(playGame([{ type: 'changePoison', seatIndex: 2, delta: 4 }]));

    await tapTarget('seat-2-poison');

    expect(screen.getByTestId('manager-tab-counters')).toBeSelected();
  });

  test.each(['manager-close', 'backdrop'])('a tap on %s closes it', async (testID) => {
    await launchGame(createTestGame());
    await openManager(0);

    await pressButton(testID);

    expect(findElement('manager')).toBeNull();
  });
});

describe('keypad', () => {
  test.each([
    ['gain', '52'],
    ['lose', '28'],
    ['set', '12'],
  ] as const)('%s 12 gives %s life', async (operation, expectedLife) => {
    await launchGame(createTestGame());
    await openManager(0);

    await enterAmount('12', operation);

    expect(findElement('seat-0-life')).toHaveTextContent(expectedLife);
  });
});

describe('counters', () => {
  const addEnergy: GameAction = { type: 'addCounter', seatIndex: 0, emoji: '⚡', label: 'Energy' };

  async function openCounters(actions: GameAction[] = []) {
    await launchGame(playGame(actions));
    await openManager(0, 'counters');
  }

  test('holding poison + knocks the seat out', async () => {
    await openCounters();

    await holdTarget('poison-increment');

    expect(findElement('seat-0-knockout')).toHaveTextContent('Poisoned');
  });

  test('a preset is added with one tap and shows as a chip once it is not zero', async () => {
    await openCounters();

    fireEvent.press(screen.getByLabelText('Add Treasure'));
    await tapTarget('counter-c0-increment');

    expect(findElement('seat-0-counter-c0')).toHaveTextContent('💰1');
  });

  test('a typed flag becomes the emoji of a new counter', async () => {
    await openCounters();
    await pressButton('add-counter');
    typeText('counter-emoji-input', '🎲🇯🇵');
    typeText('counter-label-input', 'Flags');

    await pressButton('dialog-confirm');

    expect(findElement('counter-c0-edit')).toHaveTextContent(/🇯🇵Flags/);
  });

  test('a missing label shows a message', async () => {
    await openCounters();
    await pressButton('add-counter');

    await pressButton('dialog-confirm');

    expect(screen.getByText('Give the counter a label.')).toBeVisible();
  });

  test('a counter can be renamed', async () => {
    await openCounters([addEnergy]);
    await pressButton('counter-c0-edit');
    typeText('counter-label-input', 'Power');

    await pressButton('dialog-confirm');

    expect(findElement('counter-c0-edit')).toHaveTextContent(/Power/);
  });

  test('a counter can be deleted', async () => {
    await openCounters([addEnergy]);
    await pressButton('counter-c0-edit');

    await pressButton('delete-counter');

    expect(findElement('counter-c0-edit')).toBeNull();
  });

  test('at 8 counters the add button is disabled with the reason', async () => {
    await openCounters(Array(8).fill(addEnergy));

    expect(findElement('add-counter')).toBeDisabled();
    expect(screen.getByText(/8 counters is the limit/)).toBeOnTheScreen();
  });
});

describe('table tab', () => {
  test('the preview lists life before and after', async () => {
    await launchGame(createTestGame());

    await openManager(0, 'table');

    expect(findElement('each-opponent-preview-1')).toHaveTextContent(/Player 2.*40.*39/);
  });

  test('day shows on the table', async () => {
    await launchGame(createTestGame());
    await openManager(0, 'table');

    await pressButton('designation-dayNight');

    expect(findElement('day-night')).toHaveAccessibleName('Day');
  });

  test('the Ring of a knocked-out seat shows as inactive', async () => {
    await launchGame(
      playGame([
        { type: 'toggleDesignation', seatIndex: 0, kind: 'ring' },
        createLifeAction(0, -40),
      ]),
    );

    expect(findElement('seat-0-ring')).toHaveAccessibleName('The Ring, inactive');
  });
});

describe('more tab', () => {
  test('it lists only the last three changes', async () => {
    await launchGame(playGame([1, -2, 3, -4].map((delta) => createLifeAction(0, delta))));

    await openManager(0, 'more');

    expect(screen.getAllByTestId('recent-change')).toHaveLength(3);
  });

  test('Concede knocks the seat out', async () => {
    await launchGame(createTestGame());
    await openManager(0, 'more');

    await pressButton('concede');

    expect(findElement('seat-0-knockout')).toHaveTextContent('Conceded');
  });

  test('"Can’t lose the game" shows as a chip', async () => {
    await launchGame(createTestGame());
    await openManager(0, 'more');

    await pressButton('cannot-lose');

    expect(findElement('seat-0-cannot-lose')).not.toBeNull();
  });

  test('a new name shows on the panel', async () => {
    await launchGame(createTestGame());
    await openManager(1, 'more');
    await pressButton('edit-seat');
    typeText('seat-name-input', 'North');

    await pressButton('dialog-confirm');

    expect(findElement('seat-1-name')).toHaveTextContent(/North/);
  });
});

test('a picked cause shows as a chip until its run ends', async () => {
  await launchGame(createTestGame());
  await openManager(0);
  await pressButton('cause-combat');
  await pressButton('manager-close');
  await tapTarget('seat-0-decrement');
  expect(findElement('seat-0-cause')).toHaveAccessibleName('Next change: Combat');

  await advanceTime(2000);

  expect(findElement('seat-0-cause')).toBeNull();
});

describe('history', () => {
  test('a new game reads "No changes yet"', async () => {
    await launchGame(createTestGame());
    await openManager(0);

    await pressButton('open-history');

    expect(screen.getByText('No changes yet')).toBeVisible();
  });

  test('the newest row is first and names the commander damage source', async () => {
    await launchGame(playGame([createLifeAction(0, 2), createDamageAction(0, 2, 9)]));
    await openManager(0);

    await pressButton('open-history');

    expect(screen.getAllByTestId('history-row')[0]).toHaveTextContent(
      /−9.*Commander · Player 3.*33/,
    );
  });
});
