import { parseFrame, type Frame } from './frames';
import { decodePayload, type DecodeResult } from './payload';

/** Several senders can be in view at once. Above this count the oldest transfer is dropped. */
export const MAX_TRANSFER_COUNT = 8;

/** `receivedFrames` has one flag per frame index. */
export type ScanResult =
  | DecodeResult
  | { kind: 'partial'; receivedFrames: boolean[] }
  | { kind: 'rejected'; reason: 'invalidFrame' };

export type RejectionReason = Extract<ScanResult, { kind: 'rejected' }>['reason'];

interface Transfer {
  transferId: string;
  /** By frame index; null until that frame is scanned. */
  chunks: (string | null)[];
  result: ScanResult | null;
}

function evaluateChunks(chunks: Transfer['chunks']): ScanResult {
  const receivedFrames = chunks.map((chunk) => chunk !== null);
  if (receivedFrames.includes(false)) return { kind: 'partial', receivedFrames };
  return decodePayload(chunks.join(''));
}

/** Collects scanned frames per transfer, in any order and with any repetition. */
export class FrameAssembler {
  /** Oldest first. */
  private transfers: Transfer[] = [];

  /**
   * Returns the state of the transfer that `text` belongs to. Never throws.
   * A repeated frame returns the previous result object, so it causes no decoding and no render.
   */
  addFrame(text: string): ScanResult {
    const frame = parseFrame(text);
    if (!frame) return { kind: 'rejected', reason: 'invalidFrame' };

    const transfer = this.findTransfer(frame) ?? this.addTransfer(frame);
    if (!transfer.result || transfer.chunks[frame.frameIndex] !== frame.chunk) {
      transfer.chunks[frame.frameIndex] = frame.chunk;
      transfer.result = evaluateChunks(transfer.chunks);
    }
    return transfer.result;
  }

  private findTransfer({ transferId, frameCount }: Frame): Transfer | undefined {
    return this.transfers.find(
      (transfer) => transfer.transferId === transferId && transfer.chunks.length === frameCount,
    );
  }

  private addTransfer({ transferId, frameCount }: Frame): Transfer {
    const chunks = Array.from({ length: frameCount }, () => null);
    const transfer: Transfer = { transferId, chunks, result: null };
    this.transfers = [...this.transfers, transfer].slice(-MAX_TRANSFER_COUNT);
    return transfer;
  }
}
