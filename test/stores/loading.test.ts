import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestGame } from '../support/games';
import { MemoryStorage } from '../support/MemoryStorage';
import { createStorageWith, launchStores, silenceWarnings } from '../support/storeDriver';

const INDEX_KEY = 'tallyheart/index';
const NEWEST_GAME_KEY = 'tallyheart/game/1';

silenceWarnings();
beforeEach(() => {
  jest.useFakeTimers();
});

function createTwoGameStorage() {
  return createStorageWith(createTestGame({ id: 'older' }), createTestGame({ id: 'newer' }));
}

test('failed reads start the app empty', async () => {
  const storage = await createTwoGameStorage();
  storage.shouldFail = (operation) => operation === 'get';

  expect((await launchStores(storage)).getGameIds()).toEqual([]);
});

test('damaged JSON in every key starts the app empty', async () => {
  const storage = await createTwoGameStorage();
  storage.values.forEach((_value, key) => storage.values.set(key, '{"version":1,'));

  expect((await launchStores(storage)).getGameIds()).toEqual([]);
});

test.each<[string, (text: string) => string]>([
  ['truncated JSON', (text) => text.slice(0, 100)],
  ['another format version', (text) => text.replace('"version":1', '"version":2')],
  ['a value out of range', (text) => text.replace('"life":40', '"life":100000')],
  ['a broken reference', (text) => text.replace('"activeSeatIndex":0', '"activeSeatIndex":5')],
])('a game with %s does not hide the other game', async (_condition, damageRecord) => {
  const storage = await createTwoGameStorage();
  storage.values.set(NEWEST_GAME_KEY, damageRecord(storage.values.get(NEWEST_GAME_KEY) ?? ''));

  expect((await launchStores(storage)).getGameIds()).toEqual(['older']);
});

test('a damaged index is rebuilt from the games', async () => {
  const storage = await createTwoGameStorage();
  storage.values.set(INDEX_KEY, 'damaged');

  expect((await launchStores(storage)).getGameIds().sort()).toEqual(['newer', 'older']);
});

test('a game started after failed reads overwrites and orphans nothing', async () => {
  const storage = await createTwoGameStorage();
  storage.shouldFail = (operation) => operation === 'get';
  const { library, flushWrites } = await launchStores(storage);
  storage.shouldFail = () => false;

  library.enterGame(createTestGame({ id: 'third' }));
  await flushWrites();

  expect((await launchStores(storage)).getGameIds().sort()).toEqual(['newer', 'older', 'third']);
});

test('a game whose index write failed is found at the next launch', async () => {
  const storage = new MemoryStorage();
  const { library, flushWrites } = await launchStores(storage);
  storage.shouldFail = (operation, key) => operation === 'set' && key === INDEX_KEY;

  library.enterGame(createTestGame({ id: 'unlisted' }));
  await flushWrites();

  expect((await launchStores(storage)).getGameIds()).toEqual(['unlisted']);
});

test('a launch does not read the record of an older game', async () => {
  const storage = await createTwoGameStorage();

  await launchStores(storage);

  expect(storage.calls.map((call) => call.key)).not.toContain('tallyheart/game/0');
});

describe('storage written in format version 1', () => {
  const samplePath = path.join(__dirname, '../data/storage-v1.json');
  const records = JSON.parse(readFileSync(samplePath, 'utf8'));

  function launchSample() {
    const storage = new MemoryStorage();
    Object.entries(records).forEach(([key, record]) =>
      storage.values.set(key, JSON.stringify(record)),
    );
    return launchStores(storage);
  }

  test('opens its game whole', async () => {
    expect((await launchSample()).getCurrentGame()).toMatchObject(
      records['tallyheart/game/0'].data,
    );
  });

  test('opens its settings', async () => {
    const { settings } = (await launchSample()).settingsStore.getState();

    expect(settings).toMatchObject(records['tallyheart/settings'].data);
  });

  test('can be undone to the starting life', async () => {
    const { game, getCurrentGame } = await launchSample();

    while (getCurrentGame()?.events.length) game.dispatch({ type: 'undo' });

    expect(getCurrentGame()?.seats.map((seat) => seat.life)).toEqual([40, 40, 40, 40]);
  });
});
