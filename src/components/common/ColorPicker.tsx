import { StyleSheet, View } from 'react-native';

import { SEAT_COLORS, type SeatColor } from '@/game/seatColors';
import { seatPalette } from '@/theme/colors';
import { sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { SeatDot } from './SeatDot';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  value: SeatColor;
  onChange(color: SeatColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View role="radiogroup" style={styles.grid}>
      {SEAT_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={seatPalette[color].name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.swatch}
        >
          <SeatDot color={color} size="xl">
            {color === value && <Icon name="check-bold" color="ink" />}
          </SeatDot>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: '25%',
    height: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
