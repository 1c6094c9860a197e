import * as fc from 'fast-check';

import { createWriteScheduler, WRITE_DELAY_MS } from '@/stores/persistence/writeScheduler';

import { reachableGameArbitrary } from '../support/arbitraries';
import { createTestGame } from '../support/games';
import { MemoryStorage } from '../support/MemoryStorage';
import { createStorageWith, launchStores, silenceWarnings } from '../support/storeDriver';

silenceWarnings();
beforeEach(() => {
  jest.useFakeTimers();
});

async function readSavedLife(storage: MemoryStorage) {
  return (await launchStores(storage)).getCurrentGame()?.seats[0]?.life;
}

test('saving and loading preserves any reachable game', async () => {
  await fc.assert(
    fc.asyncProperty(reachableGameArbitrary, async (state) => {
      const { library } = await launchStores(await createStorageWith(state));

      expect(await library.findGame(state.game.id)).toEqual(state);
    }),
  );
});

test('an action does not touch storage synchronously', async () => {
  const storage = await createStorageWith(createTestGame());
  const { game } = await launchStores(storage);
  storage.calls.length = 0;

  game.changeLife(0, 1);

  expect(storage.calls).toEqual([]);
});

test('the newest of several quick actions is saved without a flush', async () => {
  const storage = await createStorageWith(createTestGame());
  const { game } = await launchStores(storage);

  [1, 1, 10].forEach((delta) => game.changeLife(0, delta));
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(await readSavedLife(storage)).toBe(52);
});

test('requests during a slow write become one write after it', async () => {
  const startTimesMs: number[] = [];
  const startedAt = Date.now();
  const write = () => {
    startTimesMs.push(Date.now() - startedAt);
    return new Promise<void>((resolve) => setTimeout(resolve, 1000));
  };
  const { scheduleWrite } = createWriteScheduler(write, () => undefined);

  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    scheduleWrite();
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([WRITE_DELAY_MS, WRITE_DELAY_MS + 1000]);
});

test('an action made during a write is saved by the next write', async () => {
  const storage = await createStorageWith(createTestGame());
  const { game, flushWrites } = await launchStores(storage);
  storage.shouldFail = () => {
    storage.shouldFail = () => false;
    game.changeLife(0, 10);
    return false;
  };

  game.changeLife(0, 1);
  await flushWrites();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(await readSavedLife(storage)).toBe(51);
});

test('a game whose write failed is saved with the next action in another game', async () => {
  const storage = new MemoryStorage();
  const { library, flushWrites } = await launchStores(storage);
  storage.shouldFail = () => true;
  library.enterGame(createTestGame({ id: 'first' }));
  await flushWrites();

  storage.shouldFail = () => false;
  library.enterGame(createTestGame({ id: 'second' }));
  await flushWrites();

  expect((await launchStores(storage)).getGameIds()).toEqual(['second', 'first']);
});

test('settings survive a restart', async () => {
  const storage = new MemoryStorage();
  const { updateSettings, flushWrites } = await launchStores(storage);

  updateSettings({ textSize: 'XL' });
  await flushWrites();

  expect((await launchStores(storage)).settingsStore.getState().settings.textSize).toBe('XL');
});
