import { useMemo, useState } from 'react';

import { getHistoryRows } from '@/game/history';
import type { SeatFlag } from '@/game/schema';
import { useDispatch, useGame, useSeat } from '@/hooks/useStores';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { CANNOT_LOSE_LABEL } from '../gameLabels';
import { HistoryEntry } from '../history/HistoryEntry';
import { ManagerRow } from './ManagerRow';
import { SeatDialog } from './SeatDialog';

const RECENT_ROW_COUNT = 3;

export function MoreTab({ seatIndex }: { seatIndex: number }) {
  const dispatch = useDispatch();
  const { hasConceded, cannotLose } = useSeat(seatIndex, (seat) => seat);
  const events = useGame((state) => state.events);
  const rows = useMemo(
    () => getHistoryRows(events, seatIndex).slice(0, RECENT_ROW_COUNT),
    [events, seatIndex],
  );
  const [isEditingSeat, setIsEditingSeat] = useState(false);
  const toggleFlag = (flag: SeatFlag) => dispatch({ type: 'toggleSeatFlag', seatIndex, flag });

  return (
    <>
      <SectionLabel>Last changes</SectionLabel>
      <ManagerRow isColumn>
        {rows.map((row) => (
          <HistoryEntry key={row.id} testID="recent-change" row={row} isCompact />
        ))}
        {rows.length === 0 && (
          <AppText color="secondaryText" scaling="control">
            No changes yet
          </AppText>
        )}
      </ManagerRow>
      <ManagerRow isColumn>
        <ListRow
          testID="cannot-lose"
          leading={<Icon name={CANNOT_LOSE_LABEL.icon} />}
          title={CANNOT_LOSE_LABEL.label}
          subtitle="No automatic knockout"
          isChecked={cannotLose}
          onPress={() => toggleFlag('cannotLose')}
        />
      </ManagerRow>
      <ButtonRow>
        <Button
          testID="edit-seat"
          variant="secondary"
          size="compact"
          icon="pencil"
          label="Name & color"
          onPress={() => setIsEditingSeat(true)}
        />
        <Button
          testID="concede"
          variant={hasConceded ? 'primary' : 'destructive'}
          size="compact"
          icon={hasConceded ? 'account-reactivate' : 'flag-variant'}
          label={hasConceded ? 'Rejoin' : 'Concede'}
          onPress={() => toggleFlag('hasConceded')}
        />
      </ButtonRow>
      {isEditingSeat && (
        <SeatDialog seatIndex={seatIndex} onClose={() => setIsEditingSeat(false)} />
      )}
    </>
  );
}
