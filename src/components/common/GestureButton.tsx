import { useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePressGesture, type PressHandlers } from '@/hooks/usePressGesture';
import { opacities } from '@/theme/tokens';

/** Screen readers cannot perform gestures, so they reach the handlers as actions. */
export function getButtonProps(label: string, handlers: PressHandlers): ViewProps {
  const { testID, disabled, onTap, onHold } = handlers;
  return {
    testID,
    collapsable: false,
    accessible: true,
    role: 'button',
    'aria-label': label,
    'aria-disabled': disabled,
    accessibilityActions: [
      { name: 'activate' },
      ...(onHold ? [{ name: 'longpress', label: 'Hold' }] : []),
    ],
    onAccessibilityAction({ nativeEvent }) {
      if (disabled) return;
      if (nativeEvent.actionName === 'longpress') onHold?.();
      else onTap();
    },
  };
}

interface GestureButtonProps extends PressHandlers {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that works while other fingers are on the screen. */
export function GestureButton({ label, style, children, ...handlers }: GestureButtonProps) {
  const { hold, tap, pressProgress } = usePressGesture(handlers);
  const gesture = useMemo(() => Gesture.Race(tap, hold), [tap, hold]);
  const restingOpacity = handlers.disabled ? opacities.disabled : 1;
  const pressedOpacityDrop = 1 - opacities.pressed;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * pressedOpacityDrop,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...getButtonProps(label, handlers)} style={[style, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
