import { createTransferId, MAX_CHUNK_LENGTH, parseFrame, splitIntoFrames } from '@/transfer/frames';

import { createTestGame } from '../support/games';
import { ALPHABETS, createLargestGame } from '../support/largestGame';
import { createFrames } from '../support/transfers';

const QR_VERSION_20_LEVEL_L_BYTE_COUNT = 858;

test('a frame carries the transfer ID, its number and the frame count', () => {
  const frames = splitIntoFrames('A'.repeat(500) + 'B'.repeat(500), 'abc123');

  expect(frames).toEqual([`TH:abc123:1:2:${'A'.repeat(500)}`, `TH:abc123:2:2:${'B'.repeat(500)}`]);
});

test('the longest frame fits QR version 20 at level L', () => {
  const frames = splitIntoFrames('a'.repeat(16 * MAX_CHUNK_LENGTH), 'abc123');

  expect(frames[15]?.length).toBeLessThanOrEqual(QR_VERSION_20_LEVEL_L_BYTE_COUNT);
});

test('a new 4-player game fits one frame', () => {
  expect(createFrames(createTestGame({ id: 'zk3v9q1x' }))).toHaveLength(1);
});

test.each([
  ['ascii', 5],
  ['cyrillic', 5],
  ['kana', 5],
  ['emoji', 5],
  ['hangul', 7],
  ['han', 7],
] as const)('the largest game with random %s labels fits %i frames', (alphabet, maxFrameCount) => {
  const frames = createFrames(createLargestGame(ALPHABETS[alphabet]));

  expect(frames.length).toBeLessThanOrEqual(maxFrameCount);
});

test.each([0, 0.5, 1 - Number.EPSILON])('random value %d gives a valid transfer ID', (value) => {
  expect(createTransferId(value)).toMatch(/^[a-z0-9]{6}$/);
});

test('white space around a frame is ignored', () => {
  expect(parseFrame('  TH:abc123:2:16:QUJD\r\n')).toEqual({
    transferId: 'abc123',
    frameIndex: 1,
    frameCount: 16,
    chunk: 'QUJD',
  });
});

test.each([
  ['empty text', ''],
  ['a URL', 'https://example.com/TH:abc123:1:1:QUJD'],
  ['frame number 0', 'TH:abc123:0:2:QUJD'],
  ['a frame number above the count', 'TH:abc123:3:2:QUJD'],
  ['a count above 16', 'TH:abc123:1:17:QUJD'],
  ['an empty chunk', 'TH:abc123:1:1:'],
  ['a chunk that is not base64', 'TH:abc123:1:1:QU*D'],
  ['an oversized chunk', `TH:abc123:1:1:${'A'.repeat(MAX_CHUNK_LENGTH + 1)}`],
])('%s is not a frame', (_description, text) => {
  expect(parseFrame(text)).toBeNull();
});
