import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { GradientView } from '../common/GradientView';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ChoicePillProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  label: string;
  isSelected?: boolean;
}

export function ChoicePill({ label, isSelected, ...touchableProps }: ChoicePillProps) {
  const backgroundColor = useColors().control;
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.pill, { backgroundColor }]}>
        {isSelected && <GradientView colors={gradients.primary} style={styles.fill} />}
        {isSelected && <Icon name="check-bold" size="xs" color="white" />}
        <AppText variant="caption" weight="semibold" scaling="compact">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, paddingVertical: 3 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radius.pill,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.pill },
});
