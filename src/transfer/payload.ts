import * as v from 'valibot';

import { getGameElapsedMs } from '@/game/clock';
import { findSnapshotViolation } from '@/game/invariants';
import { snapshotSchema, type GameSnapshot } from '@/game/schema';

import { compressText, decompressText } from './compression';

const PAYLOAD_VERSION = 1;

/**
 * The saved-game schema accepts values up to the end of the safe integer and `Date` ranges.
 * These lower limits keep a received game inside that schema through any later play.
 */
export const MAX_TURN_NUMBER = 1_000_000;
export const MAX_GAME_ELAPSED_MS = 1e13;

export type DecodeResult =
  | { kind: 'complete'; snapshot: GameSnapshot }
  | { kind: 'rejected'; reason: 'invalidPayload' | 'unsupportedVersion' };

const INVALID_RESULT: DecodeResult = { kind: 'rejected', reason: 'invalidPayload' };

const versionSchema = v.object({ v: v.number() });

function isPlayable(snapshot: GameSnapshot): boolean {
  return (
    findSnapshotViolation(snapshot) === null &&
    snapshot.game.turnNumber <= MAX_TURN_NUMBER &&
    getGameElapsedMs(snapshot, snapshot.game.updatedAt) <= MAX_GAME_ELAPSED_MS
  );
}

/** Returns null if `payload` is not compressed JSON. */
function parsePayload(payload: string): unknown {
  try {
    return JSON.parse(decompressText(payload));
  } catch {
    return null;
  }
}

export function encodePayload(snapshot: GameSnapshot): string {
  return compressText(JSON.stringify({ v: PAYLOAD_VERSION, ...snapshot }));
}

/** Never throws. The version is checked first, because another version may have another shape. */
export function decodePayload(payload: string): DecodeResult {
  const json = parsePayload(payload);
  if (!v.is(versionSchema, json)) return INVALID_RESULT;
  if (json.v !== PAYLOAD_VERSION) return { kind: 'rejected', reason: 'unsupportedVersion' };

  const { success, output } = v.safeParse(snapshotSchema, json, { abortEarly: true });
  return success && isPlayable(output) ? { kind: 'complete', snapshot: output } : INVALID_RESULT;
}
