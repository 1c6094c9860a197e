/** Runs before the dev server. It takes the builder's options and never fails the start. */
import { existsSync } from 'node:fs';

import { buildDataset, formatError } from '../../scripts/reference/buildDataset';
import { parseOptions } from '../../scripts/reference/options';

async function prepareDataset() {
  const options = parseOptions(process.argv.slice(2));
  const isOffline = ['1', 'true'].includes(process.env.EXPO_OFFLINE ?? '');
  if (!isOffline && !existsSync(options.output)) await buildDataset(options, console.log);
}

prepareDataset().catch((error) =>
  console.warn(`Reference will show sample data. ${formatError(error)}`),
);
