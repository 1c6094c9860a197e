import { StyleSheet, View } from 'react-native';

import { tints, type Tint } from '@/theme/colors';
import { radius, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

/** An icon on a tinted square, for light surfaces. */
export function IconBadge({ icon, tint }: { icon: IconName; tint: Tint }) {
  const { background, foreground } = tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.inner + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
