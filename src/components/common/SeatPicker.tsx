import { StyleSheet, View } from 'react-native';

import type { Seat } from '@/game/schema';
import { useColors, useSelectionStyle } from '@/theme/colorScheme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SeatDot } from './SeatDot';
import { Touchable } from './Touchable';

interface SeatPickerProps {
  seats: Pick<Seat, 'name' | 'color'>[];
  selectedIndex: number;
  onSelect(seatIndex: number): void;
}

/** The choices for "Which seat is yours?". */
export function SeatPicker({ seats, selectedIndex, onSelect }: SeatPickerProps) {
  const colors = useColors();
  const selectionStyle = useSelectionStyle();
  return (
    <View role="radiogroup" style={styles.grid}>
      {seats.map(({ name, color }, seatIndex) => {
        const isSelected = seatIndex === selectedIndex;
        return (
          <Touchable
            key={color}
            testID={`own-seat-${seatIndex}`}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(seatIndex)}
            style={[styles.option, isSelected ? selectionStyle : { borderColor: colors.outline }]}
          >
            <SeatDot color={color} size="md">
              {isSelected && <Icon name="check-bold" size="xs" color="ink" />}
            </SeatDot>
            <AppText weight="medium" scaling="compact" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    width: '45%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.inner,
    borderWidth: 1.5,
  },
  name: { flex: 1 },
});
