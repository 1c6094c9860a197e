import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { createDataset, formatCounts, serializeDataset } from './createDataset';
import { formatSize } from './download';
import type { BuildOptions } from './options';
import { readSources } from './readSources';

/** Writes the dataset and reports its counts last. A failure leaves `options.output` unchanged. */
export async function buildDataset(
  options: BuildOptions,
  reportProgress: (message: string) => void,
): Promise<void> {
  const dataset = createDataset(await readSources(options, reportProgress));
  const text = serializeDataset(dataset);
  await mkdir(path.dirname(options.output), { recursive: true });
  await writeFileAtomic(options.output, text);
  reportProgress(`Wrote ${options.output} (${formatSize(text.length)})`);
  reportProgress(formatCounts(dataset));
}

/** Returns the messages of `error` and its causes on one line. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message.replace(/\s+/g, ' ');
  return error.cause === undefined ? message : `${message}: ${formatError(error.cause)}`;
}
