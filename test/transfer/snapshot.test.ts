import { getTurnElapsedMs } from '@/game/clock';
import { createSnapshot, findOwnSeatIndex, restoreSnapshot } from '@/transfer/snapshot';

import {
  applyActions,
  createLifeAction,
  createTestGame,
  playGame,
  START_TIME,
} from '../support/games';

const HOUR_MS = 3_600_000;

test.each([-7, 0, 7])('the timer continues when the clocks differ by %i hours', (hourCount) => {
  const snapshot = createSnapshot(createTestGame(), START_TIME + 45_000);
  const receivedAt = START_TIME + hourCount * HOUR_MS;

  const { game } = restoreSnapshot(snapshot, null, receivedAt);

  expect(getTurnElapsedMs(game, receivedAt + 5_000)).toBe(50_000);
});

test('a paused game stays paused at its reading', () => {
  const state = applyActions(createTestGame(), [{ type: 'pause' }], 30_000);
  const snapshot = createSnapshot(state, START_TIME + HOUR_MS);

  const { game } = restoreSnapshot(snapshot, null, START_TIME - HOUR_MS);

  expect(game.status).toBe('paused');
  expect(getTurnElapsedMs(game, START_TIME)).toBe(30_000);
});

test('a restored game has no history', () => {
  const state = playGame([createLifeAction(0, -1), { type: 'passTurn' }]);

  expect(restoreSnapshot(createSnapshot(state, START_TIME), null, START_TIME)).toMatchObject({
    events: [],
    turnEvents: [],
  });
});

describe('findOwnSeatIndex', () => {
  const snapshot = createSnapshot(createTestGame(), START_TIME);

  test('returns the seat of the saved copy', () => {
    expect(findOwnSeatIndex(snapshot, createTestGame({ ownSeatIndex: 3 }))).toBe(3);
  });

  test('returns null without a saved copy', () => {
    expect(findOwnSeatIndex(snapshot, null)).toBeNull();
  });

  test('returns null if the received game lacks that seat', () => {
    const savedGame = createTestGame({ seatCount: 6, ownSeatIndex: 4 });

    expect(findOwnSeatIndex(snapshot, savedGame)).toBeNull();
  });
});
