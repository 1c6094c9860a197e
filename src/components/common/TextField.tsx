import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AppText, useTextStyle } from './AppText';
import { SectionLabel } from './SectionLabel';

/** A text input in the app's typography, without a frame. */
export function AppTextInput({ style, ...inputProps }: TextInputProps) {
  const colors = useColors();
  const textStyle = useTextStyle({ weight: 'medium', scaling: 'control' });
  return (
    <TextInput
      autoCorrect={false}
      returnKeyType="done"
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...inputProps}
      allowFontScaling={false}
      style={[textStyle, styles.input, style]}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage ? colors.loss : focusColor;
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.frame, { borderColor, backgroundColor: colors.row }]}
      />
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="loss">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: sizes.touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
  field: { gap: spacing.xs },
  frame: { paddingHorizontal: spacing.md, borderRadius: radius.inner, borderWidth: 1.5 },
});
