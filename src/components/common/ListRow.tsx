import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  leading?: ReactNode;
  /** Makes the row a switch with this value. Otherwise the row ends in a chevron. */
  isChecked?: boolean;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, leading, isChecked, ...touchableProps } = props;
  const isSwitch = isChecked !== undefined;
  return (
    <Touchable
      {...touchableProps}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isChecked}
      style={styles.row}
    >
      {leading}
      <View style={styles.titles}>
        <AppText weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {isSwitch ? (
        <SwitchIndicator isChecked={isChecked} />
      ) : (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
