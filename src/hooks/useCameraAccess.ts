import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/scanner';

import { useServices } from './useServices';

export type CameraStatus = CameraPermission | 'checking' | 'unavailable';

export interface CameraAccess {
  status: CameraStatus;
  checkPermission(): void;
  requestPermission(): void;
  openSettings(): void;
  reportCameraError(): void;
}

/** Checks the camera permission on mount and on every return to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { scanner } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  const updateStatus = useCallback((request: Promise<CameraStatus>) => {
    request.then(setStatus, (error) => {
      console.warn('Reading the camera permission failed.', error);
      setStatus('unavailable');
    });
  }, []);

  const checkPermission = useCallback(
    () => updateStatus(scanner.getPermission()),
    [scanner, updateStatus],
  );

  useEffect(() => {
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [checkPermission]);

  /** A revoked permission also surfaces as a camera error. */
  async function getStatusAfterError(): Promise<CameraStatus> {
    const permission = await scanner.getPermission();
    return permission === 'granted' ? 'unavailable' : permission;
  }

  return {
    status,
    checkPermission,
    requestPermission: () => updateStatus(scanner.requestPermission()),
    reportCameraError: () => updateStatus(getStatusAfterError()),
    openSettings() {
      scanner.openSettings().catch((error) => console.warn('openSettings failed.', error));
    },
  };
}
