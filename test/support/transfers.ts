import type { GameState } from '@/game/schema';
import { compressText } from '@/transfer/compression';
import { FrameAssembler, type ScanResult } from '@/transfer/FrameAssembler';
import { splitIntoFrames } from '@/transfer/frames';
import { encodePayload } from '@/transfer/payload';
import { createSnapshot } from '@/transfer/snapshot';

/** Returns the frames that a sender shows for `state` at the time of its last action. */
export function createFrames(state: GameState, transferId = 'first0'): string[] {
  return splitIntoFrames(encodePayload(createSnapshot(state, state.game.updatedAt)), transferId);
}

/** Adds `frames` to a new assembler and returns the result of the last one. */
export function assembleFrames(frames: string[]): ScanResult | undefined {
  const assembler = new FrameAssembler();
  return frames.map((frame) => assembler.addFrame(frame)).pop();
}

/** Returns the frames of an arbitrary JSON value, valid or not. */
export function createJsonFrames(json: unknown, transferId = 'json00'): string[] {
  return splitIntoFrames(compressText(JSON.stringify(json)), transferId);
}
