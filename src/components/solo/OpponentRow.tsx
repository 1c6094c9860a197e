import { StyleSheet, View } from 'react-native';

import { LIFE_RANGE } from '@/game/limits';
import { useChangeLife, useGame, useSeat } from '@/hooks/useStores';
import { fixedColors, schemeColors } from '@/theme/colors';
import { opacities, radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { GestureButton } from '../common/GestureButton';
import { SeatDot } from '../common/SeatDot';
import { Stepper } from '../common/Stepper';
import { formatManageLabel } from '../formatting';
import { KnockoutLabel } from '../panel/KnockoutLabel';
import { LifeToast } from '../panel/LifeToast';
import { SeatChips } from '../panel/SeatChips';
import { TurnTimer } from '../panel/TurnTimer';
import type { OpenManager } from '../playerManager/managerTabs';
import { OPPONENT_ROW_HEIGHT } from './soloGeometry';

/** Width of the name and the stepper; the chips get the rest. */
const RESERVED_WIDTH = 276;
/** Relative to the middle of the stepper's left edge, so the toast covers the nearest chip. */
const TOAST_SLOT = { x: -56, y: -15, width: 62, height: 30, fontSize: 17 };

interface OpponentRowProps {
  seatIndex: number;
  width: number;
  onOpenManager: OpenManager;
}

export function OpponentRow({ seatIndex, width, onOpenManager }: OpponentRowProps) {
  const { name, color, life, knockoutReason } = useSeat(seatIndex, (seat) => seat);
  const isActive = useGame((state) => state.game.activeSeatIndex === seatIndex);
  const changeLife = useChangeLife();
  const testID = `seat-${seatIndex}`;
  const dimStyle = knockoutReason && styles.dimmed;

  return (
    <View testID={testID} style={[styles.row, isActive && styles.activeRow]}>
      <GestureButton
        testID={`${testID}-name`}
        label={formatManageLabel(name, isActive)}
        onTap={() => onOpenManager(seatIndex, 'damage')}
        style={styles.nameButton}
      >
        <View style={dimStyle}>
          <SeatDot color={color} size="md" />
        </View>
        <View style={styles.lines}>
          <AppText weight="semibold" scaling="compact" numberOfLines={1}>
            {name}
          </AppText>
          <View style={styles.status}>
            {isActive && <TurnTimer seatIndex={seatIndex} color={fixedColors.designation} />}
            {knockoutReason && (
              <KnockoutLabel seatIndex={seatIndex} reason={knockoutReason} variant="inline" />
            )}
          </View>
        </View>
      </GestureButton>
      <SeatChips
        seatIndex={seatIndex}
        availableWidth={width - RESERVED_WIDTH}
        background="row"
        onOpenManager={onOpenManager}
      />
      <View style={styles.toastAnchor}>
        <LifeToast seatIndex={seatIndex} slot={TOAST_SLOT} />
      </View>
      <View collapsable={false} style={dimStyle}>
        <Stepper
          testID={testID}
          valueTestID={`${testID}-life`}
          label={`life of ${name}`}
          value={life}
          range={LIFE_RANGE}
          onStep={(delta) => changeLife(seatIndex, delta)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: OPPONENT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs + 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: schemeColors.dark.surface,
    backgroundColor: schemeColors.dark.surface,
  },
  activeRow: { borderColor: fixedColors.white },
  nameButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  lines: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toastAnchor: { width: spacing.xs },
  dimmed: { opacity: opacities.knockedOut },
});
