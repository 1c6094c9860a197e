import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { describeSymbols, splitSegments } from '@/reference/segments';
import { iconSizes } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { ManaSymbol } from './ManaSymbol';

const SYMBOL_GAP = 2;
const DIAMETERS = { row: iconSizes.sm + 1, title: iconSizes.md };

export function ManaCost({ cost, size }: { cost: string; size: keyof typeof DIAMETERS }) {
  const diameter = Math.round(DIAMETERS[size] * useTextScale('compact'));
  if (cost === '') return null;
  return (
    <View accessible role="img" aria-label={describeSymbols(cost)} style={styles.cost}>
      {splitSegments(cost).map(({ text, symbol }, index) =>
        symbol ? (
          <ManaSymbol key={index} symbol={symbol} diameter={diameter} />
        ) : (
          <AppText key={index} variant="caption" color="secondaryText" scaling="compact">
            {text.trim()}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cost: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SYMBOL_GAP,
  },
});
