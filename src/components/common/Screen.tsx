import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorScheme } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';

import { Header } from './Header';
import { ScreenSurface } from './ScreenSurface';

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface ScreenProps {
  title: string;
  scheme?: ColorScheme;
  headerActions?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A route with a header and one column inside the safe area. */
export function Screen({ title, scheme = 'light', headerActions, footer, children }: ScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScreenSurface scheme={scheme}>
      <View style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
        <Header title={title} actions={headerActions} />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ScreenSurface>
  );
}

/** Padded, scrolling content of a `Screen` that keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
