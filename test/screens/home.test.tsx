import { screen, within } from '@testing-library/react-native';

import {
  findElement,
  launchApp,
  launchGame,
  pressButton,
  restartApp,
  selectMenuItem,
  storeGames,
  tapTarget,
} from '../support/appDriver';
import { createLifeAction, createTestGame, playGame } from '../support/games';
import { MemoryStorage } from '../support/MemoryStorage';
import { silenceWarnings } from '../support/storeDriver';
import { createTestServices } from '../support/testServices';

silenceWarnings();

test('acceptance 1: a fresh install offers only "New game"', async () => {
  await launchApp();

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'New game' })]);
});

test('"Resume game" shows the totals after a restart', async () => {
  const services = await launchGame(createTestGame());
  await tapTarget('seat-1-decrement', 3);

  await restartApp(services);

  expect(
    within(screen.getByTestId('resume-game')).getByLabelText('Player 2, 37 life'),
  ).toBeVisible();
});

test('a finished game is listed with its winner and is not offered for resuming', async () => {
  const services = createTestServices();
  await storeGames(services, playGame([createLifeAction(0, -40)], { seatCount: 2 }));

  await launchApp(services);

  expect(screen.getByTestId('recent-game')).toHaveTextContent(/Player 2 won/);
  expect(findElement('resume-game')).toBeNull();
});

test('a new game keeps the game in progress under Recent games', async () => {
  await launchGame(createTestGame());
  await selectMenuItem('menu-home');
  await pressButton('new-game');
  await pressButton('start-game');

  await selectMenuItem('menu-home');

  expect(screen.getAllByTestId('recent-game')).toHaveLength(2);
});

test('opening an unreadable game shows an error', async () => {
  const storage = new MemoryStorage();
  const services = createTestServices({ storage });
  await storeGames(services, playGame([createLifeAction(0, -40)], { seatCount: 2 }));
  await launchApp(services);
  storage.shouldFail = () => true;

  await pressButton('recent-game');

  expect(screen.getByText('This game can’t be opened')).toBeVisible();
});

test('after a render error, "Reload saved game" returns to the saved game', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await launchGame(createTestGame());
  await tapTarget('seat-0-decrement');
  jest.mocked(services.setKeepAwake).mockImplementationOnce(() => {
    throw new Error('Injected failure.');
  });
  await selectMenuItem('menu-settings');

  await pressButton('reload');

  expect(screen.getByLabelText('Player 1, 39 life')).toBeVisible();
});
