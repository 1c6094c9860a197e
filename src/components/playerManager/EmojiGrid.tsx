import { StyleSheet, View } from 'react-native';

import { useSelectionStyle } from '@/theme/colorScheme';
import { radius, sizes } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export const DEFAULT_EMOJI = '🎲';

const EMOJI_ROWS = [
  [DEFAULT_EMOJI, '🔥', '💧', '🌳', '☀️', '💀'],
  ['⚔️', '🛡️', '🐉', '🧟', '🐿️', '🔮'],
  ['💎', '🍗', '🔍', '🩸', '🎟️', '⏳'],
];

export function EmojiGrid({ value, onChange }: { value: string; onChange(emoji: string): void }) {
  const selectionStyle = useSelectionStyle();
  return (
    <View role="radiogroup">
      {EMOJI_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((emoji) => (
            <Touchable
              key={emoji}
              role="radio"
              aria-label={emoji}
              aria-checked={emoji === value}
              onPress={() => onChange(emoji)}
              style={[styles.cell, emoji === value && selectionStyle]}
            >
              <AppText variant="title" scaling="fixed">
                {emoji}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
