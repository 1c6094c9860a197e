import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import {
  findElement,
  launchApp,
  launchGame,
  pressButton,
  selectMenuItem,
} from '../support/appDriver';
import { createTestGame } from '../support/games';

beforeAll(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
});

function getFontSize(testID: string): number {
  return StyleSheet.flatten(findElement(testID)?.props.style).fontSize;
}

test.each(['text-size-sample', 'seat-0-life'])('size L scales %s by 1.15', async (testID) => {
  await launchGame(createTestGame());
  await selectMenuItem('menu-settings');
  const initialFontSize = getFontSize(testID);

  await pressButton('text-size-L');

  expect(getFontSize(testID) / initialFontSize).toBeCloseTo(1.15);
});

test('the default starting life applies to the open Game Setup', async () => {
  await launchApp();
  await pressButton('new-game');
  await pressButton('setup-settings');
  await pressButton('life-preset-20');
  await pressButton('back');

  await pressButton('start-game');

  expect(findElement('seat-0-life')).toHaveTextContent('20');
});

test('deleting all games during a game returns to an empty Home', async () => {
  await launchGame(createTestGame());
  await selectMenuItem('menu-settings');
  await pressButton('delete-all-games');

  await pressButton('dialog-confirm');

  expect(screen.getAllByRole('button')).toEqual([screen.getByTestId('new-game')]);
});
