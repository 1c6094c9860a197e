import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHistoryRows } from '@/game/history';
import { useGame } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { ListCell } from '../common/ListCell';
import { PageState } from '../common/PageState';
import { HistoryEntry } from './HistoryEntry';
import { LifeChart } from './LifeChart';

export function HistoryList({ seatIndex }: { seatIndex: number }) {
  const events = useGame((state) => state.events);
  const rows = useMemo(() => getHistoryRows(events, seatIndex), [events, seatIndex]);

  if (rows.length === 0) {
    return (
      <PageState
        icon="history"
        title="No changes yet"
        text="Every change to this player’s life and poison will be listed here."
      />
    );
  }
  return (
    <FlashList
      testID="history-list"
      data={rows}
      keyExtractor={(row) => String(row.id)}
      ListHeaderComponent={
        <View style={styles.header}>
          <LifeChart seatIndex={seatIndex} rows={rows} />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCell index={index} count={rows.length}>
          <HistoryEntry testID="history-row" row={item} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
