import { useState } from 'react';

import { useDispatch, useGame } from '@/hooks/useStores';

import { Dialog } from '../common/Dialog';
import { SeatPicker } from '../common/SeatPicker';

/** Switches the current game to One Player Mode. */
export function OwnSeatDialog({ onClose }: { onClose(): void }) {
  const dispatch = useDispatch();
  const seats = useGame((state) => state.seats);
  const [ownSeatIndex, setOwnSeatIndex] = useState(useGame((state) => state.ownSeatIndex) ?? 0);

  function confirmSeat() {
    dispatch({ type: 'setOwnSeat', ownSeatIndex });
    onClose();
  }

  return (
    <Dialog
      title="Which seat is yours?"
      confirm={{ label: 'Switch', onPress: confirmSeat }}
      onCancel={onClose}
    >
      <SeatPicker seats={seats} selectedIndex={ownSeatIndex} onSelect={setOwnSeatIndex} />
    </Dialog>
  );
}
