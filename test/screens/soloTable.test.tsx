import { screen } from '@testing-library/react-native';

import {
  findElement,
  holdTarget,
  launchApp,
  launchGame,
  pressButton,
  restartApp,
  selectMenuItem,
  tapTarget,
} from '../support/appDriver';
import { createTestGame } from '../support/games';

/** Only a full panel has a surface; an opponent's row does not. */
function getPanelTestIDs(): string[] {
  return screen.getAllByTestId(/^seat-\d-surface$/).map((surface) => surface.props.testID);
}

test('the seat chosen in Game Setup is the only panel', async () => {
  await launchApp();
  await pressButton('new-game');
  await pressButton('mode-solo');
  await pressButton('own-seat-2');

  await pressButton('start-game');

  expect(getPanelTestIDs()).toEqual(['seat-2-surface']);
});

test("an opponent's life takes a tap and a hold, with a toast", async () => {
  await launchGame(createTestGame({ ownSeatIndex: 0 }));

  await tapTarget('seat-3-decrement');
  await holdTarget('seat-3-decrement');

  expect(findElement('seat-3-life')).toHaveTextContent('29');
  expect(findElement('seat-3-toast')).toHaveTextContent('−11');
});

test("an opponent's name opens their Player Manager", async () => {
  await launchGame(createTestGame({ ownSeatIndex: 0 }));

  await tapTarget('seat-1-name');

  expect(screen.getByText('Commander damage to Player 2')).toBeOnTheScreen();
});

test("passing the turn moves the timer to an opponent's row", async () => {
  await launchGame(createTestGame({ ownSeatIndex: 0 }));

  await tapTarget('turn-button');

  expect(findElement('seat-1-timer')).not.toBeNull();
});

test('a switch to One Player Mode survives a restart', async () => {
  const services = await launchGame(createTestGame());
  await selectMenuItem('menu-mode');
  await pressButton('own-seat-1');
  await pressButton('dialog-confirm');

  await restartApp(services);
  await pressButton('resume-game');

  expect(getPanelTestIDs()).toEqual(['seat-1-surface']);
});

test('the menu switches back to the whole table', async () => {
  await launchGame(createTestGame({ ownSeatIndex: 0 }));

  await selectMenuItem('menu-mode');

  expect(getPanelTestIDs()).toHaveLength(4);
});
