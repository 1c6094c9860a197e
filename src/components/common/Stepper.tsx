import { StyleSheet, View } from 'react-native';

import type { Range } from '@/game/limits';
import { useStepHandlers, type StepDirection } from '@/hooks/useStepHandlers';
import type { ColorToken } from '@/theme/colors';
import { sizes } from '@/theme/tokens';

import { formatInteger } from '../formatting';
import { AppText } from './AppText';
import { GestureButton } from './GestureButton';
import { Icon } from './Icon';
import { useRoundButtonStyle } from './IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: Range;
  /** Receives ±1 for a tap and ±10 for a hold. The receiver clamps the result. */
  onStep(delta: number): void;
  valueColor?: ColorToken;
  /** Prefix of the test IDs `-decrement`, `-value` and `-increment`. */
  testID: string;
  valueTestID?: string;
}

function StepButton(props: StepperProps & { direction: StepDirection }) {
  const { label, value, range, onStep, testID, direction } = props;
  const isIncrement = direction > 0;
  return (
    <GestureButton
      {...useStepHandlers(direction, onStep)}
      testID={`${testID}-${isIncrement ? 'increment' : 'decrement'}`}
      label={`${isIncrement ? 'Increase' : 'Decrease'} ${label}`}
      disabled={value === (isIncrement ? range.max : range.min)}
      style={useRoundButtonStyle()}
    >
      <Icon name={isIncrement ? 'plus' : 'minus'} />
    </GestureButton>
  );
}

export function Stepper(props: StepperProps) {
  const { value, valueColor, testID, valueTestID = `${testID}-value` } = props;
  return (
    <View style={styles.stepper}>
      <StepButton {...props} direction={-1} />
      <AppText
        testID={valueTestID}
        variant="title"
        color={valueColor}
        scaling="control"
        align="center"
        style={styles.value}
      >
        {formatInteger(value)}
      </AppText>
      <StepButton {...props} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: sizes.touchTarget + 4, paddingHorizontal: 2 },
});
