import * as fc from 'fast-check';

import { findStateViolation } from '@/game/invariants';
import { MAX_GAME_COUNT } from '@/game/summary';

import { createActionArbitrary } from '../support/arbitraries';
import { createTestSetup } from '../support/games';
import { getSeededRandomValue } from '../support/inertServices';
import { MemoryStorage } from '../support/MemoryStorage';
import { launchStores, silenceWarnings } from '../support/storeDriver';

const ACTION_COUNT = 50_000;
const SEAT_COUNTS = [1, 2, 3, 4, 5, 6];
const PROBABILITIES = { newGame: 0.004, reset: 0.001, write: 0.1, restart: 0.005, failure: 0.15 };

silenceWarnings();

function isChosen(outcome: keyof typeof PROBABILITIES): boolean {
  return getSeededRandomValue() < PROBABILITIES[outcome];
}

function pickItem<Item>(items: Item[] = []): Item {
  const item = items[Math.floor(getSeededRandomValue() * items.length)];
  if (item === undefined) throw new RangeError('items is empty.');
  return item;
}

/** Maps each stored game's ID to its data, read without the app's code. */
function readStoredGames(storage: MemoryStorage): Map<string, unknown> {
  const records = [...storage.values].filter(([key]) => key.startsWith('tallyheart/game/'));
  const games = records.map(([, text]) => JSON.parse(text).data);
  return new Map(games.map((state) => [state.game.id, state]));
}

test('50,000 actions with restarts and failing writes break no invariant and lose no write', async () => {
  jest.useFakeTimers();
  const actionPools = SEAT_COUNTS.map((count) => fc.sample(createActionArbitrary(count), 2000));
  const storage = new MemoryStorage();
  storage.shouldFail = (operation) => operation !== 'get' && isChosen('failure');
  let app = await launchStores(storage);

  async function writeState() {
    await app.flushWrites();
    const state = app.getCurrentGame();
    if (!state || app.libraryStore.getState().hasWriteFailed) return;
    const storedGames = readStoredGames(storage);
    expect(storedGames.get(state.game.id)).toEqual(state);
    expect(storedGames.size).toBeLessThanOrEqual(MAX_GAME_COUNT + 1);
  }

  async function restartApp() {
    jest.clearAllTimers();
    app = await launchStores(storage);
    for (const [gameId, storedState] of readStoredGames(storage)) {
      expect(app.getGameIds()).toContain(gameId);
      if (isChosen('write')) expect(await app.library.findGame(gameId)).toEqual(storedState);
    }
  }

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    jest.setSystemTime(Date.now() + 500);
    if (!app.getCurrentGame() || isChosen('newGame')) {
      app.library.startGame(createTestSetup({ seatCount: pickItem(SEAT_COUNTS) }));
    }
    const actionPool = actionPools[(app.getCurrentGame()?.seats.length ?? 0) - 1];
    app.game.dispatch(isChosen('reset') ? { type: 'reset' } : pickItem(actionPool));

    const state = app.getCurrentGame();
    const violation = state && findStateViolation(state);
    if (violation) throw new Error(`Action ${actionIndex} broke an invariant: ${violation}.`);
    if (isChosen('write')) await writeState();
    if (isChosen('restart')) await restartApp();
  }
});
