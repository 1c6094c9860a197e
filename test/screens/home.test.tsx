import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/appDriver';

test('acceptance 1: a fresh install offers only "New game"', async () => {
  await launchApp();

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'New game' })]);
});
