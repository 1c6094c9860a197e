import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Rotation } from '@/game/layouts';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import { useSafeRectangle } from '@/hooks/useSafeRectangle';
import { schemeColors } from '@/theme/colors';
import { radius, shadows, spacing } from '@/theme/tokens';

import { Backdrop } from '../common/Backdrop';
import { RotatedFrame } from './RotatedFrame';
import { PANEL_GAP, toPlayerSize } from './tableGeometry';

interface SheetProps {
  rotation: Rotation;
  onClose(): void;
  /** Sets the preferred size; the sheet shrinks to the safe area. */
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

/** A modal surface that slides in from the edge of the player at `rotation`. */
export function Sheet({ rotation, onClose, style, testID, children }: SheetProps) {
  const area = useSafeRectangle();
  const travel = toPlayerSize(area, rotation).height;
  const progress = useEntryProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));
  return (
    <View style={styles.overlay} onAccessibilityEscape={onClose}>
      <Backdrop onPress={onClose} />
      <RotatedFrame placement={{ ...area, rotation }} style={styles.frame}>
        <Animated.View testID={testID} style={[styles.sheet, style, slideStyle]}>
          {children}
        </Animated.View>
      </RotatedFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  frame: { alignItems: 'center', justifyContent: 'flex-end', padding: PANEL_GAP },
  sheet: {
    flexShrink: 1,
    width: '100%',
    gap: spacing.md,
    padding: spacing.md + 2,
    borderRadius: radius.sheet,
    backgroundColor: schemeColors.dark.surface,
    boxShadow: shadows.overlay,
  },
});
