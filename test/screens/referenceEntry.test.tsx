import { screen } from '@testing-library/react-native';

import {
  launchGame,
  openManager,
  pressButton,
  selectMenuItem,
  tapTarget,
} from '../support/appDriver';
import { createTestGame } from '../support/games';

test.each([
  ['the table menu', () => tapTarget('table-menu'), 'turn-button'],
  ['the Player Manager', () => openManager(1), 'manager'],
  ['Settings', () => selectMenuItem('menu-settings'), 'keep-awake'],
])(
  'Reference opens from %s, and Back returns there',
  async (_origin, openOrigin, expectedTestID) => {
    await launchGame(createTestGame());
    await openOrigin();
    await pressButton('open-reference');
    expect(screen.getByRole('heading', { name: 'Reference' })).toBeVisible();

    await pressButton('back');

    expect(screen.getByTestId(expectedTestID)).toBeVisible();
  },
);
