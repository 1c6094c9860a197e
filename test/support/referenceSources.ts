import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { SAMPLE_CARDS } from '../../dev/reference/sampleCards';
import { toJsonLines } from '../../dev/reference/sampleDataset';
import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import { SAMPLE_RULINGS } from '../../dev/reference/sampleRulings';

export const SAMPLE_COUNTS = '20 cards, 8 rulings, 43 rules, 19 keywords';

/** The invented sources, as bytes in the upstream formats. */
export const SAMPLE_FILES = {
  cards: gzipSync(toJsonLines(SAMPLE_CARDS)),
  rulings: gzipSync(toJsonLines(SAMPLE_RULINGS)),
  rules: Buffer.from(`\ufeff${SAMPLE_RULES.replace(/\n/g, '\r\n')}`),
};

export type SourceFiles = Record<keyof typeof SAMPLE_FILES, Uint8Array>;

const FILE_NAMES = { cards: 'cards.jsonl.gz', rulings: 'rulings.jsonl.gz', rules: 'rules.txt' };

/** Writes the three sources to `directory` and returns the builder arguments that read them. */
export function writeSourceFiles(directory: string, overrides: Partial<SourceFiles> = {}) {
  mkdirSync(directory, { recursive: true });
  return (['cards', 'rulings', 'rules'] as const).flatMap((source) => {
    const filePath = path.join(directory, FILE_NAMES[source]);
    writeFileSync(filePath, overrides[source] ?? SAMPLE_FILES[source]);
    return [`--${source}`, filePath];
  });
}
