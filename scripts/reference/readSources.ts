import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import * as v from 'valibot';

import type { DatasetSources } from './createDataset';
import { downloadBytes } from './download';
import type { BuildOptions } from './options';
import { parseRules } from './parseRules';
import { parseCards, parseJson, parseRulings } from './parseScryfall';

const bulkDataSchema = v.object({
  data: v.array(
    v.object({
      type: v.string(),
      updated_at: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d/)),
      jsonl_download_uri: v.optional(v.string()),
    }),
  ),
});

type Location = { path: string } | { url: string; date?: string };

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize();
}

function decodeGzipText(bytes: Uint8Array): string {
  let decompressedBytes: Uint8Array;
  try {
    decompressedBytes = gunzipSync(bytes);
  } catch (cause) {
    throw new Error('the file is truncated or not gzip', { cause });
  }
  return decodeText(decompressedBytes);
}

function findBulkFile(listing: string, type: string): Location {
  const entry = parseJson(bulkDataSchema, listing).data.find((item) => item.type === type);
  if (!entry?.jsonl_download_uri) throw new Error(`no "${type}" entry has a jsonl_download_uri`);
  return { url: entry.jsonl_download_uri, date: entry.updated_at.slice(0, 10) };
}

/** `URL` encodes a literal space and leaves an existing %20 unchanged. */
function findRulesFile(html: string, pageUrl: string): Location {
  const href = /href=["']([^"']*MagicCompRules[^"']*\.txt)["']/.exec(html)?.[1];
  if (!href) throw new Error('the page has no link to a MagicCompRules .txt file');
  return { url: new URL(href, pageUrl).href };
}

/** Reads each source from its local file if `options` names one, and downloads it otherwise. */
export async function readSources(
  options: BuildOptions,
  reportProgress: (message: string) => void,
): Promise<DatasetSources> {
  async function readSource<Result>(
    name: string,
    location: Location,
    parseBytes: (bytes: Uint8Array) => Result,
  ): Promise<Result> {
    const isLocal = 'path' in location;
    const description = `${name} from ${isLocal ? location.path : location.url}`;
    reportProgress(`${isLocal ? 'Reading' : 'Downloading'} ${description}`);
    try {
      const bytes = isLocal
        ? await readFile(location.path)
        : await downloadBytes(location.url, { timeoutMs: options.timeout * 1000, reportProgress });
      if (bytes.length === 0) throw new Error('the file is empty');
      return parseBytes(bytes);
    } catch (cause) {
      throw new Error(`Cannot read ${description}`, { cause });
    }
  }

  async function locateBulkFile(type: string, path?: string): Promise<Location> {
    if (path !== undefined) return { path };
    return readSource('the bulk data list', { url: options['bulk-data-url'] }, (bytes) =>
      findBulkFile(decodeText(bytes), type),
    );
  }

  async function locateRulesFile(): Promise<Location> {
    if (options.rules !== undefined) return { path: options.rules };
    const url = options['rules-page-url'];
    return readSource('the rules page', { url }, (bytes) => findRulesFile(decodeText(bytes), url));
  }

  const cardsLocation = await locateBulkFile('oracle_cards', options.cards);
  const rulingsLocation = await locateBulkFile('rulings', options.rulings);
  const rulesLocation = await locateRulesFile();
  return {
    cards: await readSource('cards', cardsLocation, (bytes) => parseCards(decodeGzipText(bytes))),
    rulings: await readSource('rulings', rulingsLocation, (bytes) =>
      parseRulings(decodeGzipText(bytes)),
    ),
    rulesDocument: await readSource('rules', rulesLocation, (bytes) =>
      parseRules(decodeText(bytes)),
    ),
    cardsDate: options['cards-date'] ?? ('url' in cardsLocation ? cardsLocation.date : undefined),
  };
}
