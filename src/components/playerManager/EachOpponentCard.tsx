import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAction } from '@/game/actions';
import { clampToRange, EACH_OPPONENT_RANGE } from '@/game/limits';
import type { Seat } from '@/game/schema';
import { getSeat } from '@/game/seats';
import { useServices } from '@/hooks/useServices';
import { useDispatch, useGame } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SeatDot } from '../common/SeatDot';
import { Stepper } from '../common/Stepper';
import { formatInteger } from '../formatting';
import { ManagerRow } from './ManagerRow';

function LifePreview({ seat, nextSeat }: { seat: Seat; nextSeat: Seat }) {
  const isChanged = nextSeat.life !== seat.life;
  return (
    <View testID={`each-opponent-preview-${seat.index}`} accessible style={styles.row}>
      <SeatDot color={seat.color} size="sm" />
      <AppText
        variant="caption"
        weight="medium"
        color={seat.knockedOut ? 'secondaryText' : 'text'}
        scaling="control"
        numberOfLines={1}
        style={styles.title}
      >
        {seat.name}
      </AppText>
      {nextSeat.knockedOut && (
        <Icon name="skull" size="xs" color={isChanged ? 'loss' : 'secondaryText'} />
      )}
      <AppText
        variant="caption"
        weight="semibold"
        color={isChanged || seat.knockedOut ? 'secondaryText' : 'text'}
        scaling="control"
      >
        {formatInteger(seat.life)}
      </AppText>
      {isChanged && <Icon name="arrow-right" size="xs" />}
      {isChanged && (
        <AppText variant="caption" weight="bold" color="loss" scaling="control">
          {formatInteger(nextSeat.life)}
        </AppText>
      )}
    </View>
  );
}

export function EachOpponentCard({ seatIndex }: { seatIndex: number }) {
  const services = useServices();
  const dispatch = useDispatch();
  const state = useGame((currentGame) => currentGame);
  const [amount, setAmount] = useState(EACH_OPPONENT_RANGE.min);
  const action = { type: 'reduceOpponentLife', seatIndex, amount } as const;
  const previewState = applyAction(state, action, state.game.updatedAt);

  return (
    <ManagerRow isColumn>
      <View style={styles.row}>
        <AppText weight="semibold" scaling="compact" style={styles.title}>
          Each opponent loses
        </AppText>
        <Stepper
          testID="each-opponent"
          label="life that each opponent loses"
          value={amount}
          range={EACH_OPPONENT_RANGE}
          onStep={(delta) => setAmount((value) => clampToRange(value + delta, EACH_OPPONENT_RANGE))}
        />
      </View>
      {state.seats.map((seat) => (
        <LifePreview key={seat.id} seat={seat} nextSeat={getSeat(previewState, seat.index)} />
      ))}
      <Button
        testID="each-opponent-apply"
        size="compact"
        label="Apply"
        disabled={previewState === state}
        onPress={() => {
          dispatch(action);
          services.playHaptic('medium');
        }}
        style={styles.apply}
      />
    </ManagerRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  apply: { marginVertical: spacing.xs },
});
