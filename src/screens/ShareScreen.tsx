import { StyleSheet, View } from 'react-native';

import { PageState } from '@/components/common/PageState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SegmentedControl, type Segment } from '@/components/common/SegmentedControl';
import { ReceiveTab } from '@/components/share/ReceiveTab';
import { ShowTab } from '@/components/share/ShowTab';
import { useOutgoingTransfer } from '@/hooks/useOutgoingTransfer';
import { resetToTable, type RouteParams, type ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

type ShareTab = RouteParams['Share']['tab'];

const TABS: Segment<ShareTab>[] = [
  { value: 'show', label: 'Show', icon: 'qrcode', testID: 'share-tab-show' },
  { value: 'receive', label: 'Receive', icon: 'qrcode-scan', testID: 'share-tab-receive' },
];

export function ShareScreen({ navigation, route }: ScreenProps<'Share'>) {
  const { tab } = route.params;
  const transfer = useOutgoingTransfer();
  const selectTab = (nextTab: ShareTab) => navigation.setParams({ tab: nextTab });

  return (
    <Screen title="Share game">
      <View style={styles.tabs}>
        <SegmentedControl segments={TABS} value={tab} onChange={selectTab} />
      </View>
      <ScreenScrollView key={tab}>
        {tab === 'receive' && <ReceiveTab onEnterGame={() => resetToTable(navigation)} />}
        {tab === 'show' && transfer && <ShowTab {...transfer} />}
        {tab === 'show' && !transfer && (
          <PageState
            icon="qrcode-remove"
            title="No game to show"
            text="Start a game first, or receive one from another phone."
            action={{ label: 'Receive game', onPress: () => selectTab('receive') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
