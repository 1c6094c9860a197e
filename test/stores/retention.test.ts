import type { GameAction } from '@/game/actions';
import { MAX_EVENT_COUNT, MAX_TURN_EVENT_COUNT } from '@/game/limits';
import type { GameState } from '@/game/schema';

import { createLifeAction, createTestGame, playGame } from '../support/games';
import type { MemoryStorage } from '../support/MemoryStorage';
import { createStorageWith, launchStores } from '../support/storeDriver';

const MEBIBYTE = 1024 * 1024;

beforeEach(() => {
  jest.useFakeTimers();
});

function createUnfinishedGames(count: number): GameState[] {
  return Array.from({ length: count }, (_, index) => createTestGame({ id: `game${index}` }));
}

/** A counter edit with three-byte characters is the largest event that can fill a log. */
function createLargestGame(): GameState {
  const emoji = '👩🏻‍❤️‍💋‍👨🏿';
  const edits = Array.from({ length: MAX_EVENT_COUNT + 1 }, (_, index): GameAction => {
    return {
      type: 'editCounter',
      counterId: 'c0',
      emoji,
      label: (index % 2 ? '龍' : '剣').repeat(20),
    };
  });
  return playGame([
    { type: 'addCounter', seatIndex: 0, emoji, label: 'Label' },
    ...edits,
    ...Array<GameAction>(MAX_TURN_EVENT_COUNT + 1).fill({ type: 'passTurn' }),
  ]);
}

function getByteCounts(storage: MemoryStorage): number[] {
  return [...storage.values.values()].map((value) => Buffer.byteLength(value));
}

test('the 21st game removes the oldest one', async () => {
  const games = createUnfinishedGames(21);

  const { getGameIds } = await launchStores(await createStorageWith(...games));

  expect(getGameIds()).toEqual(
    games
      .slice(1)
      .reverse()
      .map((state) => state.game.id),
  );
});

test('a finished game is removed before older unfinished ones', async () => {
  const games = createUnfinishedGames(20);
  games.splice(10, 0, playGame([createLifeAction(0, -40)], { seatCount: 2, id: 'finished' }));

  const { getGameIds } = await launchStores(await createStorageWith(...games));

  expect(getGameIds()).not.toContain('finished');
});

test('slots of removed games are reused', async () => {
  const storage = await createStorageWith(...createUnfinishedGames(70));

  expect((await launchStores(storage)).getGameIds()[0]).toBe('game69');
});

test('the largest game stays below the 2 MB row limit', async () => {
  const storage = await createStorageWith(createLargestGame());

  expect(Math.max(...getByteCounts(storage))).toBeLessThan(2_000_000);
});

test('many of the largest games stay below the 6 MB database limit', async () => {
  const state = createLargestGame();
  const games = ['a', 'b', 'c', 'd'].map((id) => ({ ...state, game: { ...state.game, id } }));

  const byteCounts = getByteCounts(await createStorageWith(...games));

  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(6 * MEBIBYTE);
});

test('deleted games stay deleted after a restart', async () => {
  const storage = await createStorageWith(...createUnfinishedGames(3));
  const { library, flushWrites } = await launchStores(storage);

  library.deleteAllGames();
  await flushWrites();

  expect((await launchStores(storage)).getGameIds()).toEqual([]);
});
