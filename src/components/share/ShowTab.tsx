import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OutgoingTransfer } from '@/hooks/useOutgoingTransfer';
import { sizes, spacing } from '@/theme/tokens';
import { splitIntoFrames } from '@/transfer/frames';
import { encodePayload } from '@/transfer/payload';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SeatTotals } from '../common/SeatTotals';
import { CyclingCode, QUIET_ZONE_RATIO } from './CyclingCode';

const CARD_PADDING = spacing.md;
/** Keeps the whole code and its counter in view in a short window. */
const MAX_HEIGHT_RATIO = 0.46;
/** More totals than this need the width of the quiet zone too. */
const MAX_ALIGNED_SEAT_COUNT = 4;

export function ShowTab({ snapshot, transferId }: OutgoingTransfer) {
  const frames = useMemo(
    () => splitIntoFrames(encodePayload(snapshot), transferId),
    [snapshot, transferId],
  );
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  const codeSize = Math.floor(Math.min(cardWidth - 2 * CARD_PADDING, height * MAX_HEIGHT_RATIO));
  const totalsInsetRatio = snapshot.seats.length > MAX_ALIGNED_SEAT_COUNT ? 0 : QUIET_ZONE_RATIO;

  return (
    <>
      <Card style={styles.card}>
        <CyclingCode frames={frames} size={codeSize} />
        <View style={{ width: codeSize * (1 - 2 * totalsInsetRatio) }}>
          <SeatTotals seats={snapshot.seats} />
        </View>
      </Card>
      <AppText color="secondaryText" align="center" scaling="control" style={styles.hint}>
        On the other phone, choose Receive game and point it at this code.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, padding: CARD_PADDING, paddingBottom: spacing.xl },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
