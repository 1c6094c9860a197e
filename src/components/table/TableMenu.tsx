import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDispatch, useGame } from '@/hooks/useStores';
import { useAppNavigation } from '@/navigation/routes';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from './Sheet';

interface MenuItem {
  testID: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

interface TableMenuProps {
  onClose(): void;
  onOpenWheel(): void;
  onChooseOwnSeat(): void;
  onGoHome(): void;
}

export function TableMenu({ onClose, onOpenWheel, onChooseOwnSeat, onGoHome }: TableMenuProps) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const isSolo = useGame((state) => state.game.mode === 'solo');

  const modeItem: Omit<MenuItem, 'testID'> = isSolo
    ? {
        icon: 'view-grid',
        title: 'Whole table',
        subtitle: 'A panel for every player',
        onPress: () => dispatch({ type: 'setOwnSeat', ownSeatIndex: null }),
      }
    : {
        icon: 'cellphone',
        title: 'One Player Mode',
        subtitle: 'Your seat large, the others in a list',
        onPress: onChooseOwnSeat,
      };
  const items: MenuItem[] = [
    {
      testID: 'menu-wheel',
      icon: 'chart-donut',
      title: 'Turn wheel',
      subtitle: 'Pause, undo turn, share or reset',
      onPress: onOpenWheel,
    },
    { testID: 'menu-mode', ...modeItem },
    {
      testID: 'open-reference',
      icon: 'book-open-variant',
      title: 'Reference',
      onPress: () => navigation.navigate('ReferenceSearch'),
    },
    {
      testID: 'menu-settings',
      icon: 'cog',
      title: 'Settings',
      onPress: () => navigation.navigate('Settings'),
    },
    { testID: 'menu-home', icon: 'home', title: 'Home', onPress: onGoHome },
  ];

  return (
    <Sheet testID="menu" rotation={0} onClose={onClose} style={styles.sheet}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" scaling="control">
          Table
        </AppText>
        <IconButton testID="menu-close" icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {items.map(({ icon, onPress, ...rowProps }, index) => (
          <Fragment key={rowProps.testID}>
            {index > 0 && <Divider />}
            <ListRow
              {...rowProps}
              leading={<Icon name={icon} color="designation" />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: sizes.maxDialogWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
  items: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
