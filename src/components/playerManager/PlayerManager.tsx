import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getSeat } from '@/game/seats';
import { useGame } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../table/Sheet';
import { CountersTab } from './CountersTab';
import { DamageTab } from './DamageTab';
import { LifeKeypad } from './LifeKeypad';
import { ManagerFooter } from './ManagerFooter';
import { ManagerHeader } from './ManagerHeader';
import { MANAGER_TABS, type ManagerTab } from './managerTabs';
import { MoreTab } from './MoreTab';
import { TableTab } from './TableTab';

const TAB_COMPONENTS: Record<ManagerTab, ComponentType<{ seatIndex: number }>> = {
  damage: DamageTab,
  counters: CountersTab,
  table: TableTab,
  more: MoreTab,
};

/** Fits the tallest tab, so that the sheet keeps its height when the tab changes. */
function getTallSheetHeight(seatCount: number): number {
  return 510 + 26 * Math.max(2, seatCount);
}

interface PlayerManagerProps {
  seatIndex: number;
  initialTab: ManagerTab;
  onClose(): void;
}

/** Two columns for a player at a long edge, one column for a player at an end. */
export function PlayerManager({ seatIndex, initialTab, onClose }: PlayerManagerProps) {
  const rotation = useGame((state) =>
    state.game.mode === 'solo' ? 0 : getSeat(state, seatIndex).rotation,
  );
  const tallSheetHeight = useGame((state) => getTallSheetHeight(state.seats.length));
  const [tab, setTab] = useState(initialTab);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const TabComponent = TAB_COMPONENTS[tab];

  function selectTab(newTab: ManagerTab) {
    setTab(newTab);
    setIsKeypadOpen(false);
  }

  const header = (
    <View style={styles.header}>
      <ManagerHeader
        seatIndex={seatIndex}
        onPressLife={() => setIsKeypadOpen(!isKeypadOpen)}
        onClose={onClose}
      />
      <SegmentedControl
        segments={MANAGER_TABS}
        value={isKeypadOpen ? null : tab}
        onChange={selectTab}
      />
    </View>
  );
  const content = isKeypadOpen ? (
    <LifeKeypad seatIndex={seatIndex} onDone={() => setIsKeypadOpen(false)} />
  ) : (
    <ScrollView
      key={tab}
      testID="manager-content"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.content}
      contentContainerStyle={styles.rows}
    >
      <TabComponent seatIndex={seatIndex} />
    </ScrollView>
  );
  const footer = <ManagerFooter seatIndex={seatIndex} />;

  const sheetProps = { testID: 'manager', rotation, onClose };
  return rotation % 180 === 0 ? (
    <Sheet {...sheetProps} style={[styles.tallSheet, { height: tallSheetHeight }]}>
      {header}
      {content}
      {footer}
    </Sheet>
  ) : (
    <Sheet {...sheetProps} style={styles.wideSheet}>
      <View style={styles.sideColumn}>
        {header}
        {footer}
      </View>
      {content}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tallSheet: { maxWidth: 480 },
  wideSheet: { maxWidth: 820, height: '94%', minHeight: 348, maxHeight: 470, flexDirection: 'row' },
  sideColumn: { width: '43%', minWidth: 272, justifyContent: 'space-between' },
  header: { gap: spacing.md },
  content: { flex: 1 },
  rows: { flexGrow: 1, gap: spacing.xs + 2 },
});
