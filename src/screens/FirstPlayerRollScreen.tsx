import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Screen } from '@/components/common/Screen';
import { ROLL_DURATION_MS, SlotMachine } from '@/components/roll/SlotMachine';
import { createSeats } from '@/game/createGame';
import { getLiveSeats, getSeat, pickLiveSeatIndex } from '@/game/seats';
import { useServices } from '@/hooks/useServices';
import { useDispatch, useGameStore, useLibraryStore } from '@/hooks/useStores';
import { resetToTable, type ScreenProps } from '@/navigation/routes';
import { seatPalette } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

/** Fits a two-line name, so that the reels do not move when the result appears. */
const RESULT_HEIGHT = 124;

export function FirstPlayerRollScreen({ navigation, route }: ScreenProps<'FirstPlayerRoll'>) {
  const { setup } = route.params;
  const services = useServices();
  const dispatch = useDispatch();
  const startGame = useLibraryStore((store) => store.startGame);
  const currentSeats = useGameStore((store) => store.currentGame?.seats);
  const [seats] = useState(() => (setup ? createSeats(setup) : (currentSeats ?? [])));

  const createRoll = (id: number) => ({
    id,
    seatIndex: pickLiveSeatIndex(seats, services.getRandomValue()),
  });
  const [roll, setRoll] = useState(() => createRoll(0));
  const [landedRollId, setLandedRollId] = useState<number | null>(null);
  const hasLanded = landedRollId === roll.id;
  const durationMs = useReducedMotion() ? 0 : ROLL_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(() => setLandedRollId(roll.id), durationMs);
    return () => clearTimeout(timer);
  }, [roll, durationMs]);

  function acceptResult() {
    if (setup) startGame(setup);
    dispatch({ type: 'setFirstSeat', seatIndex: roll.seatIndex });
    if (setup) resetToTable(navigation);
    else navigation.goBack();
  }

  const footer = (
    <ButtonRow>
      <Button
        testID="roll-again"
        variant="secondary"
        label="Roll again"
        disabled={!hasLanded}
        onPress={() => setRoll(createRoll(roll.id + 1))}
      />
      <Button testID="roll-use" label="Use" disabled={!hasLanded} onPress={acceptResult} />
    </ButtonRow>
  );

  const { name, color } = getSeat({ seats }, roll.seatIndex);
  return (
    <Screen title="Who goes first?" scheme="dark" footer={footer}>
      <View style={styles.content}>
        <SlotMachine
          key={roll.id}
          seats={getLiveSeats(seats)}
          resultSeatIndex={roll.seatIndex}
          hasLanded={hasLanded}
        />
        <View aria-live="polite" style={styles.result}>
          {hasLanded && (
            <AppText
              testID="roll-result"
              variant="display"
              scaling="compact"
              align="center"
              style={{ color: seatPalette[color].highlight }}
            >
              {name}
            </AppText>
          )}
          <AppText variant="heading" weight="regular" color="secondaryText" scaling="control">
            {hasLanded ? 'goes first' : 'Rolling…'}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  result: { height: RESULT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
