import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import { durationsMs, radius } from '@/theme/tokens';

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws a switch's state. The enclosing row is the control, which gives a full-width target. */
export function SwitchIndicator({ isChecked }: { isChecked: boolean }) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: durationsMs.pulse }) },
    ],
  }));
  const backgroundColor = isChecked ? colors.primary : colors.secondaryText;
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
  },
});
