import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/reference/search';
import { useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { AppTextInput } from '../common/TextField';
import { Touchable } from '../common/Touchable';

const BORDER_WIDTH = 2;

interface SearchFieldProps {
  query: string;
  placeholder: string;
  onChange(query: string): void;
}

export function SearchField({ query, placeholder, onChange }: SearchFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, { borderColor, backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="secondaryText" />
      <AppTextInput
        testID="reference-input"
        role="searchbox"
        aria-label="Search cards, keywords and rules"
        value={query}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable
          testID="reference-clear"
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size="sm" color="secondaryText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
    boxShadow: shadows.card,
  },
  input: { flex: 1 },
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
