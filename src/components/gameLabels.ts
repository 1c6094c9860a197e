import type { HistoryCause } from '@/game/history';
import type { DayNight, DesignationKind } from '@/game/schema';
import type { Tint } from '@/theme/colors';

import type { IconName } from './common/Icon';

interface IconLabel {
  label: string;
  icon: IconName;
}

export const CAUSE_LABELS: Record<HistoryCause, IconLabel & { tint: Tint }> = {
  manual: { label: 'Other', icon: 'gesture-tap', tint: 'neutral' },
  combat: { label: 'Combat', icon: 'sword', tint: 'red' },
  commander: { label: 'Commander', icon: 'sword-cross', tint: 'amber' },
  boardWipe: { label: 'Board wipe', icon: 'broom', tint: 'violet' },
  eachOpponent: { label: 'Each opponent', icon: 'account-group', tint: 'blue' },
  poison: { label: 'Poison', icon: 'water', tint: 'green' },
};

export const DESIGNATION_LABELS: Record<DesignationKind, IconLabel> = {
  monarch: { label: 'Monarch', icon: 'crown' },
  initiative: { label: 'Initiative', icon: 'castle' },
  ring: { label: 'The Ring', icon: 'ring' },
};

export const DAY_NIGHT_LABELS: Record<DayNight, IconLabel> = {
  none: { label: 'Day/night', icon: 'theme-light-dark' },
  day: { label: 'Day', icon: 'white-balance-sunny' },
  night: { label: 'Night', icon: 'weather-night' },
};

export const CANNOT_LOSE_LABEL: IconLabel = { label: 'Can’t lose the game', icon: 'shield-check' };
