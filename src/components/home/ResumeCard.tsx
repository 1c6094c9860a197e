import { StyleSheet, View } from 'react-native';

import type { GameSummary } from '@/game/summary';
import { gradients } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { GradientView } from '../common/GradientView';
import { Icon } from '../common/Icon';
import { SeatTotals } from '../common/SeatTotals';
import { Touchable } from '../common/Touchable';
import { formatAge } from '../formatting';

interface ResumeCardProps {
  summary: GameSummary;
  now: number;
  onPress(): void;
}

export function ResumeCard({ summary, now, onPress }: ResumeCardProps) {
  return (
    <Touchable testID="resume-game" onPress={onPress} style={useCardStyle()}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" weight="bold">
            Resume game
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Turn {summary.turnNumber} · played {formatAge(summary.updatedAt, now)}
          </AppText>
        </View>
        <GradientView colors={gradients.primary} style={styles.playBadge}>
          <Icon name="play" size="lg" color="white" />
        </GradientView>
      </View>
      <SeatTotals seats={summary.seats} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  playBadge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
