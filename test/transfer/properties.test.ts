import * as fc from 'fast-check';
import * as v from 'valibot';

import { getTurnElapsedMs } from '@/game/clock';
import { findStateViolation } from '@/game/invariants';
import { gameStateSchema, type GameSnapshot, type GameState } from '@/game/schema';
import { MAX_GAME_ELAPSED_MS, MAX_TURN_NUMBER } from '@/transfer/payload';
import { createSnapshot, restoreSnapshot } from '@/transfer/snapshot';

import { reachableGameArbitrary, turnActionArbitrary } from '../support/arbitraries';
import { applyActions, createTestGame, START_TIME } from '../support/games';
import { ALPHABETS, createLargestGame } from '../support/largestGame';
import { assembleFrames, createFrames, createJsonFrames } from '../support/transfers';

const DAY_MS = 86_400_000;

const largestGames = Object.values(ALPHABETS).map(createLargestGame);
const gameArbitrary = fc.oneof(
  { weight: 4, arbitrary: reachableGameArbitrary },
  fc.constantFrom(...largestGames),
);

function decodeSnapshot(frames: string[]): GameSnapshot {
  const result = assembleFrames(frames);
  if (result?.kind !== 'complete') throw new Error(`Decoding gave ${JSON.stringify(result)}.`);
  return result.snapshot;
}

function expectValidSavedGame(state: GameState) {
  expect(v.safeParse(gameStateSchema, state).issues).toBeUndefined();
  expect(findStateViolation(state)).toBeNull();
}

function expectRejectionOrValidGame(frames: string[]) {
  const result = assembleFrames(frames);
  if (result?.kind !== 'complete') return;
  expectValidSavedGame(restoreSnapshot(result.snapshot, null, START_TIME));
}

test('any reachable game round-trips, whatever the clock offset', () => {
  const clockOffsetMs = fc.integer({ min: -DAY_MS, max: DAY_MS });
  fc.assert(
    fc.property(gameArbitrary, clockOffsetMs, (state, offsetMs) => {
      const { game, seats, commanderDamage, counters, designations } = state;
      const { id, status, mode, layout, activeSeatIndex, turnNumber, dayNight } = game;
      const receivedAt = game.updatedAt + offsetMs;

      const receivedState = restoreSnapshot(decodeSnapshot(createFrames(state)), null, receivedAt);

      expect(receivedState).toMatchObject({
        game: { id, status, mode, layout, activeSeatIndex, turnNumber, dayNight },
        seats,
        commanderDamage,
        counters,
        designations,
      });
      expect(getTurnElapsedMs(receivedState.game, receivedAt)).toBe(
        getTurnElapsedMs(game, game.updatedAt),
      );
      expectValidSavedGame(receivedState);
    }),
  );
});

test('any name round-trips, including emoji, non-Latin scripts and unpaired surrogates', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const nameArbitrary = fc.oneof(
    fc.constantFrom('👨‍👩‍👧‍👦', '山田太郎', 'Дмитрий', 'ليلى', '"\\</b>', '\ud83d'),
    fc.string({ unit: codeUnit, minLength: 1, maxLength: 20 }),
  );
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const state = createTestGame();
      const seats = state.seats.map((seat) => ({ ...seat, name }));

      expect(decodeSnapshot(createFrames({ ...state, seats })).seats).toEqual(seats);
    }),
  );
});

test('any order and repetition of frames gives the same game', () => {
  const frames = createFrames(createLargestGame(ALPHABETS.cyrillic));
  const scans = [...frames, ...frames, ...frames];
  const expectedSnapshot = decodeSnapshot(frames);
  fc.assert(
    fc.property(fc.shuffledSubarray(scans, { minLength: scans.length }), (shuffledScans) => {
      expect(decodeSnapshot(shuffledScans)).toEqual(expectedSnapshot);
    }),
    { numRuns: 30 },
  );
});

test('any mutation of a frame is rejected or yields a valid game', () => {
  const transfers = [createTestGame(), ...largestGames].map((state) => createFrames(state));
  const mutationArbitrary = fc.record({
    frameIndex: fc.nat(),
    // The first range concentrates mutations on the header.
    offset: fc.oneof(fc.nat(16), fc.nat(860)),
    deletedLength: fc.oneof(fc.nat(4), fc.nat(860)),
    insertedText: fc.oneof(fc.stringMatching(/^[\w+/=:]{0,4}$/), fc.string({ unit: 'binary' })),
  });
  fc.assert(
    fc.property(fc.constantFrom(...transfers), mutationArbitrary, (frames, mutation) => {
      const { frameIndex, offset, deletedLength, insertedText } = mutation;
      const mutatedFrames = frames.map((frame, index) =>
        index === frameIndex % frames.length
          ? frame.slice(0, offset) + insertedText + frame.slice(offset + deletedLength)
          : frame,
      );

      expectRejectionOrValidGame(mutatedFrames);
    }),
    { numRuns: 1000 },
  );
});

test('any replacement of a JSON value is rejected or yields a valid game', () => {
  const replacementArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.maxSafeInteger(),
    fc.nat(6),
    fc.constantFrom('s0', 's5', 'solo', 'paused', 'finished', 'ring'),
  );
  fc.assert(
    fc.property(
      reachableGameArbitrary,
      fc.nat(150),
      replacementArbitrary,
      (state, index, value) => {
        let valueCount = 0;
        const text = JSON.stringify(
          { v: 1, ...createSnapshot(state, START_TIME) },
          (_key, original) => (valueCount++ === index ? value : original),
        );

        expectRejectionOrValidGame(createJsonFrames(JSON.parse(text)));
      },
    ),
    { numRuns: 300 },
  );
});

test('an accepted game with extreme times and totals stays valid through later turns', () => {
  const timestamp = fc.constantFrom(-8.64e15, 0, START_TIME, 8.64e15);
  const extremesArbitrary = fc.record({
    createdAt: timestamp,
    updatedAt: timestamp,
    turnStartedAt: timestamp,
    pausedTotalMs: fc.constantFrom(-Number.MAX_SAFE_INTEGER, -MAX_GAME_ELAPSED_MS, 0),
    turnNumber: fc.constantFrom(1, MAX_TURN_NUMBER, Number.MAX_SAFE_INTEGER),
  });
  const turnTimeMsArbitrary = fc.constantFrom(0, MAX_GAME_ELAPSED_MS / 4, Number.MAX_SAFE_INTEGER);
  const actionsArbitrary = fc.array(turnActionArbitrary, { minLength: 8 });
  fc.assert(
    fc.property(
      extremesArbitrary,
      turnTimeMsArbitrary,
      actionsArbitrary,
      (extremes, turnTimeMs, actions) => {
        const snapshot = createSnapshot(createTestGame(), START_TIME);
        const game = { ...snapshot.game, ...extremes };
        const seats = snapshot.seats.map((seat) => ({ ...seat, turnTimeMs }));
        const result = assembleFrames(createJsonFrames({ v: 1, ...snapshot, game, seats }));
        if (result?.kind !== 'complete') return fc.pre(false);

        const state = restoreSnapshot(result.snapshot, null, START_TIME);

        expectValidSavedGame(applyActions(state, actions, DAY_MS));
      },
    ),
  );
});
