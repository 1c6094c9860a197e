import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToRange, LIFE_RANGE } from '@/game/limits';
import { useServices } from '@/hooks/useServices';
import { useChangeLife, useSeat } from '@/hooks/useStores';
import { schemeColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatInteger } from '../formatting';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

const OPERATIONS = [
  { id: 'gain', label: 'Gain', color: 'gain', getDelta: (amount: number) => amount },
  { id: 'lose', label: 'Lose', color: 'loss', getDelta: (amount: number) => -amount },
  {
    id: 'set',
    label: 'Set',
    color: 'text',
    getDelta: (amount: number, life: number) => amount - life,
  },
] as const;

interface KeyProps {
  id: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
  children: ReactNode;
}

function Key({ id, label, ...touchableProps }: KeyProps) {
  return (
    <Touchable {...touchableProps} testID={`keypad-${id}`} aria-label={label} style={styles.key} />
  );
}

/** Enters an exact amount. The system keyboard cannot face a rotated player. */
export function LifeKeypad({ seatIndex, onDone }: { seatIndex: number; onDone(): void }) {
  const services = useServices();
  const life = useSeat(seatIndex, (seat) => seat.life);
  const changeLife = useChangeLife();
  const [amount, setAmount] = useState<number | null>(null);

  function appendDigit(digit: number) {
    const newAmount = (amount ?? 0) * 10 + digit;
    if (newAmount <= LIFE_RANGE.max) setAmount(newAmount);
  }

  function applyDelta(delta: number) {
    changeLife(seatIndex, delta);
    services.playHaptic('medium');
    onDone();
  }

  const renderDigit = (digit: number) => (
    <Key key={digit} id={String(digit)} label={String(digit)} onPress={() => appendDigit(digit)}>
      <AppText variant="title" weight="semibold" scaling="compact">
        {digit}
      </AppText>
    </Key>
  );

  return (
    <View testID="keypad" style={styles.column}>
      <View style={styles.display}>
        {amount === null ? (
          <AppText color="secondaryText" scaling="control">
            Enter an amount
          </AppText>
        ) : (
          <AppText testID="keypad-amount" aria-live="polite" variant="display" scaling="fixed">
            {amount}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <View style={[styles.column, styles.digits]}>
          {DIGIT_ROWS.map((digits, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {digits.map(renderDigit)}
            </View>
          ))}
          <View style={styles.row}>
            <Key id="cancel" label="Cancel" onPress={onDone}>
              <Icon name="keyboard-close" color="secondaryText" />
            </Key>
            {renderDigit(0)}
            <Key
              id="delete"
              label="Delete digit"
              onPress={() => setAmount(Math.floor((amount ?? 0) / 10) || null)}
            >
              <Icon name="backspace-outline" color="secondaryText" />
            </Key>
          </View>
        </View>
        <View style={styles.column}>
          {OPERATIONS.map(({ id, label, color, getDelta }) => {
            const delta = getDelta(amount ?? 0, life);
            return (
              <Key
                key={id}
                id={id}
                label={label}
                disabled={amount === null}
                onPress={() => applyDelta(delta)}
              >
                <AppText variant="heading" weight="bold" color={color} scaling="compact">
                  {label}
                </AppText>
                {amount !== null && (
                  <AppText variant="label" color="secondaryText" scaling="compact">
                    to {formatInteger(clampToRange(life + delta, LIFE_RANGE))}
                  </AppText>
                )}
              </Key>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs + 2 },
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs + 2 },
  digits: { flex: 2.6 },
  display: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: schemeColors.dark.track,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: schemeColors.dark.control,
  },
});
