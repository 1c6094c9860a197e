import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getGameElapsedMs } from '@/game/clock';
import type { GameState } from '@/game/schema';
import { getLiveSeats } from '@/game/seats';
import { canUndo } from '@/game/undo';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import { useDispatch, useGame } from '@/hooks/useStores';
import { gradients, schemeColors } from '@/theme/colors';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Backdrop } from '../common/Backdrop';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { GradientView } from '../common/GradientView';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatDuration, formatInteger } from '../formatting';

/** The banner accepts input after this long without a touch. */
export const INPUT_GUARD_MS = 700;

export function getResultTitle({ seats }: GameState): string {
  const [winner] = getLiveSeats(seats);
  return winner ? `${winner.name} wins` : 'It’s a draw';
}

function getResultDetails(state: GameState): string {
  const [winner] = getLiveSeats(state.seats);
  return [
    `Turn ${state.game.turnNumber}`,
    formatDuration(getGameElapsedMs(state, state.game.updatedAt)),
    ...(winner ? [`${formatInteger(winner.life)} life left`] : []),
  ].join(' · ');
}

/** Absorbs the rest of the burst of taps that ended the game; each tap extends it. */
function InputGuard() {
  const [touchCount, setTouchCount] = useState(0);
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), INPUT_GUARD_MS);
    return () => clearTimeout(timer);
  }, [touchCount]);

  if (isExpired) return null;
  return (
    <View
      testID="winner-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderStart={() => setTouchCount((count) => count + 1)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface WinnerBannerProps {
  onRematch(): void;
  onGoHome(): void;
  onDismiss(): void;
}

export function WinnerBanner({ onRematch, onGoHome, onDismiss }: WinnerBannerProps) {
  const dispatch = useDispatch();
  const state = useGame((currentGame) => currentGame);
  const isDraw = getLiveSeats(state.seats).length === 0;
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.85 + 0.15 * progress.get() }],
  }));

  return (
    <View style={styles.overlay} onAccessibilityEscape={onDismiss}>
      <Backdrop onPress={onDismiss} />
      <Animated.View testID="winner-banner" style={[styles.banner, entryStyle]}>
        <GradientView colors={gradients.victory} style={styles.result}>
          <Icon name={isDraw ? 'handshake' : 'trophy'} size="xl" color="ink" />
          <AppText role="heading" variant="display" color="ink" scaling="compact" align="center">
            {getResultTitle(state)}
          </AppText>
          <AppText variant="caption" weight="semibold" color="ink" scaling="control" align="center">
            {getResultDetails(state)}
          </AppText>
          <Touchable
            testID="winner-dismiss"
            aria-label="See the table"
            onPress={onDismiss}
            style={styles.dismiss}
          >
            <Icon name="close" color="ink" />
          </Touchable>
        </GradientView>
        <View style={styles.actions}>
          <Button testID="winner-rematch" icon="restore" label="Rematch" onPress={onRematch} />
          <ButtonRow>
            <Button
              testID="winner-undo"
              variant="secondary"
              size="compact"
              icon="undo-variant"
              label="Undo"
              disabled={!canUndo(state)}
              onPress={() => dispatch({ type: 'undo' })}
            />
            <Button
              testID="winner-home"
              variant="secondary"
              size="compact"
              icon="home"
              label="Home"
              onPress={onGoHome}
            />
          </ButtonRow>
        </View>
      </Animated.View>
      <InputGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  banner: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radius.sheet,
    backgroundColor: schemeColors.dark.surface,
    boxShadow: shadows.overlay,
    overflow: 'hidden',
  },
  result: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.xxl },
  dismiss: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { gap: spacing.sm, padding: spacing.lg },
});
