import type { ComponentType } from 'react';

/** After `denied` the system can prompt again; after `blocked` only its settings grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  /** Called for every camera frame that contains a QR code, so `text` repeats. */
  onScan(text: string): void;
  /** Called if the camera is missing or cannot start. */
  onError(): void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system's prompt and resolves to the resulting permission. */
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Fills its parent. It requires the permission, and the camera runs only while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
