import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { canAddCounter, getSeatCounters, type CounterDescription } from '@/game/counters';
import { COUNTER_RANGE, LETHAL_POISON, MAX_COUNTERS_PER_SEAT, POISON_RANGE } from '@/game/limits';
import type { CustomCounter } from '@/game/schema';
import { getSeat } from '@/game/seats';
import { useDispatch, useGame } from '@/hooks/useStores';
import { useColors } from '@/theme/colorScheme';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Stepper } from '../common/Stepper';
import { Touchable } from '../common/Touchable';
import { CAUSE_LABELS } from '../gameLabels';
import { ChoicePill } from './ChoicePill';
import { CounterDialog } from './CounterDialog';
import { LethalTotalRow } from './LethalTotalRow';
import { ManagerRow } from './ManagerRow';

const PRESETS: CounterDescription[] = [
  { emoji: '🪙', label: 'Commander tax' },
  { emoji: '⚡', label: 'Energy' },
  { emoji: '⭐', label: 'Experience' },
  { emoji: '☢️', label: 'Rad' },
  { emoji: '🌪️', label: 'Storm' },
  { emoji: '💰', label: 'Treasure' },
];

function CounterRow({ counter, onEdit }: { counter: CustomCounter; onEdit(): void }) {
  const dispatch = useDispatch();
  const { id: counterId, emoji, label, value } = counter;
  return (
    <ManagerRow>
      <Touchable
        testID={`counter-${counterId}-edit`}
        aria-label={`Edit ${label}`}
        onPress={onEdit}
        style={styles.description}
      >
        <AppText variant="heading" scaling="fixed">
          {emoji}
        </AppText>
        <AppText weight="semibold" scaling="compact" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <Icon name="pencil" size="xs" color="secondaryText" />
      </Touchable>
      <Stepper
        testID={`counter-${counterId}`}
        label={label}
        value={value}
        range={COUNTER_RANGE}
        onStep={(delta) => dispatch({ type: 'changeCounter', counterId, delta })}
      />
    </ManagerRow>
  );
}

export function CountersTab({ seatIndex }: { seatIndex: number }) {
  const dispatch = useDispatch();
  const colors = useColors();
  const state = useGame((currentGame) => currentGame);
  // The dialog adds a counter if `counter` is undefined.
  const [dialog, setDialog] = useState<{ counter?: CustomCounter } | null>(null);
  const counters = getSeatCounters(state, seatIndex);
  const canAdd = canAddCounter(state, seatIndex);
  const unusedPresets = PRESETS.filter((preset) =>
    counters.every((counter) => counter.label !== preset.label),
  );

  return (
    <>
      <LethalTotalRow
        testID="poison"
        leading={<Icon name={CAUSE_LABELS.poison.icon} color="gain" />}
        title="Poison"
        label="poison"
        value={getSeat(state, seatIndex).poison}
        range={POISON_RANGE}
        lethalTotal={LETHAL_POISON}
        barColor={colors.gain}
        onStep={(delta) => dispatch({ type: 'changePoison', seatIndex, delta })}
      />
      {counters.map((counter) => (
        <CounterRow key={counter.id} counter={counter} onEdit={() => setDialog({ counter })} />
      ))}
      {canAdd && (
        <View style={styles.presets}>
          {unusedPresets.map((preset) => (
            <ChoicePill
              key={preset.label}
              aria-label={`Add ${preset.label}`}
              label={`${preset.emoji} ${preset.label}`}
              onPress={() => dispatch({ type: 'addCounter', seatIndex, ...preset })}
            />
          ))}
        </View>
      )}
      <Button
        testID="add-counter"
        variant="secondary"
        size="compact"
        icon={canAdd ? 'plus' : undefined}
        label={canAdd ? 'Add your own counter' : 'No room for another counter'}
        disabled={!canAdd}
        onPress={() => setDialog({})}
      />
      {!canAdd && (
        <AppText variant="caption" color="secondaryText" scaling="control" align="center">
          {MAX_COUNTERS_PER_SEAT} counters is the limit. Delete one to add another.
        </AppText>
      )}
      {dialog && (
        <CounterDialog
          seatIndex={seatIndex}
          counter={dialog.counter}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
});
