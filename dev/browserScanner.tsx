import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import type { CameraPermission, Scanner, ScannerViewProps } from '@/services/scanner';
import { spacing } from '@/theme/tokens';

/** Each failure stops the stand-in camera and leaves `permission` behind. */
const FAILURES = [
  { testID: 'scanner-deny', label: 'Deny', permission: 'denied' },
  { testID: 'scanner-block', label: 'Block', permission: 'blocked' },
  { testID: 'scanner-reset', label: 'Reset', permission: 'undetermined' },
  { testID: 'scanner-fail', label: 'Fail', permission: 'granted' },
] as const;

let currentPermission: CameraPermission = 'granted';

function setPermission(permission: CameraPermission) {
  currentPermission = permission;
}

function ScannerView({ onScan, onError }: ScannerViewProps) {
  const [text, setText] = useState('');

  function submitText() {
    onScan(text);
    setText('');
  }

  function stopCamera(permission: CameraPermission) {
    setPermission(permission);
    onError();
  }

  return (
    <View style={styles.form}>
      <TextField
        testID="scanner-input"
        label="Paste a frame"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button testID="scanner-submit" size="compact" label="Scan" onPress={submitText} />
      <View style={styles.row}>
        {FAILURES.map(({ permission, ...buttonProps }) => (
          <Button
            key={permission}
            {...buttonProps}
            variant="secondary"
            size="compact"
            onPress={() => stopCamera(permission)}
            style={styles.failure}
          />
        ))}
      </View>
    </View>
  );
}

/** Replaces the camera with a text field. Its user grants every permission request. */
export const browserScanner: Scanner = {
  getPermission: async () => currentPermission,
  async requestPermission() {
    setPermission('granted');
    return currentPermission;
  },
  async openSettings() {
    setPermission('granted');
    // `AppState` reports this event as the return to the app.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  ScannerView,
};

const styles = StyleSheet.create({
  form: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl + spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  failure: { flexGrow: 1 },
});
