import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Placement } from '@/game/layouts';

import { createCenteredRectangle, getCenter, toPlayerSize, toPositionStyle } from './tableGeometry';

/** Covers `placement` on screen and lays its children out upright for that placement's player. */
export function RotatedFrame({
  placement,
  style,
  ...viewProps
}: ViewProps & { placement: Placement }) {
  const { rotation } = placement;
  const box = createCenteredRectangle(getCenter(placement), toPlayerSize(placement, rotation));
  const transform = [{ rotate: `${rotation}deg` }];
  return <View {...viewProps} style={[toPositionStyle(box), styles.frame, { transform }, style]} />;
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });
