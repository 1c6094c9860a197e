import { FrameAssembler, MAX_TRANSFER_COUNT } from '@/transfer/FrameAssembler';

import { ALPHABETS, createLargestGame } from '../support/largestGame';
import { assembleFrames, createFrames } from '../support/transfers';

const state = createLargestGame(ALPHABETS.ascii);
const frames = createFrames(state);
const otherFrames = createFrames(createLargestGame(ALPHABETS.ascii), 'other0');
const [firstFrame = '', ...laterFrames] = frames;
const damagedFrame = firstFrame.slice(0, -8) + 'AAAAAAAA';
const completeResult = { kind: 'complete', snapshot: { counters: state.counters } };

test('progress marks the scanned frames', () => {
  expect(assembleFrames(['TH:abc123:3:3:QUJD', 'TH:abc123:1:3:QUJD'])).toEqual({
    kind: 'partial',
    receivedFrames: [true, false, true],
  });
});

test('a repeated frame returns the same result object', () => {
  const assembler = new FrameAssembler();

  expect(assembler.addFrame(firstFrame)).toBe(assembler.addFrame(firstFrame));
});

test('frames of another transfer do not complete a game', () => {
  expect(assembleFrames([firstFrame, ...otherFrames.slice(1)])?.kind).toBe('partial');
});

test('frames with the same ID and another count do not complete a game', () => {
  expect(assembleFrames(['TH:abc123:1:2:QUJD', 'TH:abc123:2:3:QUJD'])).toEqual({
    kind: 'partial',
    receivedFrames: [false, true, false],
  });
});

test('a transfer completes although another one is interleaved', () => {
  const scannedFrames = frames.flatMap((frame, index) => [otherFrames[index] ?? '', frame]);

  expect(assembleFrames(scannedFrames)).toMatchObject(completeResult);
});

test('an unrelated code does not discard progress', () => {
  expect(assembleFrames([...laterFrames, 'hello', firstFrame])).toMatchObject(completeResult);
});

test('a damaged frame makes its transfer invalid', () => {
  expect(assembleFrames([...laterFrames, damagedFrame])).toEqual({
    kind: 'rejected',
    reason: 'invalidPayload',
  });
});

test('a correct scan replaces a damaged frame', () => {
  expect(assembleFrames([...laterFrames, damagedFrame, firstFrame])).toMatchObject(completeResult);
});

test('the oldest transfer is dropped above the limit', () => {
  const newerFrames = Array.from(
    { length: MAX_TRANSFER_COUNT },
    (_, index) => `TH:newer${index}:1:2:QUJD`,
  );

  expect(assembleFrames([...laterFrames, ...newerFrames, firstFrame])?.kind).toBe('partial');
});
