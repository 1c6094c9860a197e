import { StyleSheet } from 'react-native';

import { SEAT_COLORS } from '@/game/seatColors';
import { useSettingsStore } from '@/hooks/useStores';
import { TEXT_SIZES } from '@/stores/persistence/records';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SeatGradient } from '../common/GradientView';
import { SegmentedControl } from '../common/SegmentedControl';

const SEGMENTS = TEXT_SIZES.map((size) => ({
  value: size,
  label: size,
  testID: `text-size-${size}`,
}));

/** Fixed, so that the control below the sample stays still while the sample grows. */
const SAMPLE_HEIGHT = 108;

export function TextSizeCard() {
  const { settings, updateSettings } = useSettingsStore((store) => store);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Text size
      </AppText>
      <SeatGradient color={SEAT_COLORS[0]} style={styles.sample}>
        <AppText
          testID="text-size-sample"
          variant="hero"
          weight="bold"
          color="ink"
          scaling="control"
        >
          {settings.defaultLife}
        </AppText>
        <AppText variant="caption" weight="semibold" color="ink" scaling="control">
          Player 1
        </AppText>
      </SeatGradient>
      <SegmentedControl
        segments={SEGMENTS}
        value={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: {
    height: SAMPLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
});
