import { CurrentGameBoundary } from '@/components/common/CurrentGameBoundary';
import { ScreenSurface } from '@/components/common/ScreenSurface';
import { GameTable } from '@/components/table/GameTable';
import { useTableKeepAwake } from '@/hooks/useTableKeepAwake';

export function TableScreen() {
  useTableKeepAwake();
  return (
    <ScreenSurface scheme="dark">
      <CurrentGameBoundary>
        <GameTable />
      </CurrentGameBoundary>
    </ScreenSurface>
  );
}
