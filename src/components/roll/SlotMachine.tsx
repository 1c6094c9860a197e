import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Seat } from '@/game/schema';
import { useSafeRectangle } from '@/hooks/useSafeRectangle';
import { useServices } from '@/hooks/useServices';
import { fixedColors, schemeColors } from '@/theme/colors';
import { radius, shadows, spacing } from '@/theme/tokens';

import { Reel } from './Reel';

export const ROLL_DURATION_MS = 2_000;
const REEL_DURATIONS_MS = [1_200, 1_600, ROLL_DURATION_MS];
const MAX_ROW_HEIGHT = 132;

interface SlotMachineProps {
  seats: Seat[];
  resultSeatIndex: number;
  hasLanded: boolean;
}

export function SlotMachine({ seats, resultSeatIndex, hasLanded }: SlotMachineProps) {
  const services = useServices();
  const playStepHaptic = useCallback(() => services.playHaptic('selection'), [services]);
  const { width, height } = useSafeRectangle();
  const rowHeight = Math.floor(
    Math.min((width - 2 * spacing.xxl) / 3, height / 6.6, MAX_ROW_HEIGHT),
  );

  const resultSeats = seats.filter((seat) => seat.index === resultSeatIndex);
  const otherSeats = seats.filter((seat) => seat.index !== resultSeatIndex);

  return (
    <View aria-hidden style={styles.machine}>
      <View style={[styles.window, { height: 3 * rowHeight }]}>
        {REEL_DURATIONS_MS.map((durationMs, reelIndex) => (
          <Reel
            key={durationMs}
            // A different order per reel makes only the middle row match.
            seats={[
              ...resultSeats,
              ...otherSeats.slice(reelIndex),
              ...otherSeats.slice(0, reelIndex),
            ]}
            durationMs={durationMs}
            rowHeight={rowHeight}
            onStep={durationMs === ROLL_DURATION_MS ? playStepHaptic : undefined}
          />
        ))}
        <View style={[styles.shade, { top: 0, height: rowHeight }]} />
        <View style={[styles.shade, { bottom: 0, height: rowHeight }]} />
      </View>
      <View
        style={[styles.resultFrame, { top: rowHeight, height: rowHeight }, hasLanded && styles.lit]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  machine: { alignSelf: 'center' },
  window: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: schemeColors.dark.surface,
    overflow: 'hidden',
  },
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: schemeColors.dark.surface,
    opacity: 0.7,
  },
  resultFrame: {
    position: 'absolute',
    left: spacing.xs + 2,
    right: spacing.xs + 2,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: schemeColors.dark.outline,
  },
  lit: { borderColor: fixedColors.designation, boxShadow: shadows.glow },
});
