import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { useStores } from '@/hooks/useStores';
import { fixedColors } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import { iconSizes } from '@/theme/tokens';

import { AppText, useTextStyle } from '../common/AppText';
import { GestureButton } from '../common/GestureButton';
import { Icon } from '../common/Icon';
import type { OpenManager } from '../playerManager/managerTabs';
import { collapseChips, getSeatChips, type Chip } from './chips';
import { footerStyles } from './footerStyles';

const CHIP_TYPOGRAPHY = { variant: 'caption', weight: 'bold', scaling: 'compact' } as const;

interface SeatChipsProps {
  seatIndex: number;
  availableWidth: number;
  /** Whether the chips lie on the seat's color or on a dark row. */
  background: 'seat' | 'row';
  onOpenManager: OpenManager;
}

function ChipPill({ chip, background }: { chip: Chip; background: SeatChipsProps['background'] }) {
  const colors = useColors();
  const isOnSeat = background === 'seat';
  const seatBackground = chip.accentColor ? fixedColors.ink : fixedColors.inkFaint;
  const backgroundColor = isOnSeat ? seatBackground : colors.control;
  const color = chip.accentColor ?? (isOnSeat ? fixedColors.ink : colors.text);
  return (
    <View style={[footerStyles.pill, { backgroundColor }]}>
      {chip.icon && <Icon name={chip.icon} style={[styles.icon, { color }]} />}
      {chip.emoji && (
        <AppText variant="caption" scaling="fixed" style={{ color }}>
          {chip.emoji}
        </AppText>
      )}
      {chip.text ? (
        <AppText {...CHIP_TYPOGRAPHY} style={{ color }}>
          {chip.text}
        </AppText>
      ) : null}
      {chip.isInactive && <View style={[styles.slash, { backgroundColor: color }]} />}
    </View>
  );
}

function useSeatChips(seatIndex: number): Chip[] {
  const { gameStore } = useStores();
  return useStoreWithEqualityFn(
    gameStore,
    ({ currentGame, pendingCauses }) =>
      currentGame ? getSeatChips(currentGame, seatIndex, pendingCauses[seatIndex]) : [],
    (first, second) =>
      first.length === second.length && first.every((chip, index) => shallow(chip, second[index])),
  );
}

export function SeatChips({
  seatIndex,
  availableWidth,
  background,
  onOpenManager,
}: SeatChipsProps) {
  const { fontSize } = useTextStyle(CHIP_TYPOGRAPHY);
  return collapseChips(useSeatChips(seatIndex), availableWidth, fontSize).map((chip) => (
    <GestureButton
      key={chip.id}
      testID={`seat-${seatIndex}-${chip.id}`}
      label={chip.label}
      onTap={() => onOpenManager(seatIndex, chip.tab)}
      style={footerStyles.target}
    >
      <ChipPill chip={chip} background={background} />
    </GestureButton>
  ));
}

const styles = StyleSheet.create({
  icon: { fontSize: iconSizes.sm - 1 },
  slash: { position: 'absolute', width: 24, height: 2, transform: [{ rotate: '-45deg' }] },
});
