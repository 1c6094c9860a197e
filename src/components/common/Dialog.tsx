import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface DialogProps {
  title: string;
  text?: string;
  confirm?: { label: string; onPress(): void; isDestructive?: boolean };
  cancelLabel?: string;
  onCancel(): void;
  /** Makes a tap outside close the keyboard, not the dialog, so typed text is not lost. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/** An upright modal dialog, shown while mounted. */
export function Dialog(props: DialogProps) {
  const { title, text, confirm, cancelLabel = 'Cancel', onCancel, hasUnsavedInput } = props;
  const { top, bottom } = useSafeAreaInsets();
  const { surface: backgroundColor, divider: borderColor } = useColors();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <Backdrop color="dialogScrim" onPress={hasUnsavedInput ? Keyboard.dismiss : onCancel} />
      <KeyboardAvoidingView behavior="padding" style={styles.avoidingView}>
        <View style={[styles.area, { marginTop: top, marginBottom: bottom }]}>
          <View testID="dialog" style={[styles.dialog, { backgroundColor, borderColor }]}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText role="heading" variant="title" scaling="control">
                {title}
              </AppText>
              {text && <AppText color="secondaryText">{text}</AppText>}
              {props.children}
            </ScrollView>
            <View style={styles.actions}>
              <ButtonRow>
                <Button
                  testID="dialog-cancel"
                  variant="secondary"
                  label={cancelLabel}
                  onPress={onCancel}
                />
                {confirm && (
                  <Button
                    testID="dialog-confirm"
                    icon={confirm.isDestructive ? 'alert' : undefined}
                    label={confirm.label}
                    onPress={confirm.onPress}
                  />
                )}
              </ButtonRow>
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  avoidingView: { flex: 1, pointerEvents: 'box-none' },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radius.sheet,
    borderWidth: 1,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: 0 },
  actions: { padding: spacing.lg },
});
