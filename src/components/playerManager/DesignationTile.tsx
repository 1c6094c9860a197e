import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Seat } from '@/game/schema';
import { useColors } from '@/theme/colorScheme';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { SeatDot } from '../common/SeatDot';
import { Touchable } from '../common/Touchable';

interface DesignationTileProps extends Omit<
  ComponentProps<typeof Touchable>,
  'style' | 'children'
> {
  icon: IconName;
  label: string;
  fillColor: 'row' | 'designation' | 'night';
  /** The holder, if it is not the manager's seat. */
  otherHolder?: Seat;
}

export function DesignationTile(props: DesignationTileProps) {
  const { icon, label, fillColor, otherHolder, ...touchableProps } = props;
  const backgroundColor = useColors()[fillColor];
  const color = fillColor === 'row' ? 'text' : 'ink';
  return (
    <Touchable
      {...touchableProps}
      aria-label={otherHolder ? `${label}, held by ${otherHolder.name}` : label}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} size="lg" color={color} />
      <AppText variant="label" color={color} scaling="compact">
        {label}
      </AppText>
      {otherHolder && (
        <View style={styles.holder}>
          <SeatDot color={otherHolder.color} size="sm" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  holder: { position: 'absolute', top: spacing.xs + 2, right: spacing.xs + 2 },
});
