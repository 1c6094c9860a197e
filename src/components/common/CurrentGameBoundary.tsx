import { Fragment, type ReactNode } from 'react';

import { useGameStore } from '@/hooks/useStores';

/** Renders `children` only while a game is current, and remounts them for other seats or games. */
export function CurrentGameBoundary({ children }: { children: ReactNode }) {
  const gameKey = useGameStore(
    ({ currentGame }) => currentGame && `${currentGame.game.id}/${currentGame.seats.length}`,
  );
  return gameKey && <Fragment key={gameKey}>{children}</Fragment>;
}
