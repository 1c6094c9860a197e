import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getGameElapsedMs } from '@/game/clock';
import { useElapsedSeconds } from '@/hooks/useElapsedSeconds';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useGame } from '@/hooks/useStores';
import { fixedColors, gradients, schemeColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { GestureButton, getButtonProps } from '../common/GestureButton';
import { Icon } from '../common/Icon';
import { SectionLabel } from '../common/SectionLabel';
import { formatTimer } from '../formatting';
import { createCenteredRectangle, toPositionStyle, type Point } from '../table/tableGeometry';
import type { TurnWheelController } from './useTurnWheel';
import {
  getSectorPath,
  getWheelPoint,
  HUB_RADIUS,
  WHEEL_RADIUS,
  WHEEL_SECTORS,
} from './wheelGeometry';

const WHEEL_SIZE = { width: 2 * WHEEL_RADIUS, height: 2 * WHEEL_RADIUS };
const SECTOR_GAP = 4;
const LABEL_SIZE = { width: 100, height: 64 };
const LABEL_DISTANCE = (WHEEL_RADIUS + HUB_RADIUS) / 2 - 2;

function GameClock() {
  return (
    <AppText testID="game-clock" variant="title" scaling="compact">
      {formatTimer(useElapsedSeconds(getGameElapsedMs))}
    </AppText>
  );
}

function WheelSectors({ highlightedSector }: Pick<TurnWheelController, 'highlightedSector'>) {
  const { background, control } = schemeColors.dark;
  return (
    <Svg {...WHEEL_SIZE}>
      <Circle cx={WHEEL_RADIUS} cy={WHEEL_RADIUS} r={WHEEL_RADIUS} fill={background} />
      {WHEEL_SECTORS.map((sector, sectorIndex) => (
        <Path
          key={sector}
          d={getSectorPath(sectorIndex, WHEEL_RADIUS - SECTOR_GAP / 2)}
          fill={sector === highlightedSector ? gradients.primary[0] : control}
          stroke={background}
          strokeWidth={SECTOR_GAP}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

/** Reports a tap's position in window coordinates. */
function usePointTap(onTap: (point: Point) => void) {
  const handleTap = useLatestCallback(onTap);
  return useMemo(
    () =>
      Gesture.Tap()
        .onStart((event) => handleTap({ x: event.absoluteX, y: event.absoluteY }))
        .runOnJS(true),
    [handleTap],
  );
}

interface TurnWheelProps {
  controller: TurnWheelController;
  /** The center of the turn button, from which the wheel scales out. */
  origin: Point;
  onClose(): void;
}

export function TurnWheel({ controller, origin, onClose }: TurnWheelProps) {
  const { center, actions, highlightedSector, runSector } = controller;
  const turnNumber = useGame((state) => state.game.turnNumber);
  const backdropTap = usePointTap(controller.selectAt);
  const discTap = usePointTap(controller.selectAt);
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (1 - progress.get()) * (origin.x - center.x) },
      { translateY: (1 - progress.get()) * (origin.y - center.y) },
      { scale: 0.2 + 0.8 * progress.get() },
    ],
  }));

  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <GestureDetector gesture={backdropTap}>
        <View
          {...getButtonProps('Close the wheel', { testID: 'wheel-backdrop', onTap: onClose })}
          style={styles.backdrop}
        />
      </GestureDetector>
      <Animated.View
        testID="wheel"
        style={[toPositionStyle(createCenteredRectangle(center, WHEEL_SIZE)), entryStyle]}
      >
        <GestureDetector gesture={discTap}>
          <View collapsable={false}>
            <WheelSectors highlightedSector={highlightedSector} />
            <View style={styles.hub}>
              <SectionLabel>{`Turn ${turnNumber}`}</SectionLabel>
              <GameClock />
            </View>
          </View>
        </GestureDetector>
        {WHEEL_SECTORS.map((sector, sectorIndex) => {
          const { label, icon, disabled } = actions[sector];
          const box = createCenteredRectangle(
            getWheelPoint(sectorIndex, LABEL_DISTANCE),
            LABEL_SIZE,
          );
          return (
            <GestureButton
              key={sector}
              testID={`wheel-${sector}`}
              label={label}
              disabled={disabled}
              onTap={() => runSector(sector)}
              style={[toPositionStyle(box), styles.label]}
            >
              <Icon name={icon} size="lg" />
              <AppText variant="caption" weight="semibold" scaling="fixed">
                {label}
              </AppText>
            </GestureButton>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.scrim },
  hub: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
