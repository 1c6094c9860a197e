import type { Segment } from '../common/SegmentedControl';

export type ManagerTab = 'damage' | 'counters' | 'table' | 'more';

export type OpenManager = (seatIndex: number, tab: ManagerTab) => void;

export const MANAGER_TABS: Segment<ManagerTab>[] = [
  { value: 'damage', label: 'Damage', testID: 'manager-tab-damage' },
  { value: 'counters', label: 'Counters', testID: 'manager-tab-counters' },
  { value: 'table', label: 'Table', testID: 'manager-tab-table' },
  { value: 'more', label: 'More', testID: 'manager-tab-more' },
];
