import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

import { useLatestCallback } from './useLatestCallback';

export const HOLD_DURATION_MS = 450;
/** A touch that travels further is a swipe, not a press. */
export const MAX_PRESS_DISTANCE = 16;
/** The tap must stay possible until the hold activates, however late its timer fires. */
const MAX_TAP_DURATION_MS = 60_000;

export interface PressHandlers {
  /** Prefix of the gesture test IDs `<testID>-tap` and `<testID>-hold`. */
  testID: string;
  disabled?: boolean;
  onTap(): void;
  /** Called once after `HOLD_DURATION_MS`; the release then does nothing. Defaults to `onTap`. */
  onHold?(): void;
}

/**
 * Recognizes a tap or a hold independently of touches on other targets, which React Native's
 * single responder cannot do. `pressProgress` is 1 from touch-down until the touch ends.
 */
export function usePressGesture({ testID, disabled = false, onTap, onHold }: PressHandlers) {
  const pressProgress = useSharedValue(0);
  const handleTap = useLatestCallback(onTap);
  const handleHold = useLatestCallback(onHold ?? onTap);

  const gestures = useMemo(() => {
    const hold = Gesture.LongPress()
      .minDuration(HOLD_DURATION_MS)
      .maxDistance(MAX_PRESS_DISTANCE)
      .onBegin(() => pressProgress.set(1))
      .onStart(() => handleHold())
      .onFinalize(() => pressProgress.set(withTiming(0, { duration: durationsMs.pulse })))
      .withTestId(`${testID}-hold`);
    const tap = Gesture.Tap()
      .maxDuration(MAX_TAP_DURATION_MS)
      .maxDistance(MAX_PRESS_DISTANCE)
      .onEnd((_event, isCompleted) => {
        if (isCompleted) handleTap();
      })
      .withTestId(`${testID}-tap`);
    for (const gesture of [hold, tap]) {
      gesture.enabled(!disabled).shouldCancelWhenOutside(false).runOnJS(true);
    }
    return { hold, tap };
  }, [testID, disabled, pressProgress, handleTap, handleHold]);

  return { ...gestures, pressProgress };
}
