import { StyleSheet, View } from 'react-native';

import { canToggleDesignation, getDesignation } from '@/game/designations';
import { RING_LEVEL_RANGE } from '@/game/limits';
import { DESIGNATION_KINDS } from '@/game/schema';
import { findSeatById } from '@/game/seats';
import { useDispatch, useGame } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { Stepper } from '../common/Stepper';
import { DAY_NIGHT_LABELS, DESIGNATION_LABELS } from '../gameLabels';
import { DesignationTile } from './DesignationTile';
import { EachOpponentCard } from './EachOpponentCard';
import { ManagerRow } from './ManagerRow';

const DAY_NIGHT_FILLS = { none: 'row', day: 'designation', night: 'night' } as const;

export function TableTab({ seatIndex }: { seatIndex: number }) {
  const dispatch = useDispatch();
  const state = useGame((currentGame) => currentGame);
  const { dayNight } = state.game;
  const ring = getDesignation(state, 'ring');
  const isRingHolder = findSeatById(state.seats, ring.holderSeatId)?.index === seatIndex;

  return (
    <>
      <View style={styles.tiles}>
        {DESIGNATION_KINDS.map((kind) => {
          const holder = findSeatById(state.seats, getDesignation(state, kind).holderSeatId);
          const isHolder = holder?.index === seatIndex;
          return (
            <DesignationTile
              key={kind}
              {...DESIGNATION_LABELS[kind]}
              testID={`designation-${kind}`}
              role="switch"
              aria-checked={isHolder}
              fillColor={isHolder ? 'designation' : 'row'}
              otherHolder={isHolder ? undefined : holder}
              disabled={!canToggleDesignation(state, seatIndex, kind)}
              onPress={() => dispatch({ type: 'toggleDesignation', seatIndex, kind })}
            />
          );
        })}
        <DesignationTile
          {...DAY_NIGHT_LABELS[dayNight]}
          testID="designation-dayNight"
          fillColor={DAY_NIGHT_FILLS[dayNight]}
          onPress={() => dispatch({ type: 'cycleDayNight' })}
        />
      </View>
      {isRingHolder && (
        <ManagerRow>
          <AppText weight="semibold" scaling="control" style={styles.title}>
            Ring level
          </AppText>
          <Stepper
            testID="ring-level"
            label="Ring level"
            value={ring.ringLevel}
            range={RING_LEVEL_RANGE}
            onStep={(delta) => dispatch({ type: 'changeRingLevel', delta })}
          />
        </ManagerRow>
      )}
      {state.seats.length > 1 && <EachOpponentCard seatIndex={seatIndex} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.xs + 2 },
  title: { flex: 1 },
});
