import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import * as v from 'valibot';

import { datasetSchema } from '@/reference/dataset';

import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import {
  createTemporaryDirectory,
  runScript,
  startUpstreamServer,
  type RequestHandler,
} from '../support/builderProcess';
import {
  SAMPLE_COUNTS,
  SAMPLE_FILES,
  writeSourceFiles,
  type SourceFiles,
} from '../support/referenceSources';

const PREVIOUS_DATASET = 'previous dataset';

/** Runs the builder over an existing dataset file. */
async function runBuilder(args: string[]) {
  const outputDirectory = createTemporaryDirectory();
  const outputPath = path.join(outputDirectory, 'reference.dat');
  writeFileSync(outputPath, PREVIOUS_DATASET);
  const result = await runScript('scripts/reference/main.ts', [...args, '--output', outputPath]);
  const lastLine = result.stdout.trimEnd().split('\n').pop();
  const fileNames = readdirSync(outputDirectory);
  return { ...result, lastLine, fileNames, output: readFileSync(outputPath, 'utf8') };
}

function createFailure(message: RegExp) {
  const stderr = expect.stringMatching(message);
  return { exitCode: 1, stderr, output: PREVIOUS_DATASET, fileNames: ['reference.dat'] };
}

function parseDataset(text: string) {
  return v.parse(datasetSchema, JSON.parse(text));
}

describe('local files', () => {
  const buildFromFiles = (overrides?: Partial<SourceFiles>, ...args: string[]) =>
    runBuilder([...writeSourceFiles(createTemporaryDirectory(), overrides), ...args]);

  test('the last line gives the counts', async () => {
    expect(await buildFromFiles()).toMatchObject({ exitCode: 0, lastLine: SAMPLE_COUNTS });
  });

  test('--cards-date sets the date of the card data', async () => {
    const { output } = await buildFromFiles({}, '--cards-date', '2026-12-28');

    expect(parseDataset(output).cardsDate).toBe('2026-12-28');
  });

  test.each<[string, Partial<SourceFiles>, RegExp]>([
    ['empty cards', { cards: Buffer.alloc(0) }, /cards from .*cards.jsonl.gz: the file is empty/],
    ['truncated gzip', { rulings: SAMPLE_FILES.rulings.subarray(0, 99) }, /rulings .*truncated/],
    ['uncompressed cards', { cards: Buffer.from('{}') }, /cards .*not gzip/],
    ['a truncated JSON line', { cards: gzipSync('{"name":"Go') }, /cards .*line 1/],
    ['truncated rules', { rules: Buffer.from(SAMPLE_RULES.slice(0, 2000)) }, /rules .*truncated/],
    ['UTF-16 rules', { rules: Buffer.from(`\ufeff${SAMPLE_RULES}`, 'utf16le') }, /rules .*utf-8/],
    ['Windows-1252 rules', { rules: Buffer.from('can\x92t', 'latin1') }, /rules .*utf-8/],
  ])('%s fails with the source and cause, and keeps the dataset', async (_, files, message) => {
    expect(await buildFromFiles(files)).toMatchObject(createFailure(message));
  });

  test('an unknown option is an error', async () => {
    expect(await buildFromFiles({}, '--card', 'x')).toMatchObject(createFailure(/'--card'/));
  });
});

describe('downloads', () => {
  test('the three sources are found and built, with progress', async () => {
    const { args } = await startUpstreamServer();

    expect(await runBuilder(args)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(
        /Downloading cards[^]*Downloading rulings[^]*Downloading rules/,
      ),
      lastLine: SAMPLE_COUNTS,
    });
  });

  test('the date of the card data comes from the bulk data list', async () => {
    const { args } = await startUpstreamServer();

    expect(parseDataset((await runBuilder(args)).output).cardsDate).toBe('2026-07-31');
  });

  test('a request has the headers that Scryfall requires', async () => {
    const { args, requests } = await startUpstreamServer();

    await runBuilder(args);

    expect(requests[0]?.headers).toMatchObject({
      'user-agent': expect.stringMatching(/^Tallyheart\/\d/),
      accept: expect.stringContaining('application/json'),
    });
  });

  test('a rules link that is already encoded is not encoded again', async () => {
    const { args } = await startUpstreamServer({
      '/rules': (response) => response.end('<a href="/MagicCompRules%201.txt">'),
    });

    expect((await runBuilder(args)).lastLine).toBe(SAMPLE_COUNTS);
  });

  test.each<[string, string, RequestHandler, RegExp]>([
    [
      'an HTTP error',
      '/rulings.jsonl.gz',
      (response) => response.writeHead(503).end(),
      /rulings from http.*: HTTP 503/,
    ],
    [
      'a rate limit',
      '/bulk-data',
      (response) => response.writeHead(429).end(),
      /bulk data list .*429.*wait 30 seconds/,
    ],
    [
      'a dropped connection',
      '/oracle_cards.jsonl.gz',
      (response) => response.write('x', () => response.destroy()),
      /cards from http.*: terminated/,
    ],
    [
      'a list without the cards',
      '/bulk-data',
      (response) => response.end('{"data":[]}'),
      /bulk data list .*"oracle_cards"/,
    ],
    [
      'a page without the rules link',
      '/rules',
      (response) => response.end('<html>'),
      /rules page .*no link/,
    ],
  ])('%s fails with the source and cause, and keeps the dataset', async (_, url, handler, text) => {
    const { args } = await startUpstreamServer({ [url]: handler });

    expect(await runBuilder(args)).toMatchObject(createFailure(text));
  });

  test.each<[string, RequestHandler]>([
    ['never starts', () => undefined],
    ['stalls', (response) => response.write('{')],
  ])('a response that %s times out', async (_, handler) => {
    const { args } = await startUpstreamServer({ '/bulk-data': handler });

    const result = await runBuilder([...args, '--timeout', '0.5']);

    expect(result).toMatchObject(createFailure(/bulk data list .*timeout/));
  });
});
