import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Rotation } from '@/game/layouts';
import { usePressGesture } from '@/hooks/usePressGesture';
import { useStepHandlers, type StepDirection } from '@/hooks/useStepHandlers';
import { useChangeLife } from '@/hooks/useStores';
import { gradients } from '@/theme/colors';

import { getButtonProps } from '../common/GestureButton';
import { useSwipeUpGesture } from './useSwipeUpGesture';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

interface PanelHalfProps {
  seatIndex: number;
  name: string;
  direction: StepDirection;
  rotation: Rotation;
  onSwipeUp(): void;
}

/** Each half has its own detector, so no touch coordinate is interpreted in a rotated frame. */
export function PanelHalf({ seatIndex, name, direction, rotation, onSwipeUp }: PanelHalfProps) {
  const changeLife = useChangeLife();
  const isIncrement = direction > 0;
  const testID = `seat-${seatIndex}-${isIncrement ? 'increment' : 'decrement'}`;
  const handlers = {
    testID,
    ...useStepHandlers(direction, (delta) => changeLife(seatIndex, delta)),
  };

  const { hold, tap, pressProgress } = usePressGesture(handlers);
  const swipe = useSwipeUpGesture(testID, rotation, onSwipeUp);
  const gesture = useMemo(() => Gesture.Race(tap, hold, swipe), [tap, hold, swipe]);
  const shadeStyle = useAnimatedStyle(() => ({ opacity: pressProgress.get() }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getButtonProps(`${name}: ${isIncrement ? 'gain' : 'lose'} life`, handlers)}
        style={styles.half}
      >
        <Animated.View testID={`${testID}-shade`} style={[styles.shade, shadeStyle]}>
          <LinearGradient
            colors={gradients.pressed}
            start={isIncrement ? RIGHT_EDGE : LEFT_EDGE}
            end={isIncrement ? LEFT_EDGE : RIGHT_EDGE}
            style={styles.shade}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  shade: { flex: 1, pointerEvents: 'none' },
});
