import { StyleSheet, View } from 'react-native';

import type { HistoryRow } from '@/game/history';
import { getSeat } from '@/game/seats';
import { useGame } from '@/hooks/useStores';
import { tints } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { formatDelta, formatInteger, formatTimeOfDay } from '../formatting';
import { CAUSE_LABELS } from '../gameLabels';

function CauseTag({ row: { cause, sourceSeatIndex } }: { row: HistoryRow }) {
  const sourceName = useGame((state) =>
    sourceSeatIndex === undefined ? null : getSeat(state, sourceSeatIndex).name,
  );
  const { label, icon, tint } = CAUSE_LABELS[cause];
  const { background: backgroundColor, foreground: color } = tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} size="xs" style={{ color }} />
      <AppText
        variant="label"
        scaling="compact"
        numberOfLines={1}
        style={[styles.tagText, { color }]}
      >
        {sourceName ? `${label} · ${sourceName}` : label}
      </AppText>
    </View>
  );
}

interface HistoryEntryProps {
  row: HistoryRow;
  /** Omits the time and uses smaller numbers. */
  isCompact?: boolean;
  testID: string;
}

export function HistoryEntry({ row, isCompact, testID }: HistoryEntryProps) {
  const isPoison = row.cause === 'poison';
  const isHarmful = isPoison ? row.delta > 0 : row.delta < 0;
  const variant = isCompact ? 'heading' : 'title';
  return (
    <View
      testID={testID}
      accessible
      style={[styles.entry, isCompact ? styles.compact : styles.regular]}
    >
      <AppText
        variant={variant}
        weight="bold"
        color={isHarmful ? 'loss' : 'gain'}
        scaling="control"
        style={styles.delta}
      >
        {formatDelta(row.delta)}
      </AppText>
      <View style={styles.details}>
        <CauseTag row={row} />
        {!isCompact && (
          <AppText variant="label" weight="regular" color="secondaryText" scaling="control">
            {formatTimeOfDay(row.createdAt)}
          </AppText>
        )}
      </View>
      <View style={styles.result}>
        {isPoison && <Icon name={CAUSE_LABELS.poison.icon} size="sm" color="secondaryText" />}
        <AppText
          variant={variant}
          weight="bold"
          color={isPoison ? 'secondaryText' : 'text'}
          scaling="control"
        >
          {formatInteger(row.result)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  regular: { paddingVertical: spacing.md },
  compact: { paddingVertical: spacing.xs },
  delta: { minWidth: 54 },
  details: { flex: 1, alignItems: 'flex-start', gap: 2 },
  result: { flexDirection: 'row', alignItems: 'center' },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  tagText: { flexShrink: 1 },
});
