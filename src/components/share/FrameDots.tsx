import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

/** One mark per frame of a transfer. Decorative: adjacent text states the count. */
export function FrameDots({ filledFlags }: { filledFlags: boolean[] }) {
  const { primary, outline } = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {filledFlags.map((isFilled, frameIndex) => (
        <View
          key={frameIndex}
          style={[styles.dot, { backgroundColor: isFilled ? primary : outline }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  dot: { flexShrink: 1, width: spacing.xl, height: spacing.sm, borderRadius: radius.pill },
});
