import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { HOLD_DURATION_MS, usePressGesture } from '@/hooks/usePressGesture';
import { useServices } from '@/hooks/useServices';
import { useDispatch, useGame } from '@/hooks/useStores';
import { gradients, schemeColors } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { getButtonProps } from '../common/GestureButton';
import { GradientView } from '../common/GradientView';
import { Icon } from '../common/Icon';
import { DayNightBadge } from './DayNightBadge';
import { TURN_BUTTON_DIAMETER, type Point } from './tableGeometry';

/** A held finger stays "on the button" within this distance, wherever the wheel opens. */
const MIN_SLIDE_DISTANCE = 24;

export interface WheelHandlers {
  onOpen(): void;
  /** `point` is in window coordinates, or null while the finger has not left the button. */
  onSlide(point: Point | null): void;
  onRelease(point: Point | null): void;
}

interface SlideEvent {
  translationX: number;
  translationY: number;
  absoluteX: number;
  absoluteY: number;
}

function getSlidePoint(event: SlideEvent): Point | null {
  const distance = Math.hypot(event.translationX, event.translationY);
  return distance < MIN_SLIDE_DISTANCE ? null : { x: event.absoluteX, y: event.absoluteY };
}

export function TurnButton({ onOpen, onSlide, onRelease }: WheelHandlers) {
  const services = useServices();
  const dispatch = useDispatch();
  const turnNumber = useGame((state) => state.game.turnNumber);
  const handleSlide = useLatestCallback(onSlide);
  const handleRelease = useLatestCallback(onRelease);

  const handlers = {
    testID: 'turn-button',
    onTap() {
      dispatch({ type: 'passTurn' });
      services.playHaptic('light');
    },
    onHold() {
      onOpen();
      services.playHaptic('medium');
    },
  };
  const { hold, tap, pressProgress } = usePressGesture(handlers);
  const gesture = useMemo(() => {
    const slide = Gesture.Pan()
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onUpdate((event) => handleSlide(getSlidePoint(event)))
      .onEnd((event, isCompleted) => handleRelease(isCompleted ? getSlidePoint(event) : null))
      .runOnJS(true)
      .withTestId('turn-button-slide');
    return Gesture.Race(Gesture.Simultaneous(hold, slide), tap);
  }, [hold, tap, handleSlide, handleRelease]);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pressProgress.get() * 0.08 }],
  }));

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View {...getButtonProps(`Pass turn ${turnNumber}`, handlers)} style={styles.ring}>
          <Animated.View style={[styles.face, pressStyle]}>
            <GradientView colors={gradients.primary} style={styles.gradient} />
            <Icon name="rotate-right" size="lg" color="white" style={styles.icon} />
            <AppText variant="label" weight="bold" color="white" scaling="fixed">
              {turnNumber < 100 ? `Turn ${turnNumber}` : turnNumber}
            </AppText>
          </Animated.View>
        </View>
      </GestureDetector>
      <DayNightBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: TURN_BUTTON_DIAMETER,
    height: TURN_BUTTON_DIAMETER,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: schemeColors.dark.background,
  },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.pill },
  icon: { marginTop: -4, marginBottom: -2 },
});
