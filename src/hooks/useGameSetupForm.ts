import { useState } from 'react';

import { resizePlayers, type GameSetup, type PlayerSetup } from '@/game/createGame';
import { getEditableSeatName } from '@/game/labels';
import { getSeating } from '@/game/layouts';
import { clampToRange, SEAT_COUNT_RANGE } from '@/game/limits';
import type { GameMode } from '@/game/schema';

import { useLibraryStore, useSettingsStore } from './useStores';

const DEFAULT_SEAT_COUNT = 4;

/** State of Game Setup. It starts with the last game's players and layout. */
export function useGameSetupForm(initialMode: GameMode) {
  const lastGame = useLibraryStore((store) => store.summaries[0]);
  const defaultLife = useSettingsStore((store) => store.settings.defaultLife);

  const [mode, setMode] = useState(initialMode);
  const [seatCount, setSeatCount] = useState(lastGame?.seats.length ?? DEFAULT_SEAT_COUNT);
  const [chosenLayout, setChosenLayout] = useState(lastGame?.layout);
  const [chosenOwnSeatIndex, setOwnSeatIndex] = useState(0);
  // Undefined until edited, so that a changed default applies. Null while the text is invalid.
  const [chosenLife, setStartingLife] = useState<number | null | undefined>(undefined);
  // Includes the players above `seatCount`, so that lowering the count loses no name.
  const [allPlayers, setAllPlayers] = useState<PlayerSetup[]>(() => {
    const lastPlayers = (lastGame?.seats ?? []).map(({ name, color }, seatIndex) => ({
      name: getEditableSeatName(name, seatIndex),
      color,
    }));
    return resizePlayers(lastPlayers, SEAT_COUNT_RANGE.max);
  });

  const players = allPlayers.slice(0, seatCount);
  const { layout } = getSeating(seatCount, chosenLayout);
  const ownSeatIndex = Math.min(chosenOwnSeatIndex, seatCount - 1);
  const startingLife = chosenLife === undefined ? defaultLife : chosenLife;
  const setup: GameSetup | null =
    startingLife === null
      ? null
      : { players, layout, startingLife, ownSeatIndex: mode === 'solo' ? ownSeatIndex : null };

  return {
    mode,
    players,
    layout,
    ownSeatIndex,
    /** Null while a field is invalid. */
    setup,
    setMode,
    setOwnSeatIndex,
    setStartingLife,
    setLayout: setChosenLayout,
    changeSeatCount(delta: number) {
      setSeatCount((count) => clampToRange(count + delta, SEAT_COUNT_RANGE));
      setChosenLayout(undefined);
    },
    setPlayers(newPlayers: PlayerSetup[]) {
      // Hidden players keep their names and take unused colors.
      const recoloredPlayers = resizePlayers(newPlayers, SEAT_COUNT_RANGE.max);
      setAllPlayers(
        recoloredPlayers.map(({ color }, seatIndex) => ({
          name: (newPlayers[seatIndex] ?? allPlayers[seatIndex])?.name ?? '',
          color,
        })),
      );
    },
  };
}
