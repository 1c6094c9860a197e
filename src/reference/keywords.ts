import type { Dataset } from './dataset';

const KEYWORD_KINDS = ['ability', 'action', 'glossary'] as const;

export type KeywordKind = (typeof KEYWORD_KINDS)[number];

export interface RefKeyword {
  term: string;
  kind: KeywordKind;
  /** One sense per line. Empty for a keyword that the glossary lacks. */
  definition: string;
  /** Empty for a glossary entry that cites no rule. */
  ruleNumber: string;
}

export function getKeyword({ keywords }: Dataset, keywordIndex: number): RefKeyword {
  return {
    term: keywords.term[keywordIndex] ?? '',
    kind: KEYWORD_KINDS.find((kind) => kind === keywords.kind[keywordIndex]) ?? 'glossary',
    definition: keywords.definition[keywordIndex] ?? '',
    ruleNumber: keywords.ruleNumber[keywordIndex] ?? '',
  };
}
