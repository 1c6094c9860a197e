import { useContext } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, type ColorToken } from '@/theme/colors';
import { ColorSchemeContext, useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  secondary: 'selectionText',
  destructive: 'loss',
} satisfies Record<string, ColorToken>;

const SIZES = {
  regular: { minHeight: sizes.button, textVariant: 'heading', iconSize: 'md', scaling: 'control' },
  compact: {
    minHeight: sizes.touchTarget,
    textVariant: 'body',
    iconSize: 'sm',
    scaling: 'compact',
  },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, style, ...touchableProps } = props;
  const colors = useColors();
  const isLight = useContext(ColorSchemeContext) === 'light';
  const { minHeight, textVariant, iconSize, scaling } = SIZES[size];
  const color = CONTENT_COLORS[variant];
  const variantStyle: ViewStyle =
    variant === 'primary'
      ? { boxShadow: isLight ? shadows.primary : undefined }
      : { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1.5 };

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, { minHeight }, variantStyle, style]}
    >
      {variant === 'primary' && <GradientView colors={gradients.primary} style={styles.fill} />}
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={textVariant}
        weight="semibold"
        color={color}
        scaling={scaling}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.control },
  label: { flexShrink: 1 },
});
