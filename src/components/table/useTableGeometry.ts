import { useMemo } from 'react';

import { getSeating } from '@/game/layouts';
import { useSafeRectangle } from '@/hooks/useSafeRectangle';
import { useGame } from '@/hooks/useStores';

import { getSoloGeometry } from '../solo/soloGeometry';
import { STATUS_STRIP_HEIGHT } from './StatusStrip';
import { getTableGeometry } from './tableGeometry';

/** Lays out the current game in its mode, below the status strip if the clock has stopped. */
export function useTableGeometry() {
  const layout = useGame((state) => state.game.layout);
  const seatCount = useGame((state) => state.seats.length);
  const isSolo = useGame((state) => state.game.mode === 'solo');
  const isActive = useGame((state) => state.game.status === 'active');
  const area = useSafeRectangle(isActive ? 0 : STATUS_STRIP_HEIGHT);

  const geometry = useMemo(
    () =>
      isSolo
        ? getSoloGeometry(seatCount - 1, area)
        : getTableGeometry(getSeating(seatCount, layout), area),
    [isSolo, seatCount, layout, area],
  );
  return { area, geometry };
}
