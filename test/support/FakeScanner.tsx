import { View } from 'react-native';

import type { CameraPermission, Scanner, ScannerViewProps } from '@/services/scanner';

export class FakeScanner implements Scanner {
  /** The user's answer to the system's prompt. */
  promptResult: CameraPermission = 'granted';

  constructor(public permission: CameraPermission = 'granted') {}

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => (this.permission = this.promptResult));
  openSettings = jest.fn(async () => undefined);
  ScannerView = (props: ScannerViewProps) => <View testID="camera" {...props} />;
}
