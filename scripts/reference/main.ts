/** The command line of `npm run reference:build`. docs/reference-data.md lists its options. */
import { buildDataset, formatError } from './buildDataset';
import { parseOptions } from './options';

async function runBuilder() {
  await buildDataset(parseOptions(process.argv.slice(2)), console.log);
}

runBuilder().catch((error) => {
  console.error(formatError(error));
  process.exitCode = 1;
});
