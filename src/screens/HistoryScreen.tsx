import { CurrentGameBoundary } from '@/components/common/CurrentGameBoundary';
import { Screen } from '@/components/common/Screen';
import { HistoryList } from '@/components/history/HistoryList';
import { useGameStore } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { seatIndex } = route.params;
  const name = useGameStore((store) => store.currentGame?.seats[seatIndex]?.name);
  return (
    <Screen title={`${name}’s history`}>
      <CurrentGameBoundary>
        <HistoryList seatIndex={seatIndex} />
      </CurrentGameBoundary>
    </Screen>
  );
}
