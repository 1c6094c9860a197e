import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/theme/tokens';

export const PILL_HEIGHT = 30;

/** A footer control is a pill inside a full-size touch target. */
export const footerStyles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs - 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
