import { StyleSheet, View } from 'react-native';

import type { KnockoutReason } from '@/game/schema';
import { fixedColors, schemeColors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';
import { fontMetrics } from '@/theme/typography';

import { AppText, useTextStyle } from '../common/AppText';
import { GestureButton } from '../common/GestureButton';
import { Icon } from '../common/Icon';
import { formatManageLabel } from '../formatting';
import type { OpenManager } from '../playerManager/managerTabs';
import { footerStyles } from './footerStyles';
import { KnockoutLabel } from './KnockoutLabel';
import { SeatChips } from './SeatChips';
import { TurnTimer } from './TurnTimer';

const SIDE_MARGIN = 6;
/** Below this panel width, the footer drops its icons and limits the text size. */
const NARROW_WIDTH = 270;
/** Characters of the name that the chips always leave visible. */
const RESERVED_NAME_LENGTH = 8;
const NAME_PARTS_WIDTH = { padding: 20, chevron: 20, timer: 36 };

interface PanelFooterProps {
  seatIndex: number;
  name: string;
  knockoutReason: KnockoutReason | null;
  isActive: boolean;
  width: number;
  onOpenManager: OpenManager;
}

export function PanelFooter(props: PanelFooterProps) {
  const { seatIndex, name, knockoutReason, isActive, width, onOpenManager } = props;
  const isNarrow = width < NARROW_WIDTH;
  const color = knockoutReason && !isActive ? 'white' : 'ink';
  const scaling = isNarrow ? 'fixed' : 'control';
  const typography = { variant: 'caption', weight: 'semibold', color, scaling } as const;
  const { fontSize } = useTextStyle(typography);
  const reservedNameWidth =
    Math.min(name.length, RESERVED_NAME_LENGTH) * fontMetrics.averageLetterWidth * fontSize +
    NAME_PARTS_WIDTH.padding +
    (isNarrow ? 0 : NAME_PARTS_WIDTH.chevron) +
    (isActive ? NAME_PARTS_WIDTH.timer : 0);

  return (
    <View style={styles.footer}>
      <GestureButton
        testID={`seat-${seatIndex}-name`}
        label={formatManageLabel(name, isActive)}
        onTap={() => onOpenManager(seatIndex, 'damage')}
        style={[footerStyles.target, styles.shrinking]}
      >
        <View style={[footerStyles.pill, styles.namePill, isActive && styles.activePill]}>
          {!isNarrow && <Icon name="chevron-up" size="sm" color={color} />}
          <AppText {...typography} numberOfLines={1} style={styles.shrinking}>
            {name}
          </AppText>
          {isActive && <TurnTimer seatIndex={seatIndex} color={schemeColors.light.primary} />}
        </View>
      </GestureButton>
      <View style={styles.status}>
        <SeatChips
          seatIndex={seatIndex}
          availableWidth={width - 2 * SIDE_MARGIN - reservedNameWidth}
          background="seat"
          onOpenManager={onOpenManager}
        />
        {knockoutReason && (
          <View
            style={[
              footerStyles.pill,
              styles.knockoutPill,
              { maxWidth: width * (isNarrow ? 0.5 : 0.6) },
            ]}
          >
            <KnockoutLabel
              seatIndex={seatIndex}
              reason={knockoutReason}
              variant={isNarrow ? 'narrow' : 'wide'}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    bottom: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  shrinking: { flexShrink: 1 },
  namePill: { gap: spacing.xs + 1, overflow: 'hidden' },
  activePill: { backgroundColor: fixedColors.white },
  status: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  knockoutPill: {
    marginRight: 2,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm + 2,
    backgroundColor: fixedColors.ink,
    pointerEvents: 'none',
  },
});
