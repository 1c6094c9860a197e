import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import type { Tint } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';

interface MenuTileProps {
  icon: IconName;
  tint: Tint;
  label: string;
  onPress(): void;
  testID: string;
}

function MenuTile({ icon, tint, label, ...touchableProps }: MenuTileProps) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[useCardStyle(), styles.tile]}>
      <IconBadge icon={icon} tint={tint} />
      <AppText variant="label" scaling="control" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function MenuTiles() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <MenuTile
        testID="one-player-mode"
        icon="cellphone"
        tint="blue"
        label="One Player Mode"
        onPress={() => navigation.navigate('GameSetup', { mode: 'solo' })}
      />
      <MenuTile
        testID="open-reference"
        icon="book-open-variant"
        tint="green"
        label="Reference"
        onPress={() => navigation.navigate('ReferenceSearch')}
      />
      <MenuTile
        testID="open-settings"
        icon="cog"
        tint="violet"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
