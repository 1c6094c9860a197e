import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHistoryRows } from '@/game/history';
import { useGame } from '@/hooks/useStores';
import { schemeColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { Divider } from '../common/Divider';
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
      contentContainerStyle={styles.content}
      ListHeaderComponent={<LifeChart seatIndex={seatIndex} rows={rows} />}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === rows.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          <HistoryEntry testID="history-row" row={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  cell: { paddingHorizontal: spacing.lg, backgroundColor: schemeColors.light.surface },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
