import { fromByteArray, toByteArray } from 'base64-js';
import { deflate, Z_FINISH, Z_STREAM_END, zlibInflate, zlibInflateInit, ZStream } from 'pako';

export const MAX_INFLATED_BYTE_COUNT = 64 * 1024;

const COMPRESSION_LEVEL = 9;

/** Returns the base64 form of the zlib stream of `text`. */
export function compressText(text: string): string {
  return fromByteArray(deflate(text, { level: COMPRESSION_LEVEL }));
}

/** Reverts `compressText`. Throws if `base64` is damaged or exceeds `MAX_INFLATED_BYTE_COUNT`. */
export function decompressText(base64: string): string {
  // Unlike pako's `inflate`, the stream API stops when its fixed output buffer is full.
  const stream = new ZStream();
  stream.input = toByteArray(base64);
  stream.avail_in = stream.input.length;
  stream.output = new Uint8Array(MAX_INFLATED_BYTE_COUNT);
  stream.avail_out = stream.output.length;
  zlibInflateInit(stream);
  const status = zlibInflate(stream, Z_FINISH);
  if (status !== Z_STREAM_END) {
    throw new Error(`Inflation stopped with status ${status} after ${stream.total_out} bytes.`);
  }
  return new TextDecoder('utf-8', { fatal: true }).decode(
    stream.output.subarray(0, stream.total_out),
  );
}
