import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rectangle } from '@/game/layouts';

/** The safe area in window coordinates, less `reservedHeight` at its top. */
export function useSafeRectangle(reservedHeight = 0): Rectangle {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => ({
      x: left,
      y: top + reservedHeight,
      width: width - left - right,
      height: height - top - bottom - reservedHeight,
    }),
    [width, height, top, right, bottom, left, reservedHeight],
  );
}
