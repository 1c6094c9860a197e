import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Stepper } from '../common/Stepper';
import { ManagerRow } from './ManagerRow';

/** From this fraction of the lethal total, the value is shown in the loss color. */
const WARNING_FRACTION = 0.7;

interface LethalTotalRowProps extends ComponentProps<typeof Stepper> {
  leading: ReactNode;
  title: string;
  lethalTotal: number;
  barColor: string;
}

/** A stepper with its progress toward a knockout. */
export function LethalTotalRow(props: LethalTotalRowProps) {
  const { leading, title, lethalTotal, barColor, ...stepperProps } = props;
  const fraction = Math.min(1, stepperProps.value / lethalTotal);
  const trackColor = useColors().track;
  return (
    <ManagerRow>
      {leading}
      <View style={styles.details}>
        <AppText weight="semibold" scaling="control" numberOfLines={1}>
          {title}
        </AppText>
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: barColor }]} />
        </View>
      </View>
      <Stepper {...stepperProps} valueColor={fraction >= WARNING_FRACTION ? 'loss' : 'text'} />
    </ManagerRow>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs, paddingBottom: 2 },
  track: { height: 5, borderRadius: radius.pill },
  bar: { flex: 1, borderRadius: radius.pill },
});
