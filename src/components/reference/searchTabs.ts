import type { SearchCategory } from '@/reference/search';

import type { Segment } from '../common/SegmentedControl';

export const SEARCH_TABS: Segment<SearchCategory>[] = [
  { value: 'cards', label: 'Cards', testID: 'reference-tab-cards' },
  { value: 'keywords', label: 'Keywords', testID: 'reference-tab-keywords' },
  { value: 'rules', label: 'Rules', testID: 'reference-tab-rules' },
];

export const SEARCH_PLACEHOLDERS: Record<SearchCategory, string> = {
  cards: 'Card name',
  keywords: 'Keyword or game term',
  rules: 'Rule number or words',
};
