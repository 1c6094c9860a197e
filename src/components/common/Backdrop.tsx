import { Pressable, StyleSheet } from 'react-native';

import { fixedColors } from '@/theme/colors';

interface BackdropProps {
  color?: 'scrim' | 'dialogScrim';
  onPress(): void;
}

/** Dims what is behind an overlay and reports a tap outside the overlay. */
export function Backdrop({ color = 'scrim', onPress }: BackdropProps) {
  return (
    <Pressable
      testID="backdrop"
      role="button"
      aria-label="Dismiss"
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: fixedColors[color] }]}
    />
  );
}
