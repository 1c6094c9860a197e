import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Rotation } from '@/game/layouts';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { MAX_PRESS_DISTANCE } from '@/hooks/usePressGesture';

import { toPlayerVector } from '../table/tableGeometry';

/** Distance after activation, so a swipe is about 36 pt in total. */
const MIN_SWIPE_DISTANCE = 16;

/** Recognizes a swipe away from a player who sits at `rotation`. */
export function useSwipeUpGesture(testID: string, rotation: Rotation, onSwipeUp: () => void) {
  const handleSwipeUp = useLatestCallback(onSwipeUp);
  return useMemo(
    () =>
      Gesture.Pan()
        .minDistance(MAX_PRESS_DISTANCE + 4)
        .onEnd(({ translationX, translationY }, isCompleted) => {
          const { x, y } = toPlayerVector({ x: translationX, y: translationY }, rotation);
          if (isCompleted && -y >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(x))) handleSwipeUp();
        })
        .runOnJS(true)
        .withTestId(`${testID}-swipe`),
    [testID, rotation, handleSwipeUp],
  );
}
