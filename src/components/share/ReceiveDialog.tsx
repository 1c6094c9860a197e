import { useEffect, useState } from 'react';

import type { GameSnapshot, GameState } from '@/game/schema';
import { useServices } from '@/hooks/useServices';
import { useGameStore, useLibraryStore } from '@/hooks/useStores';
import { findOwnSeatIndex, restoreSnapshot } from '@/transfer/snapshot';

import { Dialog } from '../common/Dialog';
import { SeatPicker } from '../common/SeatPicker';
import { GamePreview } from './GamePreview';

interface ReceiveDialogProps {
  snapshot: GameSnapshot;
  onEnterGame(): void;
  onCancel(): void;
}

/** Returns this device's copy of a game: null if it has none, undefined while it is read. */
function useSavedGame(gameId: string): GameState | null | undefined {
  const findGame = useLibraryStore((store) => store.findGame);
  const [savedGame, setSavedGame] = useState<GameState | null>();
  useEffect(() => {
    void findGame(gameId).then(setSavedGame);
  }, [findGame, gameId]);
  return savedGame;
}

function describeEffect(hasSavedCopy: boolean, hasCurrentGame: boolean): string | undefined {
  if (hasSavedCopy) return 'This replaces your copy of the same game and clears its history.';
  return hasCurrentGame ? 'Your current game stays under Recent games.' : undefined;
}

/** Asks for confirmation and, if required, for the own seat. Only the last step changes state. */
export function ReceiveDialog({ snapshot, onEnterGame, onCancel }: ReceiveDialogProps) {
  const { getTime } = useServices();
  const enterGame = useLibraryStore((store) => store.enterGame);
  const hasCurrentGame = useGameStore((store) => store.currentGame !== null);
  const savedGame = useSavedGame(snapshot.game.id);
  /** Null until the seat question is shown. */
  const [selectedSeatIndex, setSelectedSeatIndex] = useState<number | null>(null);
  if (savedGame === undefined) return null;

  const savedSeatIndex = findOwnSeatIndex(snapshot, savedGame);

  function acceptGame(ownSeatIndex: number | null) {
    enterGame(restoreSnapshot(snapshot, ownSeatIndex, getTime()));
    onEnterGame();
  }

  function confirmPreview() {
    if (snapshot.game.mode === 'solo' && savedSeatIndex === null) setSelectedSeatIndex(0);
    else acceptGame(savedSeatIndex);
  }

  if (selectedSeatIndex !== null) {
    return (
      <Dialog
        title="Which seat is yours?"
        text="This game is in One Player Mode. Your seat fills the screen."
        confirm={{ label: 'Open', onPress: () => acceptGame(selectedSeatIndex) }}
        onCancel={onCancel}
      >
        <SeatPicker
          seats={snapshot.seats}
          selectedIndex={selectedSeatIndex}
          onSelect={setSelectedSeatIndex}
        />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={hasCurrentGame ? 'Replace current game?' : 'Open this game?'}
      text={describeEffect(savedGame !== null, hasCurrentGame)}
      confirm={{ label: hasCurrentGame ? 'Replace' : 'Open', onPress: confirmPreview }}
      onCancel={onCancel}
    >
      <GamePreview snapshot={snapshot} />
    </Dialog>
  );
}
