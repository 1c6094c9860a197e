import { getCard } from '@/reference/cards';
import type { Dataset } from '@/reference/dataset';
import { searchReference } from '@/reference/search';

import { createSampleDataset, toJsonLines } from '../../dev/reference/sampleDataset';
import { SAMPLE_RULES } from '../../dev/reference/sampleRules';
import { createDataset } from '../../scripts/reference/createDataset';
import { parseRules } from '../../scripts/reference/parseRules';
import { parseCards, type SourceRuling } from '../../scripts/reference/parseScryfall';

export const sampleDataset = createSampleDataset();

interface TestSources {
  /** Each name is also the card's oracle ID. */
  cardNames?: string[];
  rulings?: SourceRuling[];
  rulesText?: string;
}

export function createTestDataset(sources: TestSources): Dataset {
  const { cardNames = ['Goose'], rulings = [], rulesText = SAMPLE_RULES } = sources;
  const cards = cardNames.map((name) => ({
    oracle_id: name,
    name,
    layout: 'normal',
    card_faces: name.split(' // ').map((faceName) => ({ name: faceName })),
  }));
  const rulesDocument = parseRules(rulesText);
  return createDataset({ cards: parseCards(toJsonLines(cards)), rulings, rulesDocument });
}

export function searchCardNames(dataset: Dataset, query: string): string[] {
  return searchReference(dataset, 'cards', query).map((index) => getCard(dataset, index).name);
}

export function searchRuleNumbers(dataset: Dataset, query: string) {
  return searchReference(dataset, 'rules', query).map((index) => dataset.rules.number[index]);
}
