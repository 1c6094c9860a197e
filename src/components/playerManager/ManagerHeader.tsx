import { StyleSheet, View } from 'react-native';

import { useSeat } from '@/hooks/useStores';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { SeatGradient } from '../common/GradientView';
import { IconButton, useRoundButtonStyle } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { formatInteger } from '../formatting';
import { UndoButton } from '../table/UndoButton';

interface ManagerHeaderProps {
  seatIndex: number;
  onPressLife(): void;
  onClose(): void;
}

export function ManagerHeader({ seatIndex, onPressLife, onClose }: ManagerHeaderProps) {
  const { name, color, life, knockedOut } = useSeat(seatIndex, (seat) => seat);
  const lifeText = formatInteger(life);
  return (
    <View style={styles.header}>
      <Touchable
        testID="manager-life"
        aria-label={`${life} life. Enter an exact amount`}
        onPress={onPressLife}
      >
        <SeatGradient color={color} style={styles.life}>
          <AppText
            variant={lifeText.length > 2 ? 'title' : 'display'}
            weight="bold"
            color="ink"
            scaling="fixed"
          >
            {lifeText}
          </AppText>
        </SeatGradient>
      </Touchable>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" weight="bold" scaling="compact" numberOfLines={1}>
          {name}
        </AppText>
        {knockedOut && (
          <AppText variant="label" color="loss" scaling="compact">
            Knocked out
          </AppText>
        )}
      </View>
      <UndoButton testID="manager-undo" style={useRoundButtonStyle()} />
      <IconButton testID="manager-close" icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  life: {
    minWidth: 62,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  titles: { flex: 1 },
});
