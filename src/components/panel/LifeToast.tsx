import { memo, useDeferredValue, useLayoutEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { LifeRun } from '@/game/lifeRuns';
import { RUN_TIMEOUT_MS } from '@/game/limits';
import { useGameStore } from '@/hooks/useStores';
import { fixedColors, schemeColors } from '@/theme/colors';
import { durationsMs, radius } from '@/theme/tokens';
import { fontFamilies, fontMetrics } from '@/theme/typography';

import { Icon } from '../common/Icon';
import { formatDelta } from '../formatting';
import { toPositionStyle } from '../table/tableGeometry';
import type { ToastSlot } from './panelLayout';

const FADE_DURATION_MS = 200;
const PADDING_EM = 0.45;

function getRunColor({ netDelta }: LifeRun): string {
  if (netDelta === 0) return schemeColors.dark.text;
  return netDelta > 0 ? schemeColors.dark.gain : schemeColors.dark.loss;
}

function useToastAnimation(run: LifeRun, rollDistance: number) {
  const scale = useSharedValue(0.6);
  const opacity = useSharedValue(1);
  const rollOffset = useSharedValue(0);

  useLayoutEffect(() => {
    scale.set(withSpring(1, { duration: durationsMs.sheet, dampingRatio: 0.6 }));
  }, [scale]);

  useLayoutEffect(() => {
    rollOffset.set(Math.sign(run.latestDelta));
    rollOffset.set(withTiming(0, { duration: durationsMs.pulse }));
    opacity.set(1);
    // Reduced motion would otherwise skip the delay and hide the toast at once.
    const fade = withTiming(0, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(RUN_TIMEOUT_MS - FADE_DURATION_MS, fade, ReduceMotion.Never));
  }, [run, rollOffset, opacity]);

  return {
    pillStyle: useAnimatedStyle(() => ({
      opacity: opacity.get(),
      transform: [{ scale: scale.get() }],
    })),
    numberStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: rollOffset.get() * rollDistance }],
    })),
  };
}

interface LifeToastProps {
  seatIndex: number;
  slot: ToastSlot;
}

const ToastPill = memo(function ToastPill(props: LifeToastProps & { run: LifeRun }) {
  const { seatIndex, slot, run } = props;
  const { pillStyle, numberStyle } = useToastAnimation(run, slot.height / 2);
  const text = formatDelta(run.netDelta);
  const isUndo = run.kind === 'undo';
  const color = getRunColor(run);
  const widthEm = text.length * fontMetrics.digitWidth + 2 * PADDING_EM + (isUndo ? 1 : 0);
  const fontSize = Math.min(slot.fontSize, slot.width / widthEm);

  return (
    <View testID={`seat-${seatIndex}-toast-slot`} style={[toPositionStyle(slot), styles.slot]}>
      <Animated.View style={[styles.pill, { paddingHorizontal: fontSize * PADDING_EM }, pillStyle]}>
        {isUndo && (
          <View testID={`seat-${seatIndex}-undo-icon`}>
            <Icon name="undo-variant" style={{ color, fontSize: fontSize * 0.9 }} />
          </View>
        )}
        <Animated.View style={numberStyle}>
          <Text
            testID={`seat-${seatIndex}-toast`}
            allowFontScaling={false}
            style={[styles.text, { color, fontSize }]}
          >
            {text}
          </Text>
        </Animated.View>
      </Animated.View>
    </View>
  );
});

/** Shows the net change of the seat's run. It renders after the numeral, which it never delays. */
export function LifeToast(props: LifeToastProps) {
  const run = useDeferredValue(useGameStore((store) => store.runs[props.seatIndex]));
  return run ? <ToastPill {...props} run={run} /> : null;
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
  pill: {
    minWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.ink,
    overflow: 'hidden',
  },
  text: { fontFamily: fontFamilies.bold, fontVariant: ['tabular-nums'], includeFontPadding: false },
});
