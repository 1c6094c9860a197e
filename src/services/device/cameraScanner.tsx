import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';
import { useRef } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import type { CameraPermission, Scanner, ScannerViewProps } from '../scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function convertPermission({ granted, status, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function ScannerView({ onScan, onError }: ScannerViewProps) {
  const cameraRef = useRef<CameraView>(null);

  /** Without a camera, iOS reports readiness and no mount error. Only iOS lists lenses. */
  function checkLenses() {
    cameraRef.current
      ?.getAvailableLensesAsync()
      .then((lenses) => lenses.length === 0 && onError())
      .catch((error) => console.warn('getAvailableLensesAsync failed.', error));
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is a display value that may omit part of `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onCameraReady={Platform.OS === 'ios' ? checkLenses : undefined}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraScanner: Scanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
  openSettings: () => Linking.openSettings(),
  ScannerView,
};
