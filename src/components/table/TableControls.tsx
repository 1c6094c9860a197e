import { StyleSheet, View } from 'react-native';

import { schemeColors } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { GestureButton } from '../common/GestureButton';
import { Icon } from '../common/Icon';
import {
  CONTROLS_BAR,
  createCenteredRectangle,
  getControlsBarSize,
  toPositionStyle,
  TURN_BUTTON_DIAMETER,
  type ControlsPlacement,
} from './tableGeometry';
import { TurnButton, type WheelHandlers } from './TurnButton';
import { UndoButton } from './UndoButton';

interface TableControlsProps {
  placement: ControlsPlacement;
  wheelHandlers: WheelHandlers;
  onOpenMenu(): void;
}

export function TableControls({ placement, wheelHandlers, onOpenMenu }: TableControlsProps) {
  const { center, isVertical } = placement;
  const bar = createCenteredRectangle(center, getControlsBarSize(isVertical));
  const buttonSize = { width: TURN_BUTTON_DIAMETER, height: TURN_BUTTON_DIAMETER };
  // The turn button is a sibling of the bar, because Android ignores touches outside a parent.
  return (
    <>
      <View style={[toPositionStyle(bar), styles.bar, !isVertical && styles.horizontalBar]}>
        <UndoButton testID="undo" style={styles.button} />
        <GestureButton
          testID="table-menu"
          label="Table menu"
          onTap={onOpenMenu}
          style={styles.button}
        >
          <Icon name={isVertical ? 'dots-vertical' : 'dots-horizontal'} />
        </GestureButton>
      </View>
      <View style={toPositionStyle(createCenteredRectangle(center, buttonSize))}>
        <TurnButton {...wheelHandlers} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    borderRadius: radius.pill,
    backgroundColor: schemeColors.dark.background,
  },
  horizontalBar: { flexDirection: 'row' },
  button: {
    width: CONTROLS_BAR.thickness,
    height: CONTROLS_BAR.thickness,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
