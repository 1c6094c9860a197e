import { useWindowDimensions } from 'react-native';

import { maxTextScales, textSizeScales, type TextScaling } from '@/theme/typography';

import { useSettingsStore } from './useStores';

/** Returns the app's text size times the system's font scale, limited by `scaling`. */
export function useTextScale(scaling: TextScaling): number {
  const textSize = useSettingsStore((store) => store.settings.textSize);
  const { fontScale } = useWindowDimensions();
  return Math.min(textSizeScales[textSize] * fontScale, maxTextScales[scaling]);
}
