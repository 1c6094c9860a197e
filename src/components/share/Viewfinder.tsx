import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { fixedColors, schemeColors } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/colorScheme';
import { radius, sizes, spacing } from '@/theme/tokens';

const CORNER_INSET = spacing.xl;
const CORNER_STROKE_WIDTH = 4;

/** Clockwise from the top left. */
const CORNER_PLACEMENTS: ViewStyle[] = [
  { top: CORNER_INSET, left: CORNER_INSET },
  { top: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_INSET, left: CORNER_INSET, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  /** The camera image. Without it the viewfinder is dark. */
  children?: ReactNode;
  /** Covers the lower edge. */
  notice?: ReactNode;
}

export function Viewfinder({ children, notice }: ViewfinderProps) {
  return (
    <View testID="viewfinder" style={styles.viewfinder}>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
      <View style={styles.overlay}>
        {CORNER_PLACEMENTS.map((placement, cornerIndex) => (
          <View key={cornerIndex} style={[styles.corner, placement]} />
        ))}
        {notice}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: schemeColors.dark.background,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.md,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderTopWidth: CORNER_STROKE_WIDTH,
    borderLeftWidth: CORNER_STROKE_WIDTH,
    borderTopLeftRadius: radius.control,
    borderColor: fixedColors.white,
  },
});
