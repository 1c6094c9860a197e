import { StyleSheet, View } from 'react-native';

import type { Game, GameSnapshot, Seat } from '@/game/schema';
import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { SeatDot } from '../common/SeatDot';
import { SectionLabel } from '../common/SectionLabel';
import { formatInteger, formatPlayerCount, formatSeatLabel } from '../formatting';

const STATUS_SUFFIXES: Record<Game['status'], string> = {
  active: '',
  paused: ' · paused',
  finished: ' · finished',
};

function SeatRow({ seat }: { seat: Seat }) {
  const { name, color, life, knockedOut } = seat;
  const textColor = knockedOut ? 'secondaryText' : 'text';
  return (
    <View testID="preview-seat" accessible aria-label={formatSeatLabel(seat)} style={styles.row}>
      <SeatDot color={color} size="md" />
      <AppText
        weight="medium"
        color={textColor}
        scaling="compact"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        variant="heading"
        weight="bold"
        color={textColor}
        scaling="compact"
        style={knockedOut && styles.struck}
      >
        {formatInteger(life)}
      </AppText>
    </View>
  );
}

export function GamePreview({ snapshot: { game, seats } }: { snapshot: GameSnapshot }) {
  return (
    <View style={[styles.preview, { backgroundColor: useColors().row }]}>
      <SectionLabel>
        {`${formatPlayerCount(seats.length)} · turn ${game.turnNumber}${STATUS_SUFFIXES[game.status]}`}
      </SectionLabel>
      {seats.map((seat) => (
        <SeatRow key={seat.id} seat={seat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
