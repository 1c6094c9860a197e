import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { RejectionReason } from '@/transfer/FrameAssembler';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';

const INVALID_CODE_MESSAGE = {
  icon: 'qrcode-remove',
  tint: 'red',
  title: 'Not a game code',
  text: 'Try the one in Show game.',
} as const;

const MESSAGES = {
  invalidFrame: INVALID_CODE_MESSAGE,
  invalidPayload: INVALID_CODE_MESSAGE,
  unsupportedVersion: {
    icon: 'update',
    tint: 'amber',
    title: 'Update the app',
    text: 'This code is from another version of Tallyheart. Update both phones.',
  },
} as const;

export function RejectionNotice({ reason }: { reason: RejectionReason }) {
  const { icon, tint, title, text } = MESSAGES[reason];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${text}`);
  }, [title, text]);

  return (
    <Card testID="scan-rejection" accessible role="alert" style={styles.card}>
      <IconBadge icon={icon} tint={tint} />
      <View style={styles.message}>
        <AppText weight="semibold" scaling="control">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" scaling="control">
          {text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  message: { flex: 1 },
});
