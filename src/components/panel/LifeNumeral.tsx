import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useChangeLife, useSeat } from '@/hooks/useStores';
import { fixedColors } from '@/theme/colors';
import { durationsMs, radius } from '@/theme/tokens';
import { fontFamilies, fontMetrics } from '@/theme/typography';

import { formatInteger } from '../formatting';
import { UNDERLINE_SPACE } from './panelLayout';

/** Totals that read as another number upside down. */
const UNDERLINED_TOTALS = new Set([6, 9, 66, 68, 86, 89, 98, 99]);
const PULSE_SCALE = 1.06;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LifeNumeralProps {
  seatIndex: number;
  name: string;
  fontSize: number;
}

/** Renders only a string, which is the least work that can show a new total. */
function LifeDigits({ seatIndex }: { seatIndex: number }) {
  return useSeat(seatIndex, (seat) => formatInteger(seat.life));
}

function Underline({ seatIndex, fontSize }: Omit<LifeNumeralProps, 'name'>) {
  if (!useSeat(seatIndex, (seat) => UNDERLINED_TOTALS.has(seat.life))) return null;
  const height = fontSize * UNDERLINE_SPACE * 0.45;
  const baseline = fontSize * (fontMetrics.digitCenter + fontMetrics.digitHeight / 2);
  return (
    <View
      testID={`seat-${seatIndex}-underline`}
      style={[styles.underline, { top: baseline + height, height }]}
    />
  );
}

/** Pulses when `life` changes, and is the panel's adjustable control for screen readers. */
const LifeControl = memo(function LifeControl(props: LifeNumeralProps & { life: number }) {
  const { seatIndex, name, fontSize, life } = props;
  const changeLife = useChangeLife();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const previousLife = useRef(life);
  useEffect(() => {
    if (life === previousLife.current) return;
    previousLife.current = life;
    const timing = { duration: durationsMs.pulse / 2 };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [life, scale]);

  return (
    <Animated.View
      testID={`seat-${seatIndex}-life-control`}
      accessible
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuetext={`${life} life`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeLife(seatIndex, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={pulseStyle}
    >
      <Text
        testID={`seat-${seatIndex}-life`}
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * fontMetrics.lineHeight }]}
      >
        <LifeDigits seatIndex={seatIndex} />
      </Text>
      <Underline seatIndex={seatIndex} fontSize={fontSize} />
    </Animated.View>
  );
});

/** The digits subscribe to life themselves; the control follows in a deferred render. */
export function LifeNumeral(props: LifeNumeralProps) {
  const life = useDeferredValue(useSeat(props.seatIndex, (seat) => seat.life));
  return <LifeControl {...props} life={life} />;
}

const styles = StyleSheet.create({
  text: {
    color: fixedColors.ink,
    fontFamily: fontFamilies.bold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  underline: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.ink,
  },
});
