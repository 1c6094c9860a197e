import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SeatColor } from '@/game/seatColors';
import { radius } from '@/theme/tokens';

import { SeatGradient } from './GradientView';

const DIAMETERS = { sm: 14, md: 20, lg: 28, xl: 38 };

interface SeatDotProps {
  color: SeatColor;
  size: keyof typeof DIAMETERS;
  children?: ReactNode;
}

export function SeatDot({ color, size, children }: SeatDotProps) {
  const diameter = DIAMETERS[size];
  return (
    <SeatGradient color={color} style={[styles.dot, { width: diameter, height: diameter }]}>
      {children}
    </SeatGradient>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
