import { useState } from 'react';

import type { GameSnapshot } from '@/game/schema';
import { createTransferId } from '@/transfer/frames';
import { createSnapshot } from '@/transfer/snapshot';

import { useServices } from './useServices';
import { useStores } from './useStores';

export interface OutgoingTransfer {
  transferId: string;
  snapshot: GameSnapshot;
}

/** Captures the current game once, on mount. Null if no game is current. */
export function useOutgoingTransfer(): OutgoingTransfer | null {
  const { getRandomValue, getTime } = useServices();
  const { gameStore } = useStores();
  const [transfer] = useState(() => {
    const { currentGame } = gameStore.getState();
    if (!currentGame) return null;
    return {
      transferId: createTransferId(getRandomValue()),
      snapshot: createSnapshot(currentGame, getTime()),
    };
  });
  return transfer;
}
