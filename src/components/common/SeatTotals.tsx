import { StyleSheet, View } from 'react-native';

import type { SeatSummary } from '@/game/summary';
import { opacities, radius, sizes, spacing } from '@/theme/tokens';

import { formatInteger, formatSeatLabel } from '../formatting';
import { AppText } from './AppText';
import { SeatGradient } from './GradientView';

/** Characters of all totals that fit one row at the title size. */
const MAX_LARGE_CHARACTER_COUNT = 16;

/** One tile per seat, with its color and life. */
export function SeatTotals({ seats }: { seats: SeatSummary[] }) {
  const maxLength = Math.max(...seats.map((seat) => String(seat.life).length));
  const isLarge = maxLength * seats.length <= MAX_LARGE_CHARACTER_COUNT;
  return (
    <View style={styles.row}>
      {seats.map(({ name, color, life, knockedOut }) => (
        <View
          key={color}
          accessible
          aria-label={formatSeatLabel({ name, color, life, knockedOut })}
          style={styles.tile}
        >
          <SeatGradient color={color} style={[styles.fill, knockedOut && styles.dimmed]} />
          <AppText
            variant={isLarge ? 'title' : 'body'}
            weight="bold"
            color={knockedOut ? 'secondaryText' : 'ink'}
            scaling="fixed"
            style={knockedOut && styles.struck}
          >
            {formatInteger(life)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  tile: { flex: 1, height: sizes.touchTarget + 6, alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.inner },
  dimmed: { opacity: opacities.knockedOut / 2 },
  struck: { textDecorationLine: 'line-through' },
});
