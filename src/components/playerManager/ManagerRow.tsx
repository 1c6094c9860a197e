import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

/** A raised block in a manager tab, laid out as a row unless `isColumn` is set. */
export function ManagerRow({
  isColumn,
  ...viewProps
}: Omit<ViewProps, 'style'> & { isColumn?: boolean }) {
  const backgroundColor = useColors().row;
  return (
    <View
      {...viewProps}
      style={[styles.block, isColumn ? styles.column : styles.row, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.xs + 1, paddingLeft: spacing.md, borderRadius: radius.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs + 2,
  },
  column: { gap: spacing.xs, paddingRight: spacing.md },
});
