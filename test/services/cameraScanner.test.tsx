import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { Linking, Platform } from 'react-native';

import { cameraScanner } from '@/services/device/cameraScanner';

function renderScannerView() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<cameraScanner.ScannerView {...handlers} />);
  return { ...handlers, camera: screen.UNSAFE_getByType(CameraView) };
}

test.each([
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('status %s with canAskAgain %s is "%s"', async (status, canAskAgain, expectedPermission) => {
  const granted = status === PermissionStatus.GRANTED;
  const response = { status, granted, canAskAgain, expires: 'never' } as const;
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await cameraScanner.getPermission()).toBe(expectedPermission);
  expect(await cameraScanner.requestPermission()).toBe(expectedPermission);
});

test('the settings link goes through Linking', async () => {
  await cameraScanner.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the camera looks for QR codes only', () => {
  expect(renderScannerView().camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test.each([[{ data: 'text' }], [{ data: 'te', raw: 'text' }]])(
  'scan result %j reports the whole text',
  (result) => {
    const { camera, onScan } = renderScannerView();

    fireEvent(camera, 'barcodeScanned', result);

    expect(onScan).toHaveBeenCalledWith('text');
  },
);

test('a mount error is reported', () => {
  const { camera, onError } = renderScannerView();

  fireEvent(camera, 'mountError', { message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  [[], Platform.OS === 'ios' ? 1 : 0],
  [['Back Camera'], 0],
])('a ready camera with lenses %j reports %i errors', async (lenses, expectedErrorCount) => {
  jest.spyOn(CameraView.prototype, 'getAvailableLensesAsync').mockResolvedValue(lenses);
  const { camera, onError } = renderScannerView();

  await act(async () => fireEvent(camera, 'cameraReady'));

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});
