import type { Game, GameSnapshot, Seat } from '@/game/schema';
import { compressText, decompressText, MAX_INFLATED_BYTE_COUNT } from '@/transfer/compression';
import {
  decodePayload,
  encodePayload,
  MAX_GAME_ELAPSED_MS,
  MAX_TURN_NUMBER,
} from '@/transfer/payload';
import { createSnapshot } from '@/transfer/snapshot';

import { createLifeAction, playGame, START_TIME } from '../support/games';

const INVALID_RESULT = { kind: 'rejected', reason: 'invalidPayload' };

const snapshot = createSnapshot(
  playGame([createLifeAction(0, -3), { type: 'passTurn' }], { ownSeatIndex: 2 }),
  START_TIME,
);

function decodeJson(json: unknown) {
  return decodePayload(compressText(JSON.stringify(json)));
}

function overrideGame(changes: Partial<Record<keyof Game, unknown>>) {
  return { game: { ...snapshot.game, ...changes } };
}

function overrideFirstSeat(changes: Partial<Record<keyof Seat, unknown>>) {
  return {
    seats: snapshot.seats.map((seat) => (seat.index === 0 ? { ...seat, ...changes } : seat)),
  };
}

test('the payload has the specified keys, without history or own seat', () => {
  const json = JSON.parse(decompressText(encodePayload(snapshot)));

  expect(json).toEqual({
    v: 1,
    game: snapshot.game,
    seats: snapshot.seats,
    commanderDamage: [],
    counters: [],
    designations: snapshot.designations,
  });
});

test('unknown keys are dropped', () => {
  const result = decodeJson({ v: 1, ...snapshot, ownSeatIndex: 1, events: [1] });

  expect(result).toEqual({ kind: 'complete', snapshot });
});

test.each([0, 2])('version %i is unsupported, whatever its shape', (version) => {
  expect(decodeJson({ v: version })).toEqual({ kind: 'rejected', reason: 'unsupportedVersion' });
});

test.each([[null], [[]], ['text'], [{}], [{ v: 1 }], [{ ...snapshot, v: '1' }]])(
  'JSON value %# is invalid',
  (json) => {
    expect(decodeJson(json)).toEqual(INVALID_RESULT);
  },
);

test.each(['', 'QUJ', 'QUJD', compressText('{"v":1,')])('payload "%s" is invalid', (payload) => {
  expect(decodePayload(payload)).toEqual(INVALID_RESULT);
});

test('a valid game that inflates past 64 KB is refused', () => {
  const padding = ' '.repeat(MAX_INFLATED_BYTE_COUNT);

  expect(decodeJson({ v: 1, ...snapshot, padding })).toEqual(INVALID_RESULT);
});

const counter = { id: 'c0', seatId: 's0', emoji: '⚡', label: 'Energy', value: 0 };
const monarch = { kind: 'monarch', holderSeatId: 's0', ringLevel: 0 };
const [, initiative, ring] = snapshot.designations;

test.each<[string, Partial<Record<keyof GameSnapshot, unknown>>]>([
  ['life out of range', overrideFirstSeat({ life: 10_000 })],
  ['fractional poison', overrideFirstSeat({ poison: 0.5 })],
  ['an overlong name', overrideFirstSeat({ name: 'x'.repeat(21) })],
  ['an unknown color', overrideFirstSeat({ color: '#000000' })],
  ['a duplicate color', overrideFirstSeat({ color: snapshot.seats[1]?.color })],
  ['a duplicate seat ID', overrideFirstSeat({ id: 's1' })],
  ['a live seat without life', overrideFirstSeat({ life: 0 })],
  ['no seats', { seats: [] }],
  ['a layout for another seat count', overrideGame({ layout: 'threeVsThree' })],
  ['an active seat that does not exist', overrideGame({ activeSeatIndex: 4 })],
  ['a paused status without pausedAt', overrideGame({ status: 'paused' })],
  [
    'commander damage from an unknown seat',
    { commanderDamage: [{ targetSeatId: 's0', sourceSeatId: 's9', amount: 1 }] },
  ],
  ['a counter of an unknown seat', { counters: [{ ...counter, seatId: 's9' }] }],
  ['a counter out of range', { counters: [{ ...counter, value: 1000 }] }],
  ['an unknown holder', { designations: [{ ...monarch, holderSeatId: 's9' }, initiative, ring] }],
  ['two Monarchs', { designations: [monarch, { ...monarch, holderSeatId: 's1' }, ring] }],
  ['an excessive turn number', overrideGame({ turnNumber: MAX_TURN_NUMBER + 1 })],
  ['an excessive timer reading', overrideGame({ pausedTotalMs: -MAX_GAME_ELAPSED_MS - 1 })],
  ['an excessive seat time', overrideFirstSeat({ turnTimeMs: MAX_GAME_ELAPSED_MS + 1 })],
])('a game with %s is invalid', (_description, overrides) => {
  expect(decodeJson({ v: 1, ...snapshot, ...overrides })).toEqual(INVALID_RESULT);
});
