import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useColors } from '@/theme/colorScheme';
import { iconSizes } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 'md', color = 'text', style }: IconProps) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={useColors()[color]}
      style={style}
    />
  );
}
