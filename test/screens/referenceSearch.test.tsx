import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, tapTarget, typeText } from '../support/appDriver';
import { sampleDataset } from '../support/referenceData';
import {
  createSampleLoader,
  launchReference,
  launchSearch,
  launchWithLoader,
  openReference,
} from '../support/referenceDriver';

const UNAVAILABLE_MESSAGE = 'Reference data unavailable; reinstall or update the app';

test('the launch does not read the dataset', async () => {
  const loader = createSampleLoader();

  await launchWithLoader(loader);

  expect(loader.get).not.toHaveBeenCalled();
});

test('opening Reference again does not read the dataset again', async () => {
  const loader = createSampleLoader();
  await launchReference(loader);

  await pressButton('back');
  await openReference();

  expect(loader.get).toHaveBeenCalledTimes(1);
});

test('Back returns to Settings when Reference was opened there', async () => {
  await launchWithLoader();
  await pressButton('open-settings');
  await openReference();

  await pressButton('back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Back returns to the Table when Reference was opened from its menu', async () => {
  await launchWithLoader();
  await pressButton('recent-game');
  await tapTarget('table-menu');
  await openReference();

  await pressButton('back');

  expect(screen.getByTestId('turn-button')).toBeOnTheScreen();
});

test('Back returns to the Player Manager when Reference was opened there', async () => {
  await launchWithLoader();
  await pressButton('recent-game');
  await tapTarget('seat-0-name');
  await openReference();

  await pressButton('back');

  expect(screen.getByTestId('manager')).toBeOnTheScreen();
});

test('the loading state shows until the dataset arrives', async () => {
  await launchReference({ get: () => new Promise(() => undefined) });

  expect(screen.getByText('Opening the reference')).toBeOnTheScreen();
});

test('text typed during loading is searched once the dataset arrives', async () => {
  const text = JSON.stringify(sampleDataset);
  await launchReference({ get: () => new Promise((resolve) => setTimeout(resolve, 1000, text)) });

  typeText('reference-input', 'goose');
  await advanceTime(1100);

  expect(screen.getByTestId('reference-result')).toHaveTextContent(/Ordinary Goose/);
});

test('a table rule is offered before typing and opens its rule', async () => {
  await launchReference();

  await pressButton('table-rule-monarch');

  expect(screen.getByTestId('rule-number')).toHaveTextContent('726');
});

test.each([
  /Rules effective Mar 1, 2026/,
  /Card data as of Mar 20, 2026/,
  /come from Scryfall/,
  /unofficial Fan Content permitted under the Fan Content Policy/,
  /^Sample data$/,
])('the start page shows %s', async (text) => {
  await launchReference();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a dataset without a label shows no "Sample data"', async () => {
  await launchReference({
    get: async () => JSON.stringify({ ...sampleDataset, label: undefined }),
  });

  expect(screen.getByText('Table rules')).toBeOnTheScreen();
  expect(screen.queryByText('Sample data')).toBeNull();
});

test('changing the tab keeps the query', async () => {
  await launchSearch('cards', 'trample');

  await pressButton('reference-tab-keywords');

  expect(screen.getByTestId('reference-result')).toHaveTextContent(/^Trample.*Ability$/);
});

test('a query without matches shows the no-results state', async () => {
  await launchSearch('rules', '(zzz.*');

  expect(screen.getByText('No rules found')).toBeOnTheScreen();
});

test('the no-results state leads to a tab that has matches', async () => {
  await launchSearch('cards', '702.19b');

  await pressButton('reference-other-tab');

  expect(screen.getByTestId('reference-result')).toHaveTextContent(/^702\.19b/);
});

test('clearing the field shows the table rules again', async () => {
  await launchSearch('cards', 'goose');

  await pressButton('reference-clear');

  expect(screen.getByText('Table rules')).toBeOnTheScreen();
});

describe('without a usable dataset', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });

  test.each([
    ['missing', null],
    ['damaged', '{"version":1,"car'],
    ['of another version', JSON.stringify({ ...sampleDataset, version: 0 })],
  ])('a dataset that is %s shows the unavailable state', async (_, text) => {
    await launchReference({ get: async () => text });

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('the rest of the app works', async () => {
    await launchReference({ get: async () => null });

    await pressButton('back');
    await pressButton('new-game');

    expect(screen.getByTestId('start-game')).toBeOnTheScreen();
  });
});
