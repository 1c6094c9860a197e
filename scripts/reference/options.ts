import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { DATASET_PATH } from './datasetPath';

const optionsSchema = v.object({
  cards: v.optional(v.string()),
  rulings: v.optional(v.string()),
  rules: v.optional(v.string()),
  output: v.optional(v.string(), DATASET_PATH),
  'cards-date': v.optional(v.pipe(v.string(), v.isoDate('--cards-date must be YYYY-MM-DD'))),
  'bulk-data-url': v.optional(v.string(), 'https://api.scryfall.com/bulk-data'),
  'rules-page-url': v.optional(v.string(), 'https://magic.wizards.com/en/rules'),
  timeout: v.pipe(
    v.optional(v.string(), '30'),
    v.transform(Number),
    v.check((seconds) => seconds > 0, '--timeout must be a positive number of seconds'),
  ),
});

export type BuildOptions = v.InferOutput<typeof optionsSchema>;

export function parseOptions(args: string[]): BuildOptions {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.entries).map((name) => [name, { type: 'string' as const }]),
  );
  return v.parse(optionsSchema, parseArgs({ args, options }).values);
}
