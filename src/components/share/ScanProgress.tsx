import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { FrameDots } from './FrameDots';

/** `receivedFrames` is null until the first frame of a transfer is scanned. */
export function ScanProgress({ receivedFrames }: { receivedFrames: boolean[] | null }) {
  const title = receivedFrames
    ? `${receivedFrames.filter(Boolean).length} of ${receivedFrames.length} parts scanned`
    : 'Scan a game code';
  return (
    <View style={styles.progress}>
      <AppText testID="scan-progress" aria-live="polite" variant="heading" align="center">
        {title}
      </AppText>
      {receivedFrames && <FrameDots filledFlags={receivedFrames} />}
      <AppText color="secondaryText" align="center">
        {receivedFrames
          ? 'Hold steady while the code changes.'
          : 'On the other phone, choose Show game, then fit its code in the frame.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
