import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import type { ColorToken } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import {
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextScaling,
  type TextVariant,
} from '@/theme/typography';

const LINE_HEIGHT_RATIO = 1.3;

export interface Typography {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** Limits how far the text grows with the text size settings. */
  scaling?: TextScaling;
  align?: TextStyle['textAlign'];
}

/** The style includes the system's font scale, so its user must set `allowFontScaling={false}`. */
export function useTextStyle(typography: Typography) {
  const { variant = 'body', weight, color = 'text', scaling = 'flowing', align } = typography;
  const fontSize = textVariants[variant].fontSize * useTextScale(scaling);
  return {
    color: useColors()[color],
    fontFamily: fontFamilies[weight ?? textVariants[variant].weight],
    fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: align,
  } satisfies TextStyle;
}

export function AppText(props: Typography & TextProps) {
  const { variant, weight, color, scaling, align, style, ...textProps } = props;
  const textStyle = useTextStyle({ variant, weight, color, scaling, align });
  const lineHeight = Math.ceil(textStyle.fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text {...textProps} allowFontScaling={false} style={[textStyle, { lineHeight }, style]} />
  );
}
