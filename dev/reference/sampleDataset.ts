import type { Dataset } from '@/reference/dataset';

import { createDataset } from '../../scripts/reference/createDataset';
import { parseRules } from '../../scripts/reference/parseRules';
import { parseCards, parseRulings } from '../../scripts/reference/parseScryfall';
import { SAMPLE_CARDS } from './sampleCards';
import { SAMPLE_RULES } from './sampleRules';
import { SAMPLE_RULINGS } from './sampleRulings';

export function toJsonLines(records: object[]): string {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

/** Builds the invented sources with the real builder's code. */
export function createSampleDataset(): Dataset {
  const dataset = createDataset({
    cards: parseCards(toJsonLines(SAMPLE_CARDS)),
    rulings: parseRulings(toJsonLines(SAMPLE_RULINGS)),
    rulesDocument: parseRules(SAMPLE_RULES),
  });
  return { ...dataset, label: 'Sample data' };
}
