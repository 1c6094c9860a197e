import { createReferenceStore } from '@/stores/referenceStore';

import { sampleDataset } from '../support/referenceData';

const DATASET_TEXT = JSON.stringify(sampleDataset);

const serializeWith = (changes: object) => JSON.stringify({ ...sampleDataset, ...changes });

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test('a valid dataset becomes ready', async () => {
  const store = createReferenceStore({ get: async () => DATASET_TEXT });

  await store.getState().loadDataset();

  expect(store.getState()).toMatchObject({ status: 'ready', dataset: sampleDataset });
});

test('overlapping and later loads read the dataset once', async () => {
  const get = jest.fn(async () => DATASET_TEXT);
  const { loadDataset } = createReferenceStore({ get }).getState();

  await Promise.all([loadDataset(), loadDataset()]);
  await loadDataset();

  expect(get).toHaveBeenCalledTimes(1);
});

test.each([
  ['missing', null],
  ['empty', ''],
  ['truncated', DATASET_TEXT.slice(0, -100)],
  ['null', 'null'],
  ['of another version', serializeWith({ version: 2 })],
  ['without a table', serializeWith({ faces: undefined })],
  ['with a wrong value type', serializeWith({ rulingTexts: ['text', 7] })],
  ['with a short column', serializeWith({ rules: { ...sampleDataset.rules, text: [] } })],
])('a dataset that is %s is unavailable', async (_, text) => {
  const store = createReferenceStore({ get: async () => text });

  await store.getState().loadDataset();

  expect(store.getState()).toMatchObject({ status: 'unavailable', dataset: null });
});

test('a load after a read failure tries again', async () => {
  const get = jest.fn(async () => DATASET_TEXT).mockRejectedValueOnce(new Error('I/O failure'));
  const store = createReferenceStore({ get });

  await store.getState().loadDataset();
  await store.getState().loadDataset();

  expect(store.getState().status).toBe('ready');
});
