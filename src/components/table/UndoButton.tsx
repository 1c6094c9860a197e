import type { StyleProp, ViewStyle } from 'react-native';

import { canUndo } from '@/game/undo';
import { useServices } from '@/hooks/useServices';
import { useDispatch, useGame } from '@/hooks/useStores';

import { GestureButton } from '../common/GestureButton';
import { Icon } from '../common/Icon';

export function UndoButton({ testID, style }: { testID: string; style: StyleProp<ViewStyle> }) {
  const services = useServices();
  const dispatch = useDispatch();

  function undoLatestAction() {
    dispatch({ type: 'undo' });
    services.playHaptic('light');
  }

  return (
    <GestureButton
      testID={testID}
      label="Undo"
      disabled={!useGame(canUndo)}
      onTap={undoLatestAction}
      style={style}
    >
      <Icon name="undo-variant" />
    </GestureButton>
  );
}
