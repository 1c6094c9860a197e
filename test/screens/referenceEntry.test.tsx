import { screen } from '@testing-library/react-native';

import {
  launchGame,
  openManager,
  pressButton,
  selectMenuItem,
  tapTarget,
} from '../support/appDriver';
import { createTestGame } from '../support/games';
import { createSampleLoader, openReference } from '../support/referenceDriver';
import { createTestServices } from '../support/testServices';

test.each([
  ['the table menu', () => tapTarget('table-menu'), 'turn-button'],
  ['the Player Manager', () => openManager(1), 'manager'],
  ['Settings', () => selectMenuItem('menu-settings'), 'keep-awake'],
])(
  'Reference opens from %s, and Back returns there',
  async (_origin, openOrigin, expectedTestID) => {
    await launchGame(
      createTestGame(),
      createTestServices({ referenceLoader: createSampleLoader() }),
    );
    await openOrigin();
    await openReference();
    expect(screen.getByTestId('reference-input')).toBeVisible();

    await pressButton('back');

    expect(screen.getByTestId(expectedTestID)).toBeVisible();
  },
);
