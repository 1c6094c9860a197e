import { StyleSheet, View } from 'react-native';

import type { Rectangle } from '@/game/layouts';
import { fixedColors } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { toPositionStyle } from '../table/tableGeometry';

export function PanelSign({ box, isPlus }: { box: Rectangle; isPlus: boolean }) {
  return (
    <View needsOffscreenAlphaCompositing style={[toPositionStyle(box), styles.sign]}>
      <View style={[styles.stroke, styles.horizontal]} />
      {isPlus && <View style={[styles.stroke, styles.vertical]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { opacity: 0.55, pointerEvents: 'none' },
  stroke: { position: 'absolute', borderRadius: radius.pill, backgroundColor: fixedColors.ink },
  horizontal: { top: '40%', width: '100%', height: '20%' },
  vertical: { left: '40%', width: '20%', height: '100%' },
});
