import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { FrameDots } from './FrameDots';

export const FRAME_DURATION_MS = 700;
/** Of the code's size, per side. It exceeds four modules from QR version 10 up. */
export const QUIET_ZONE_RATIO = 0.062;

/** Black on white, the library's default, gives scanners the most contrast. */
const FrameCode = memo(function FrameCode({ frame, size }: { frame: string; size: number }) {
  // The library adds `quietZone` around `size`, then scales the result back to `size`.
  const quietZone = (size * QUIET_ZONE_RATIO) / (1 - 2 * QUIET_ZONE_RATIO);
  return <QRCode value={frame} ecl="L" size={size} quietZone={quietZone} />;
});

/**
 * Shows `frames` in a loop. Generating a code is expensive, so each one is mounted at its first
 * turn and afterwards only hidden and shown.
 */
export function CyclingCode({ frames, size }: { frames: string[]; size: number }) {
  const [stepCount, setStepCount] = useState(0);
  const isCycling = frames.length > 1;
  const currentIndex = stepCount % frames.length;

  // The timeout starts after each render, so generation does not shorten a frame's turn.
  useEffect(() => {
    if (!isCycling) return;
    const timer = setTimeout(() => setStepCount(stepCount + 1), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCycling, stepCount]);

  return (
    <>
      <View
        testID="qr-code"
        accessible
        role="img"
        aria-label="Game code"
        style={{ width: size, height: size }}
      >
        {frames.slice(0, stepCount + 1).map((frame, frameIndex) => (
          <View
            key={frame}
            testID={frameIndex === currentIndex ? 'qr-frame' : undefined}
            collapsable={false}
            style={[StyleSheet.absoluteFill, frameIndex !== currentIndex && styles.hidden]}
          >
            <FrameCode frame={frame} size={size} />
          </View>
        ))}
      </View>
      {isCycling && (
        <View style={styles.counter}>
          <FrameDots filledFlags={frames.map((_, frameIndex) => frameIndex === currentIndex)} />
          <AppText testID="qr-counter" variant="caption" weight="semibold" scaling="control">
            {`${currentIndex + 1} of ${frames.length}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
});
