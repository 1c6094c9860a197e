import { StyleSheet, View } from 'react-native';

import { findLethalSource } from '@/game/knockout';
import type { KnockoutReason } from '@/game/schema';
import { getSeat } from '@/game/seats';
import { useGame } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const REASON_LABELS: Record<KnockoutReason, string> = {
  life: 'Out of life',
  poison: 'Poisoned',
  commander: 'Commander damage',
  manual: 'Conceded',
};

interface KnockoutLabelProps {
  seatIndex: number;
  reason: KnockoutReason;
  /** `narrow` and `inline` omit the icon and shorten the text; `inline` uses one line. */
  variant: 'wide' | 'narrow' | 'inline';
}

export function KnockoutLabel({ seatIndex, reason, variant }: KnockoutLabelProps) {
  const sourceName = useGame((state) => findLethalSource(state, getSeat(state, seatIndex))?.name);
  const isNarrow = variant !== 'wide';
  const isCommander = reason === 'commander';
  return (
    <View style={[styles.label, variant === 'inline' && styles.inline]}>
      {!isNarrow && <Icon name={reason === 'manual' ? 'flag-variant' : 'skull'} size="sm" />}
      <View
        testID={`seat-${seatIndex}-knockout`}
        style={[styles.lines, variant === 'inline' && styles.inline]}
      >
        <AppText variant="label" scaling="fixed" numberOfLines={1} style={styles.line}>
          {isCommander && isNarrow ? 'Commander' : REASON_LABELS[reason]}
        </AppText>
        {isCommander && (
          <AppText
            variant="label"
            weight="medium"
            color="secondaryText"
            scaling="fixed"
            numberOfLines={1}
            style={[styles.line, variant === 'inline' && styles.source]}
          >
            {isNarrow ? sourceName : `from ${sourceName}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lines: { flexShrink: 1 },
  inline: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  source: { flex: 1 },
  line: { lineHeight: 14, flexShrink: 0 },
});
