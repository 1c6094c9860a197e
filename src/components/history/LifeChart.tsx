import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getLifeSeries, type HistoryRow } from '@/game/history';
import { useGame, useSeat } from '@/hooks/useStores';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionLabel } from '../common/SectionLabel';
import { formatInteger } from '../formatting';
import { getStepPath } from './stepPath';

const CHART_HEIGHT = 96;

export function LifeChart({ seatIndex, rows }: { seatIndex: number; rows: HistoryRow[] }) {
  const { life, color } = useSeat(seatIndex, (seat) => seat);
  const startingLife = useGame((state) => state.game.startingLife);
  const [width, setWidth] = useState(0);
  const size = { width, height: CHART_HEIGHT };
  const linePath = getStepPath(getLifeSeries(rows, life), size);

  return (
    <Card style={styles.card}>
      <SectionLabel>Life</SectionLabel>
      <View style={styles.summary}>
        <AppText variant="hero" weight="bold" scaling="control">
          {formatInteger(life)}
        </AppText>
        <AppText variant="caption" color="secondaryText" scaling="control">
          Started at {startingLife}
        </AppText>
      </View>
      <View
        testID="life-chart"
        accessible
        role="img"
        aria-label={`Life over time, from ${startingLife} to ${life}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg {...size}>
          <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={color} fillOpacity={0.16} />
          <Path d={linePath} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
