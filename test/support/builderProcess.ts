import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { SAMPLE_FILES } from './referenceSources';

export type RequestHandler = (response: ServerResponse) => void;

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach((runCleanup) => runCleanup()));

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallyheart-test-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Serves the sample sources on the loopback interface as Scryfall and Wizards lay them out. */
export async function startUpstreamServer(overrides: Record<string, RequestHandler> = {}) {
  const requests: IncomingMessage[] = [];
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP port.');
  const origin = `http://127.0.0.1:${address.port}`;

  const data = ['unique_artwork', 'oracle_cards', 'rulings'].map((type) => ({
    type,
    updated_at: '2026-07-31T21:03:00.228+00:00',
    jsonl_download_uri: `${origin}/${type}.jsonl.gz`,
  }));
  const bodies: Record<string, string | Uint8Array> = {
    '/bulk-data': JSON.stringify({ data }),
    '/oracle_cards.jsonl.gz': SAMPLE_FILES.cards,
    '/rulings.jsonl.gz': SAMPLE_FILES.rulings,
    '/rules': `<a href="/MagicCompRules 1.pdf">PDF</a> <a href="${origin}/MagicCompRules 1.txt">TXT</a>`,
    '/MagicCompRules%201.txt': SAMPLE_FILES.rules,
  };
  server.on('request', (request, response) => {
    requests.push(request);
    const url = request.url ?? '';
    if (overrides[url]) overrides[url](response);
    else response.writeHead(bodies[url] ? 200 : 404).end(bodies[url]);
  });
  cleanups.push(() => server.close().closeAllConnections());

  const args = ['--bulk-data-url', `${origin}/bulk-data`, '--rules-page-url', `${origin}/rules`];
  return { args, requests };
}

/** Runs a TypeScript file of the project in its own process. A bundle starts faster than tsx. */
export function runScript(scriptPath: string, args: string[], env: Record<string, string> = {}) {
  const outfile = path.join(createTemporaryDirectory(), 'script.js');
  const entryPoints = [path.resolve(__dirname, '../..', scriptPath)];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node' });

  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [outfile, ...args],
      { env: { ...process.env, ...env } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
