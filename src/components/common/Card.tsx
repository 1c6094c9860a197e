import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, shadows, spacing } from '@/theme/tokens';

export function useCardStyle(): ViewStyle[] {
  return [styles.card, { backgroundColor: useColors().surface }];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
