import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { findElement, launchGame, openManager } from '../support/appDriver';
import { createTestGame } from '../support/games';

const addListener = jest.spyOn(BackHandler, 'addEventListener');

function pressBackButton() {
  act(() => {
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: Date.now() });
  });
}

test('the back button opens the table menu and stays in the game', async () => {
  await launchGame(createTestGame());

  pressBackButton();

  expect(findElement('menu')).not.toBeNull();
});

test('the back button closes the Player Manager', async () => {
  await launchGame(createTestGame());
  await openManager(0);

  pressBackButton();

  expect(findElement('manager')).toBeNull();
  expect(findElement('seat-0')).toBeVisible();
});
