import type { CameraAccess, CameraStatus } from '@/hooks/useCameraAccess';

import { Button } from '../common/Button';
import { PageState } from '../common/PageState';

const EXPLANATION = 'Tallyheart uses the camera only to read a game code. Nothing is recorded.';

interface CameraAccessStateProps extends CameraAccess {
  status: Exclude<CameraStatus, 'checking' | 'granted'>;
}

/** Says why the camera is not running, and offers the next step. */
export function CameraAccessState(props: CameraAccessStateProps) {
  const { status, checkPermission, requestPermission, openSettings } = props;
  const allowAction = { testID: 'camera-allow', label: 'Allow camera', onPress: requestPermission };

  switch (status) {
    case 'undetermined':
      return (
        <PageState icon="camera" title="Scan a game code" text={EXPLANATION} action={allowAction} />
      );
    case 'denied':
    case 'blocked':
      return (
        <>
          <PageState
            icon="camera-off"
            title="Camera access is off"
            text={EXPLANATION}
            action={{ testID: 'camera-settings', label: 'Open settings', onPress: openSettings }}
          />
          {status === 'denied' && <Button {...allowAction} variant="secondary" />}
        </>
      );
    case 'unavailable':
      return (
        <PageState
          icon="camera-off"
          title="No camera available"
          text="This device has no camera, or another app is using it."
          action={{ testID: 'camera-retry', label: 'Try again', onPress: checkPermission }}
        />
      );
  }
}
