import * as v from 'valibot';

import { STARTING_LIFE_RANGE } from './limits';
import { createRangeSchema } from './schema';

const startingLifeTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits(),
  v.transform(Number),
  createRangeSchema(STARTING_LIFE_RANGE),
);

/** Returns null unless `text` is a whole number in `STARTING_LIFE_RANGE`. */
export function parseStartingLife(text: string): number | null {
  const result = v.safeParse(startingLifeTextSchema, text);
  return result.success ? result.output : null;
}
