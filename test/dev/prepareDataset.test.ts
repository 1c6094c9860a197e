import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  runScript,
  startUpstreamServer,
} from '../support/builderProcess';

function createOutputPath(): string {
  return path.join(createTemporaryDirectory(), 'generated', 'reference.dat');
}

function prepareDataset(args: string[], outputPath: string, offlineFlag = '') {
  const scriptArgs = [...args, '--output', outputPath];
  return runScript('dev/reference/prepareDataset.ts', scriptArgs, { EXPO_OFFLINE: offlineFlag });
}

test('a missing dataset is built', async () => {
  const { args } = await startUpstreamServer();
  const outputPath = createOutputPath();

  await prepareDataset(args, outputPath);

  expect(existsSync(outputPath)).toBe(true);
});

test('an existing dataset causes no request', async () => {
  const { args, requests } = await startUpstreamServer();
  const outputPath = path.join(createTemporaryDirectory(), 'reference.dat');
  writeFileSync(outputPath, '{}');

  const { exitCode } = await prepareDataset(args, outputPath);

  expect([exitCode, requests.length]).toEqual([0, 0]);
});

test('EXPO_OFFLINE=1 causes no request', async () => {
  const { args, requests } = await startUpstreamServer();

  const { exitCode } = await prepareDataset(args, createOutputPath(), '1');

  expect([exitCode, requests.length]).toEqual([0, 0]);
});

test('a failed build is reported in one line and does not stop the start', async () => {
  const { args } = await startUpstreamServer({
    '/bulk-data': (response) => response.writeHead(500).end(),
  });

  expect(await prepareDataset(args, createOutputPath())).toMatchObject({
    exitCode: 0,
    stderr: expect.stringMatching(/^Reference will show sample data\. .*HTTP 500\n$/),
  });
});
