import { StyleSheet, View } from 'react-native';

import type { Rectangle } from '@/game/layouts';
import { gradients } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { GestureButton } from '../common/GestureButton';
import { GradientView } from '../common/GradientView';
import { Icon, type IconName } from '../common/Icon';
import { toPositionStyle } from './tableGeometry';

export const STATUS_STRIP_HEIGHT = sizes.touchTarget;

interface StatusStripProps {
  /** The strip lies directly above this area. */
  tableArea: Rectangle;
  icon: IconName;
  text: string;
  action: { label: string; onTap(): void; testID: string };
}

/** Says why the clock has stopped, without covering a panel. */
export function StatusStrip({ tableArea, icon, text, action }: StatusStripProps) {
  const box = { ...tableArea, y: tableArea.y - STATUS_STRIP_HEIGHT, height: STATUS_STRIP_HEIGHT };
  return (
    <View style={[toPositionStyle(box), styles.strip]}>
      <Icon name={icon} color="designation" />
      <AppText weight="semibold" scaling="control" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <GestureButton {...action} style={styles.target}>
        <GradientView colors={gradients.primary} style={styles.pill}>
          <AppText variant="caption" weight="semibold" color="white" scaling="control">
            {action.label}
          </AppText>
        </GradientView>
      </GestureButton>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  target: { height: STATUS_STRIP_HEIGHT, paddingVertical: spacing.xs },
  pill: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
