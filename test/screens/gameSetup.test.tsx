import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  findElement,
  launchApp,
  launchGame,
  pressButton,
  selectMenuItem,
  tapTarget,
  typeText,
} from '../support/appDriver';
import { playGame } from '../support/games';
import { createTestServices } from '../support/testServices';

async function openSetup(services = createTestServices()) {
  await launchApp(services);
  await pressButton('new-game');
}

test('two taps start a four-player game at 40 life', async () => {
  await openSetup();

  await pressButton('start-game');

  expect(screen.getAllByText('40')).toEqual(screen.getAllByTestId(/^seat-[0-3]-life$/));
  expect(screen.getAllByText('40')).toHaveLength(4);
});

test('"Start" makes the first seat active with a running timer', async () => {
  await openSetup();

  await pressButton('start-game');
  await advanceTime(5000);

  expect(findElement('seat-0-timer')).toHaveTextContent('0:05');
});

test('only the layouts for the player count are offered', async () => {
  await openSetup();

  await tapTarget('player-count-increment', 2);

  expect(screen.getAllByTestId(/^layout-/).map((option) => option.props.testID)).toEqual([
    'layout-threeVsThree',
    'layout-around',
  ]);
});

test('an invalid life shows a message and disables "Start"', async () => {
  await openSetup();
  await pressButton('life-preset-other');

  typeText('starting-life-input', '1000');

  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeVisible();
  expect(screen.getByTestId('start-game')).toBeDisabled();
});

test('a typed life is used for the game', async () => {
  await openSetup();
  await pressButton('life-preset-other');
  typeText('starting-life-input', '25');

  await pressButton('start-game');

  expect(findElement('seat-3-life')).toHaveTextContent('25');
});

test('a name survives lowering and raising the player count', async () => {
  await openSetup();
  typeText('player-3-name', 'East');

  await tapTarget('player-count-decrement');
  typeText('player-0-name', 'South');
  await tapTarget('player-count-increment');

  expect(screen.getByTestId('player-3-name')).toHaveDisplayValue('East');
});

test('picking a color in use swaps the two colors', async () => {
  await openSetup();
  await pressButton('player-0-color');

  fireEvent.press(screen.getByRole('radio', { name: 'Amber' }));

  expect(screen.getByTestId('player-1-color')).toHaveAccessibleName('Color of Player 2: Coral');
});

test("Setup opens with the last game's players and layout", async () => {
  const setup = { seatCount: 3, layout: 'across' } as const;
  await launchGame(playGame([{ type: 'renameSeat', seatIndex: 2, name: 'East' }], setup));
  await selectMenuItem('menu-home');

  await pressButton('new-game');

  expect(screen.getByTestId('player-2-name')).toHaveDisplayValue('East');
  expect(screen.getByTestId('layout-across')).toBeChecked();
});

describe('first-player roll', () => {
  test('"Use" activates the rolled seat and starts the clock', async () => {
    await openSetup(createTestServices({ getRandomValue: () => 0.6 }));
    await pressButton('roll-first-player');
    await advanceTime(2000);

    await pressButton('roll-use');
    await advanceTime(1000);

    expect(findElement('seat-2-timer')).toHaveTextContent('0:01');
  });

  test('the result is hidden while the reels spin', async () => {
    await openSetup();

    await pressButton('roll-first-player');
    await advanceTime(1900);

    expect(findElement('roll-result')).toBeNull();
  });

  test('"Roll again" draws a new seat', async () => {
    const getRandomValue = jest.fn().mockReturnValueOnce(0).mockReturnValue(0.9);
    await openSetup(createTestServices({ getRandomValue }));
    await pressButton('roll-first-player');
    await advanceTime(2000);

    await pressButton('roll-again');
    await advanceTime(2000);

    expect(findElement('roll-result')).toHaveTextContent('Player 4');
  });

  test('one player is not offered the roll', async () => {
    await openSetup();

    await tapTarget('player-count-decrement', 3);

    expect(findElement('roll-first-player')).toBeNull();
  });
});
