import { getCommanderDamage } from '@/game/commanderDamage';
import { COMMANDER_DAMAGE_RANGE, LETHAL_COMMANDER_DAMAGE } from '@/game/limits';
import { getSeat } from '@/game/seats';
import { useDispatch, useGame } from '@/hooks/useStores';

import { AppText } from '../common/AppText';
import { SeatDot } from '../common/SeatDot';
import { SectionLabel } from '../common/SectionLabel';
import { LethalTotalRow } from './LethalTotalRow';

export function DamageTab({ seatIndex }: { seatIndex: number }) {
  const dispatch = useDispatch();
  const state = useGame((currentGame) => currentGame);
  const opponents = state.seats.filter((seat) => seat.index !== seatIndex);
  return (
    <>
      <SectionLabel>{`Commander damage to ${getSeat(state, seatIndex).name}`}</SectionLabel>
      {opponents.map(({ index: sourceSeatIndex, name, color }) => (
        <LethalTotalRow
          key={sourceSeatIndex}
          testID={`damage-${sourceSeatIndex}`}
          leading={<SeatDot color={color} size="sm" />}
          title={name}
          label={`commander damage from ${name}`}
          value={getCommanderDamage(state, seatIndex, sourceSeatIndex)}
          range={COMMANDER_DAMAGE_RANGE}
          lethalTotal={LETHAL_COMMANDER_DAMAGE}
          barColor={color}
          onStep={(delta) =>
            dispatch({ type: 'changeCommanderDamage', seatIndex, sourceSeatIndex, delta })
          }
        />
      ))}
      {opponents.length < 4 && (
        <AppText variant="caption" color="secondaryText" scaling="control">
          {opponents.length === 0
            ? 'There are no opponents in a one-player game.'
            : `Damage also takes life. ${LETHAL_COMMANDER_DAMAGE} from one commander is a knockout.`}
        </AppText>
      )}
    </>
  );
}
