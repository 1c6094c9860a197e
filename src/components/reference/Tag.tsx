import { StyleSheet, View } from 'react-native';

import { tints, type Tint } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';

export function Tag({ label, tint }: { label: string; tint: Tint }) {
  const { background, foreground } = tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      <AppText variant="label" scaling="control" style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
