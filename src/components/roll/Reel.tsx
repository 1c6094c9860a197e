import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Seat } from '@/game/schema';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { SeatGradient } from '../common/GradientView';

const MS_PER_STEP = 110;

interface ReelProps {
  /** The seats on the reel, starting with the one that it stops on. */
  seats: Seat[];
  durationMs: number;
  rowHeight: number;
  onStep?: () => void;
}

/** Spins once after mounting. Three rows are visible; the result stops in the middle one. */
export function Reel({ seats, durationMs, rowHeight, onStep }: ReelProps) {
  const stepCount = Math.round(durationMs / MS_PER_STEP);
  const remainingSteps = useSharedValue(stepCount);

  useEffect(() => {
    remainingSteps.set(withTiming(0, { duration: durationMs, easing: Easing.out(Easing.quad) }));
  }, [remainingSteps, durationMs]);

  useAnimatedReaction(
    () => Math.round(remainingSteps.get()),
    (step, previousStep) => {
      if (onStep && previousStep !== null && step !== previousStep) scheduleOnRN(onStep);
    },
  );

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -remainingSteps.get() * rowHeight }],
  }));
  const tileSeats = Array.from(
    { length: stepCount + 3 },
    (_, rowIndex) => seats[(rowIndex - 1 + seats.length) % seats.length],
  );
  const tileSize = rowHeight - spacing.lg;

  return (
    <Animated.View style={[styles.strip, stripStyle]}>
      {tileSeats.map(
        (seat, rowIndex) =>
          seat && (
            <SeatGradient
              key={rowIndex}
              color={seat.color}
              style={[styles.tile, { width: tileSize, height: tileSize }]}
            >
              <AppText variant="hero" weight="bold" color="ink" scaling="fixed">
                {seat.index + 1}
              </AppText>
            </SeatGradient>
          ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'flex-start', gap: spacing.lg, paddingTop: spacing.sm },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
