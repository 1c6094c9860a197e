import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rectangle } from '@/game/layouts';
import { useLibraryStore, useSettingsStore } from '@/hooks/useStores';
import { schemeColors, type ColorToken } from '@/theme/colors';
import { radius, shadows, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { toPositionStyle } from './tableGeometry';

export const HINT_DURATION_MS = 4_000;

const HINTS: { icon: IconName; text: string }[] = [
  { icon: 'gesture-tap-hold', text: 'Tap − or + for 1, hold for 10' },
  { icon: 'gesture-swipe-up', text: 'Swipe up on your panel for more' },
  { icon: 'chart-donut', text: 'Hold the turn button for the wheel' },
];

interface NoticeProps {
  icon: IconName;
  color: ColorToken;
  text: string;
  testID: string;
}

function Notice({ icon, color, text, testID }: NoticeProps) {
  return (
    <View testID={testID} aria-live="polite" style={styles.notice}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="caption" weight="semibold" scaling="compact" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function Hints() {
  const updateSettings = useSettingsStore((store) => store.updateSettings);
  const [hintIndex, setHintIndex] = useState(0);
  const hint = HINTS[hintIndex];

  // The hints count as seen from the start, so that leaving early does not repeat them.
  useEffect(() => updateSettings({ hasSeenHints: true }), [updateSettings]);

  useEffect(() => {
    if (!hint) return;
    const timer = setTimeout(() => setHintIndex((index) => index + 1), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hint]);

  return hint ? <Notice testID="hint" color="designation" {...hint} /> : null;
}

/** Messages at the top of the table. Touches pass through them. */
export function TableNotices({ area }: { area: Rectangle }) {
  const hasWriteFailed = useLibraryStore((store) => store.hasWriteFailed);
  const [isFirstGame] = useState(!useSettingsStore((store) => store.settings.hasSeenHints));
  return (
    <View style={[toPositionStyle(area), styles.notices]}>
      {hasWriteFailed && (
        <Notice testID="not-saved" icon="content-save-alert" color="loss" text="Not saved" />
      )}
      {isFirstGame && <Hints />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { alignItems: 'center', gap: spacing.xs, padding: spacing.md, pointerEvents: 'none' },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: schemeColors.dark.background,
    boxShadow: shadows.overlay,
  },
  text: { flexShrink: 1 },
});
