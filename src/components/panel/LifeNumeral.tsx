import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useGameStore, useSeat } from '@/hooks/useStores';
import { fixedColors } from '@/theme/colors';
import { durationsMs, radius } from '@/theme/tokens';
import { fontFamilies, fontMetrics } from '@/theme/typography';

import { formatInteger } from '../formatting';
import { toPositionStyle } from '../table/tableGeometry';
import { UNDERLINE_SPACE, type PanelLayout } from './panelLayout';

/** Totals that read as another number upside down. */
const UNDERLINED_TOTALS = new Set([6, 9, 66, 68, 86, 89, 98, 99]);
const PULSE_SCALE = 1.06;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function LifeText({ seatIndex, fontSize }: { seatIndex: number; fontSize: number }) {
  const life = useSeat(seatIndex, (seat) => seat.life);
  const name = useSeat(seatIndex, (seat) => seat.name);
  const changeLife = useGameStore((store) => store.changeLife);

  const underlineHeight = fontSize * UNDERLINE_SPACE * 0.45;
  const baseline = fontSize * (fontMetrics.digitCenter + fontMetrics.digitHeight / 2);
  return (
    <View
      testID={`seat-${seatIndex}-life-control`}
      accessible
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuetext={`${life} life`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeLife(seatIndex, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <Text
        testID={`seat-${seatIndex}-life`}
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * fontMetrics.lineHeight }]}
      >
        {formatInteger(life)}
      </Text>
      {UNDERLINED_TOTALS.has(life) && (
        <View
          testID={`seat-${seatIndex}-underline`}
          style={[styles.underline, { top: baseline + underlineHeight, height: underlineHeight }]}
        />
      )}
    </View>
  );
}

/** Pulses `scale` after each life change, in a render that follows the one of the new total. */
function PulseTrigger({ seatIndex, scale }: { seatIndex: number; scale: SharedValue<number> }) {
  const life = useDeferredValue(useSeat(seatIndex, (seat) => seat.life));
  const previousLife = useRef(life);
  useEffect(() => {
    if (life === previousLife.current) return;
    previousLife.current = life;
    const timing = { duration: durationsMs.pulse / 2 };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [life, scale]);
  return null;
}

interface LifeNumeralProps {
  seatIndex: number;
  layout: PanelLayout;
}

/** The animated view does not subscribe to life, so a tap renders only the text. */
export function LifeNumeral({ seatIndex, layout: { fontSize, line } }: LifeNumeralProps) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[toPositionStyle(line), styles.line, pulseStyle]}>
      <LifeText seatIndex={seatIndex} fontSize={fontSize} />
      <PulseTrigger seatIndex={seatIndex} scale={scale} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', pointerEvents: 'none' },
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
