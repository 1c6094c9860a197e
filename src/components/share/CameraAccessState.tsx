import { StyleSheet, View } from 'react-native';

import type { CameraAccess, CameraStatus } from '@/hooks/useCameraAccess';
import { sizes, spacing } from '@/theme/tokens';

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
        <View style={styles.page}>
          <View>
            <PageState
              icon="camera-off"
              title="Camera access is off"
              text={EXPLANATION}
              action={{ testID: 'camera-settings', label: 'Open settings', onPress: openSettings }}
            />
          </View>
          {status === 'denied' && (
            <Button {...allowAction} variant="secondary" style={styles.secondAction} />
          )}
        </View>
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

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
  },
  /** Aligns with the action of `PageState`, inside that component's padding. */
  secondAction: { marginHorizontal: spacing.xl, marginTop: -spacing.md },
});
