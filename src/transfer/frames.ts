import { createRandomId } from '@/game/randomId';

/** With a header of up to 16 characters, a frame fits the 858 bytes of QR version 20, level L. */
export const MAX_CHUNK_LENGTH = 840;
export const MAX_FRAME_COUNT = 16;

const TRANSFER_ID_LENGTH = 6;

/** `TH:<transfer ID>:<frame number from 1>:<frame count>:<base64 chunk>` */
const FRAME_PATTERN = new RegExp(
  `^TH:([a-z0-9]{${TRANSFER_ID_LENGTH}}):([1-9]\\d?):([1-9]\\d?):([A-Za-z0-9+/=]{1,${MAX_CHUNK_LENGTH}})$`,
);

export interface Frame {
  transferId: string;
  /** Zero-based. */
  frameIndex: number;
  frameCount: number;
  chunk: string;
}

/** `randomValue` is uniform in [0, 1). */
export function createTransferId(randomValue: number): string {
  return createRandomId(randomValue, TRANSFER_ID_LENGTH);
}

/** Returns the text of each QR code. Chunks have equal lengths, which minimizes code density. */
export function splitIntoFrames(payload: string, transferId: string): string[] {
  const frameCount = Math.ceil(payload.length / MAX_CHUNK_LENGTH);
  const chunkLength = Math.ceil(payload.length / frameCount);
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const chunk = payload.slice(frameIndex * chunkLength, (frameIndex + 1) * chunkLength);
    return `TH:${transferId}:${frameIndex + 1}:${frameCount}:${chunk}`;
  });
}

/** Returns null if `text`, without surrounding white space, is not a frame within the limits. */
export function parseFrame(text: string): Frame | null {
  const [, transferId, numberText, countText, chunk] = FRAME_PATTERN.exec(text.trim()) ?? [];
  if (!transferId || !chunk) return null;
  const frameIndex = Number(numberText) - 1;
  const frameCount = Number(countText);
  if (frameIndex >= frameCount || frameCount > MAX_FRAME_COUNT) return null;
  return { transferId, frameIndex, frameCount, chunk };
}
