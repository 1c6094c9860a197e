import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useGame } from '@/hooks/useStores';

import { SeatPanel } from '../panel/SeatPanel';
import type { OpenManager } from '../playerManager/managerTabs';
import { PANEL_GAP, toPositionStyle } from '../table/tableGeometry';
import { OpponentRow } from './OpponentRow';
import type { SoloGeometry } from './soloGeometry';

interface SoloTableProps {
  geometry: SoloGeometry;
  onOpenManager: OpenManager;
}

/** The own seat as a large panel, above the other seats in turn order. */
export const SoloTable = memo(function SoloTable({ geometry, onOpenManager }: SoloTableProps) {
  const ownSeatIndex = useGame((state) => state.ownSeatIndex ?? 0);
  const seatCount = useGame((state) => state.seats.length);
  const opponentIndexes = Array.from(
    { length: seatCount - 1 },
    (_, offset) => (ownSeatIndex + offset + 1) % seatCount,
  );
  return (
    <>
      <SeatPanel
        seatIndex={ownSeatIndex}
        placement={geometry.panel}
        obstacles={[]}
        onOpenManager={onOpenManager}
      />
      <View style={toPositionStyle(geometry.list)}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
          {opponentIndexes.map((seatIndex) => (
            <OpponentRow
              key={seatIndex}
              seatIndex={seatIndex}
              width={geometry.list.width}
              onOpenManager={onOpenManager}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );
});

const styles = StyleSheet.create({ rows: { gap: PANEL_GAP, paddingBottom: PANEL_GAP } });
