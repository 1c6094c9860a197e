import { Fragment } from 'react';

import type { SeatColor } from '@/game/seatColors';
import { getLiveSeats } from '@/game/seats';
import type { GameSummary } from '@/game/summary';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SeatDot } from '../common/SeatDot';
import { SectionLabel } from '../common/SectionLabel';
import { formatDay, formatDuration, formatPlayerCount } from '../formatting';

const NEUTRAL_COLOR = '#E4D6BA';

function describeGame(summary: GameSummary): { title: string; icon: IconName; color: SeatColor } {
  if (summary.status !== 'finished') {
    return {
      title: `In progress · turn ${summary.turnNumber}`,
      icon: 'pause',
      color: NEUTRAL_COLOR,
    };
  }
  const [winner] = getLiveSeats(summary.seats);
  if (!winner) return { title: 'Draw', icon: 'handshake', color: NEUTRAL_COLOR };
  return { title: `${winner.name} won`, icon: 'trophy', color: winner.color };
}

interface RecentGamesProps {
  summaries: GameSummary[];
  now: number;
  onOpen(gameId: string): void;
}

export function RecentGames({ summaries, now, onOpen }: RecentGamesProps) {
  const newestFirst = [...summaries].sort((first, second) => second.updatedAt - first.updatedAt);
  return (
    <Card>
      <SectionLabel>Recent games</SectionLabel>
      {newestFirst.map((summary, index) => {
        const { title, icon, color } = describeGame(summary);
        const details = [
          formatDay(summary.updatedAt, now),
          formatPlayerCount(summary.seats.length),
          formatDuration(summary.elapsedMs),
        ];
        return (
          <Fragment key={summary.id}>
            {index > 0 && <Divider />}
            <ListRow
              testID="recent-game"
              title={title}
              subtitle={details.join(' · ')}
              leading={
                <SeatDot color={color} size="xl">
                  <Icon name={icon} color="ink" />
                </SeatDot>
              }
              onPress={() => onOpen(summary.id)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
