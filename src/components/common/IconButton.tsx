import { StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '@/theme/colorScheme';
import { radius, shadows, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export function useRoundButtonStyle(): ViewStyle[] {
  return [styles.button, { backgroundColor: useColors().control }];
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={useRoundButtonStyle()}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
});
