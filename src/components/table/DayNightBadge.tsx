import { StyleSheet, View } from 'react-native';

import { useGame } from '@/hooks/useStores';
import { fixedColors, schemeColors } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { DAY_NIGHT_LABELS } from '../gameLabels';

const DIAMETER = 28;

export function DayNightBadge() {
  const dayNight = useGame((state) => state.game.dayNight);
  if (dayNight === 'none') return null;
  const { label, icon } = DAY_NIGHT_LABELS[dayNight];
  const backgroundColor = dayNight === 'day' ? fixedColors.designation : fixedColors.night;
  return (
    <View
      testID="day-night"
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, { backgroundColor }]}
    >
      <Icon name={icon} size="sm" color="ink" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: schemeColors.dark.background,
    pointerEvents: 'none',
  },
});
