import { useState } from 'react';

import { getDefaultSeatName, getEditableSeatName } from '@/game/labels';
import { MAX_LABEL_LENGTH } from '@/game/limits';
import { useDispatch, useSeat } from '@/hooks/useStores';

import { ColorPicker } from '../common/ColorPicker';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

export function SeatDialog({ seatIndex, onClose }: { seatIndex: number; onClose(): void }) {
  const dispatch = useDispatch();
  const initialName = useSeat(seatIndex, (seat) => getEditableSeatName(seat.name, seatIndex));
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(useSeat(seatIndex, (seat) => seat.color));

  function saveSeat() {
    dispatch({ type: 'renameSeat', seatIndex, name });
    dispatch({ type: 'recolorSeat', seatIndex, color });
    onClose();
  }

  return (
    <Dialog
      title="Name & color"
      confirm={{ label: 'Save', onPress: saveSeat }}
      onCancel={onClose}
      hasUnsavedInput={name !== initialName}
    >
      <TextField
        testID="seat-name-input"
        label="Name"
        placeholder={getDefaultSeatName(seatIndex)}
        autoCapitalize="words"
        maxLength={MAX_LABEL_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <ColorPicker value={color} onChange={setColor} />
    </Dialog>
  );
}
