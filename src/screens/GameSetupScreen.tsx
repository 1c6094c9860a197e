import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SeatPicker } from '@/components/common/SeatPicker';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl, type Segment } from '@/components/common/SegmentedControl';
import { Stepper } from '@/components/common/Stepper';
import { LayoutPicker } from '@/components/setup/LayoutPicker';
import { PlayerList } from '@/components/setup/PlayerList';
import { StartingLifeCard } from '@/components/setup/StartingLifeCard';
import { normalizeSeatName } from '@/game/labels';
import { SEAT_COUNT_RANGE } from '@/game/limits';
import type { GameMode } from '@/game/schema';
import { useGameSetupForm } from '@/hooks/useGameSetupForm';
import { useLibraryStore } from '@/hooks/useStores';
import { resetToTable, type ScreenProps } from '@/navigation/routes';

const MODE_SEGMENTS: Segment<GameMode>[] = [
  { value: 'table', label: 'Whole table', testID: 'mode-table' },
  { value: 'solo', label: 'One Player Mode', testID: 'mode-solo' },
];

export function GameSetupScreen({ navigation, route }: ScreenProps<'GameSetup'>) {
  const form = useGameSetupForm(route.params.mode);
  const { players, setup } = form;
  const startGame = useLibraryStore((store) => store.startGame);

  function showTable() {
    if (!setup) return;
    startGame(setup);
    resetToTable(navigation);
  }

  const headerActions = (
    <>
      <IconButton
        testID="receive-game"
        icon="qrcode-scan"
        label="Receive game"
        onPress={() => navigation.navigate('Share', { tab: 'receive' })}
      />
      <IconButton
        testID="setup-settings"
        icon="cog"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  const footer = (
    <ButtonRow>
      {players.length > 1 && (
        <Button
          testID="roll-first-player"
          variant="secondary"
          icon="slot-machine"
          label="Roll for first"
          disabled={!setup}
          onPress={() => setup && navigation.navigate('FirstPlayerRoll', { setup })}
        />
      )}
      <Button testID="start-game" icon="play" label="Start" disabled={!setup} onPress={showTable} />
    </ButtonRow>
  );

  return (
    <Screen title="New game" headerActions={headerActions} footer={footer}>
      <ScreenScrollView>
        <SegmentedControl segments={MODE_SEGMENTS} value={form.mode} onChange={form.setMode} />
        <Card>
          <View style={styles.countRow}>
            <AppText role="heading" variant="heading">
              Players
            </AppText>
            <Stepper
              testID="player-count"
              label="player count"
              value={players.length}
              range={SEAT_COUNT_RANGE}
              onStep={form.changeSeatCount}
            />
          </View>
          {form.mode === 'table' ? (
            <LayoutPicker
              seatColors={players.map((player) => player.color)}
              value={form.layout}
              onChange={form.setLayout}
            />
          ) : (
            <>
              <SectionLabel>Which seat is yours?</SectionLabel>
              <SeatPicker
                seats={players.map(({ name, color }, seatIndex) => ({
                  name: normalizeSeatName(name, seatIndex),
                  color,
                }))}
                selectedIndex={form.ownSeatIndex}
                onSelect={form.setOwnSeatIndex}
              />
            </>
          )}
        </Card>
        <StartingLifeCard
          title="Starting life"
          life={setup?.startingLife ?? null}
          onChange={form.setStartingLife}
        />
        <PlayerList players={players} onChange={form.setPlayers} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
