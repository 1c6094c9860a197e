import { deflateSync, inflateSync } from 'node:zlib';

import { compressText, decompressText, MAX_INFLATED_BYTE_COUNT } from '@/transfer/compression';

test('the output is base64 of a standard zlib stream of UTF-8', () => {
  const bytes = Buffer.from(compressText('Zoë 山田 🐉'), 'base64');

  expect(inflateSync(bytes).toString('utf8')).toBe('Zoë 山田 🐉');
});

test('text of exactly 64 KB is restored', () => {
  const text = 'a'.repeat(MAX_INFLATED_BYTE_COUNT);

  expect(decompressText(compressText(text))).toBe(text);
});

test.each([MAX_INFLATED_BYTE_COUNT + 1, 8_000_000])(
  'inflation of %i bytes stops at 64 KB',
  (byteCount) => {
    const base64 = deflateSync(Buffer.alloc(byteCount, 'a')).toString('base64');

    expect(() => decompressText(base64)).toThrow('after 65536 bytes');
  },
);

test('a truncated stream throws', () => {
  expect(() => decompressText(compressText('a game').slice(0, -4))).toThrow('Inflation stopped');
});

test('invalid UTF-8 throws', () => {
  const base64 = deflateSync(Buffer.from([0x22, 0xff, 0x22])).toString('base64');

  expect(() => decompressText(base64)).toThrow(/utf-8|decod/i);
});
