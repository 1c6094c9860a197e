import { getTurnElapsedMs } from '@/game/clock';
import { useElapsedSeconds } from '@/hooks/useElapsedSeconds';

import { AppText } from '../common/AppText';
import { formatTimer } from '../formatting';

export function TurnTimer({ seatIndex, color }: { seatIndex: number; color: string }) {
  const seconds = useElapsedSeconds(({ game }, now) => getTurnElapsedMs(game, now));
  return (
    <AppText
      testID={`seat-${seatIndex}-timer`}
      variant="caption"
      weight="bold"
      scaling="compact"
      style={{ color }}
    >
      {formatTimer(seconds)}
    </AppText>
  );
}
