import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { Divider } from '@/components/common/Divider';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { TextSizeCard } from '@/components/settings/TextSizeCard';
import { StartingLifeCard } from '@/components/setup/StartingLifeCard';
import { useLibraryStore, useSettingsStore } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

import appConfig from '../../app.json';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { settings, updateSettings } = useSettingsStore((store) => store);
  const hasGames = useLibraryStore((store) => store.summaries.length > 0);
  const deleteAllGames = useLibraryStore((store) => store.deleteAllGames);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    deleteAllGames();
    navigation.popToTop();
  }

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <TextSizeCard />
        <StartingLifeCard
          title="Default starting life"
          life={settings.defaultLife}
          onChange={(defaultLife) => defaultLife !== null && updateSettings({ defaultLife })}
        />
        <Card>
          <ListRow
            testID="keep-awake"
            leading={<IconBadge icon="lightbulb-on" tint="amber" />}
            title="Keep screen awake"
            subtitle="While a game is running"
            isChecked={settings.keepAwake}
            onPress={() => updateSettings({ keepAwake: !settings.keepAwake })}
          />
          <Divider />
          <ListRow
            testID="open-reference"
            leading={<IconBadge icon="book-open-variant" tint="green" />}
            title="Reference"
            subtitle="Cards, keywords and rules"
            onPress={() => navigation.navigate('ReferenceSearch')}
          />
          <Divider />
          <ListRow
            testID="delete-all-games"
            leading={<IconBadge icon="trash-can" tint="red" />}
            title="Delete all games"
            titleColor="loss"
            subtitle={hasGames ? undefined : 'No games are saved'}
            disabled={!hasGames}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </Card>
        <AppText variant="caption" color="secondaryText" align="center">
          Tallyheart {appConfig.expo.version}
        </AppText>
      </ScreenScrollView>
      {isConfirmingDeletion && (
        <Dialog
          title="Delete all games?"
          text="Every saved game is removed from this phone, including one in progress. This can’t be undone."
          confirm={{ label: 'Delete', isDestructive: true, onPress: confirmDeletion }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
