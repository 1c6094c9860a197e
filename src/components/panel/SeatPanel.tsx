import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Placement, Rectangle } from '@/game/layouts';
import { useGame, useSeat } from '@/hooks/useStores';
import { useTextScale } from '@/hooks/useTextScale';
import { fixedColors } from '@/theme/colors';
import { durationsMs, opacities, radius } from '@/theme/tokens';

import { SeatGradient } from '../common/GradientView';
import type { OpenManager } from '../playerManager/managerTabs';
import { RotatedFrame } from '../table/RotatedFrame';
import { toPlayerSize, toPositionStyle } from '../table/tableGeometry';
import { LifeNumeral } from './LifeNumeral';
import { LifeToast } from './LifeToast';
import { PanelFooter } from './PanelFooter';
import { PanelHalf } from './PanelHalf';
import { getPanelLayout } from './panelLayout';
import { PanelSign } from './PanelSign';

const OUTLINE_WIDTH = 3.5;

interface SeatPanelProps {
  seatIndex: number;
  placement: Placement;
  /** Areas that the table controls cover, in the player's frame. */
  obstacles: Rectangle[];
  onOpenManager: OpenManager;
}

/** It does not subscribe to life itself, so a tap renders only the numeral and the toast. */
export const SeatPanel = memo(function SeatPanel(props: SeatPanelProps) {
  const { seatIndex, placement, obstacles, onOpenManager } = props;
  const color = useSeat(seatIndex, (seat) => seat.color);
  const name = useSeat(seatIndex, (seat) => seat.name);
  const knockoutReason = useSeat(seatIndex, (seat) => seat.knockoutReason);
  const characterCount = useSeat(seatIndex, (seat) => String(seat.life).length);
  const isActive = useGame((state) => state.game.activeSeatIndex === seatIndex);
  const textScale = useTextScale('flowing');

  const isKnockedOut = knockoutReason !== null;
  const { rotation } = placement;
  const frame = toPlayerSize(placement, rotation);
  const layout = getPanelLayout({ frame, obstacles, characterCount, textScale });
  const halfProps = {
    seatIndex,
    name,
    rotation,
    onSwipeUp: () => onOpenManager(seatIndex, 'damage'),
  };
  const dimStyle = {
    opacity: isKnockedOut ? opacities.knockedOut : 1,
    transitionProperty: 'opacity',
    transitionDuration: useReducedMotion() ? 0 : durationsMs.knockout,
  } as const;

  return (
    <RotatedFrame testID={`seat-${seatIndex}`} placement={placement}>
      <Animated.View
        testID={`seat-${seatIndex}-surface`}
        needsOffscreenAlphaCompositing={isKnockedOut}
        style={[styles.surface, dimStyle]}
      >
        <SeatGradient color={color} style={StyleSheet.absoluteFill} />
        <PanelHalf {...halfProps} direction={-1} />
        <PanelHalf {...halfProps} direction={1} />
        <PanelSign box={layout.minusSign} isPlus={false} />
        <PanelSign box={layout.plusSign} isPlus />
        <View style={[toPositionStyle(layout.line), styles.line]}>
          <LifeNumeral seatIndex={seatIndex} name={name} fontSize={layout.fontSize} />
        </View>
      </Animated.View>
      {isActive && <View style={styles.outline} />}
      <PanelFooter
        seatIndex={seatIndex}
        name={name}
        knockoutReason={knockoutReason}
        isActive={isActive}
        width={frame.width}
        onOpenManager={onOpenManager}
      />
      <LifeToast seatIndex={seatIndex} slot={layout.toast} />
    </RotatedFrame>
  );
});

const styles = StyleSheet.create({
  surface: { flex: 1, flexDirection: 'row', borderRadius: radius.panel, overflow: 'hidden' },
  line: { alignItems: 'center', pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.panel,
    borderWidth: OUTLINE_WIDTH,
    borderColor: fixedColors.white,
    pointerEvents: 'none',
  },
});
