import * as v from 'valibot';

export const DATASET_VERSION = 1;

/** Checks a column in one loop. `v.array` allocates per item, which is too slow for this size. */
function isColumnOf(itemType: 'string' | 'number', input: unknown): boolean {
  if (!Array.isArray(input)) return false;
  for (let index = 0, { length } = input; index < length; index += 1) {
    if (typeof input[index] !== itemType) return false;
  }
  return true;
}

const strings = v.custom<string[]>((input) => isColumnOf('string', input));
const numbers = v.custom<number[]>((input) => isColumnOf('number', input));

/** A table is stored as one array per column. Row `i` is item `i` of every column. */
function createTableSchema<Columns extends Record<string, v.GenericSchema<unknown[]>>>(
  columns: Columns,
) {
  const hasEqualLengths = (table: object) =>
    new Set(Object.values(table).map((column: unknown[]) => column.length)).size === 1;
  return v.pipe(
    v.object(columns),
    v.check((table) => hasEqualLengths(table), 'The columns of a table differ in length.'),
  );
}

const wordIndexSchema = v.object({
  /** Sorted by `text`. `postingEnd` ends the word's run in `postings`. */
  words: createTableSchema({ text: strings, postingEnd: numbers }),
  /** Indexes of the documents that contain each word. */
  postings: numbers,
});

const nameIndexSchema = v.object({
  /** Normalized names, sorted by `text`. An item has one key for each of its names. */
  keys: createTableSchema({ text: strings, itemIndex: numbers }),
  /** Its documents are the rows of `keys`. */
  wordIndex: wordIndexSchema,
});

const dateSchema = v.pipe(v.string(), v.isoDate());

export const datasetSchema = v.object({
  version: v.literal(DATASET_VERSION),
  /** Shown beside the Reference title. */
  label: v.optional(v.string()),
  cardsDate: dateSchema,
  rulesDate: dateSchema,

  /** `faceEnd` and `rulingEnd` end the card's runs in `faces` and `rulings`. */
  cards: createTableSchema({ oracleId: strings, faceEnd: numbers, rulingEnd: numbers }),
  faces: createTableSchema({
    name: strings,
    manaCost: strings,
    typeLine: strings,
    text: strings,
    colors: strings,
    power: strings,
    toughness: strings,
    loyalty: strings,
    defense: strings,
  }),
  rulings: createTableSchema({ dateIndex: numbers, textIndex: numbers }),
  rulingDates: strings,
  rulingTexts: strings,
  /** `faces.typeLine`, `faces.text` and `rulingTexts` hold codes of these words. */
  dictionary: strings,

  /** Chapters, sections, rules and subrules in document order. */
  rules: createTableSchema({ number: strings, text: strings }),
  /** `ruleNumber` is empty for a glossary entry that cites no rule. */
  keywords: createTableSchema({
    term: strings,
    kind: strings,
    definition: strings,
    ruleNumber: strings,
  }),
  /** The lowercase phrases that link from card text, sorted by `phrase`. */
  keywordLinks: createTableSchema({ phrase: strings, ruleNumber: strings }),

  cardIndex: nameIndexSchema,
  keywordIndex: nameIndexSchema,
  ruleTitleIndex: nameIndexSchema,
  /** Its documents are the rows of `rules`. */
  ruleTextIndex: wordIndexSchema,
});

export type Dataset = v.InferOutput<typeof datasetSchema>;
export type NameIndex = v.InferOutput<typeof nameIndexSchema>;
export type WordIndex = v.InferOutput<typeof wordIndexSchema>;

/** The half-open interval of indexes [start, end). */
export interface Range {
  start: number;
  end: number;
}

/** Returns the run that a column of cumulative `ends` assigns to the rows in `rows`. */
export function getRun(ends: number[], rows: Range): Range {
  return { start: ends[rows.start - 1] ?? 0, end: ends[rows.end - 1] ?? 0 };
}
