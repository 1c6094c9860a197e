import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

/** The first tap on a row opens it while the keyboard is shown, and a drag hides the keyboard. */
export const searchScrollProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** Scrolling content below the search field. The screen keeps it above the keyboard. */
export function SearchScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...searchScrollProps} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
