import { getCardName } from '@/reference/cards';
import { DATASET_VERSION, type Dataset } from '@/reference/dataset';
import { hasTitle, isHeading } from '@/reference/rules';

import { createDictionary } from './createDictionary';
import {
  compareStrings,
  createNameIndex,
  createWordIndex,
  getRunEnds,
  groupItems,
} from './createIndexes';
import { createKeywordLinks, createKeywords } from './createKeywords';
import type { RulesDocument } from './parseRules';
import type { SourceCard, SourceRuling } from './parseScryfall';

export interface DatasetSources {
  cards: SourceCard[];
  rulings: SourceRuling[];
  rulesDocument: RulesDocument;
  /** YYYY-MM-DD. The default is the date of the newest ruling. */
  cardsDate?: string;
}

function getColumn<Row, Key extends keyof Row>(rows: Row[], key: Key): Row[Key][] {
  return rows.map((row) => row[key]);
}

/** Returns the distinct `values` and, for each of `values`, its index among them. */
function deduplicateValues(values: string[]) {
  const distinctValues = [...new Set(values)];
  const indexByValue = new Map(distinctValues.map((value, index) => [value, index]));
  return { distinctValues, indexes: values.map((value) => indexByValue.get(value) ?? 0) };
}

/** Returns the rulings of each card, oldest first, without repeats. Orphans are dropped. */
function getRulingsByCard({ cards, rulings }: DatasetSources): SourceRuling[][] {
  const rulingsById = groupItems(rulings, (ruling) => ruling.oracleId);
  return cards.map(({ oracleId }) => {
    const cardRulings = rulingsById.get(oracleId) ?? [];
    return [
      ...new Map(cardRulings.map((item) => [item.publishedAt + item.comment, item])).values(),
    ].sort((left, right) => compareStrings(left.publishedAt, right.publishedAt));
  });
}

export function createDataset(sources: DatasetSources): Dataset {
  const { cards, rulesDocument } = sources;
  const { rules } = rulesDocument;
  const facesByCard = getColumn(cards, 'faces');
  const faces = facesByCard.flat();
  const rulingsByCard = getRulingsByCard(sources);
  const dates = deduplicateValues(getColumn(rulingsByCard.flat(), 'publishedAt'));
  const texts = deduplicateValues(getColumn(rulingsByCard.flat(), 'comment'));
  const { dictionary, encodeText } = createDictionary([
    ...faces.flatMap((face) => [face.typeLine, face.text]),
    ...texts.distinctValues,
  ]);
  const newestRulingDate = getColumn(sources.rulings, 'publishedAt').sort().at(-1);
  const keywords = createKeywords(rulesDocument);
  const keywordLinks = createKeywordLinks(keywords);

  return {
    version: DATASET_VERSION,
    cardsDate: sources.cardsDate ?? newestRulingDate ?? rulesDocument.effectiveDate,
    rulesDate: rulesDocument.effectiveDate,
    cards: {
      oracleId: getColumn(cards, 'oracleId'),
      faceEnd: getRunEnds(facesByCard),
      rulingEnd: getRunEnds(rulingsByCard),
    },
    faces: {
      name: getColumn(faces, 'name'),
      manaCost: getColumn(faces, 'manaCost'),
      typeLine: getColumn(faces, 'typeLine').map(encodeText),
      text: getColumn(faces, 'text').map(encodeText),
      colors: getColumn(faces, 'colors'),
      power: getColumn(faces, 'power'),
      toughness: getColumn(faces, 'toughness'),
      loyalty: getColumn(faces, 'loyalty'),
      defense: getColumn(faces, 'defense'),
    },
    rulings: { dateIndex: dates.indexes, textIndex: texts.indexes },
    rulingDates: dates.distinctValues,
    rulingTexts: texts.distinctValues.map(encodeText),
    dictionary,
    rules: { number: getColumn(rules, 'number'), text: getColumn(rules, 'text') },
    keywords: {
      term: getColumn(keywords, 'term'),
      kind: getColumn(keywords, 'kind'),
      definition: getColumn(keywords, 'definition'),
      ruleNumber: getColumn(keywords, 'ruleNumber'),
    },
    keywordLinks: {
      phrase: getColumn(keywordLinks, 'phrase'),
      ruleNumber: getColumn(keywordLinks, 'ruleNumber'),
    },
    cardIndex: createNameIndex(
      facesByCard.map((cardFaces) => [getCardName(cardFaces), ...getColumn(cardFaces, 'name')]),
    ),
    keywordIndex: createNameIndex(keywords.map(({ term }) => [term])),
    ruleTitleIndex: createNameIndex(rules.map((rule) => (hasTitle(rule) ? [rule.text] : []))),
    ruleTextIndex: createWordIndex(getColumn(rules, 'text')),
  };
}

/** Returns ASCII-only JSON. Hermes stores a string with any other character at twice the size. */
export function serializeDataset(dataset: Dataset): string {
  const escapeCharacter = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(dataset).replace(/[\u0080-\uffff]/g, escapeCharacter);
}

export function formatCounts({ cards, rulings, rules, keywords }: Dataset): string {
  return [
    `${cards.oracleId.length} cards`,
    `${rulings.textIndex.length} rulings`,
    `${rules.number.filter((number) => !isHeading(number)).length} rules`,
    `${keywords.term.length} keywords`,
  ].join(', ');
}
