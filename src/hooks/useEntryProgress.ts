import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

/** Animates from 0 to 1 after mounting. With reduced motion it jumps to 1. */
export function useEntryProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
