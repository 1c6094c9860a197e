import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import type { SeatColor } from '@/game/seatColors';
import { seatPalette, type Gradient } from '@/theme/colors';

/** End points of a 160° gradient in a unit square. */
const START = { x: 0.32, y: 0 };
const END = { x: 0.68, y: 1 };

export function GradientView({ colors, ...viewProps }: ViewProps & { colors: Gradient }) {
  return <LinearGradient {...viewProps} colors={colors} start={START} end={END} />;
}

export function SeatGradient({ color, ...viewProps }: ViewProps & { color: SeatColor }) {
  return <GradientView {...viewProps} colors={[seatPalette[color].highlight, color]} />;
}
