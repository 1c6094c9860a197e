import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ScreenSurface } from '@/components/common/ScreenSurface';
import { Hero } from '@/components/home/Hero';
import { MenuTiles } from '@/components/home/MenuTiles';
import { RecentGames } from '@/components/home/RecentGames';
import { ResumeCard } from '@/components/home/ResumeCard';
import { findResumableGame } from '@/game/summary';
import { useServices } from '@/hooks/useServices';
import { useLibraryStore } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';
import { schemeColors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/tokens';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const summaries = useLibraryStore((store) => store.summaries);
  const openGame = useLibraryStore((store) => store.openGame);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const now = useServices().getTime();
  // Subscribes to focus, so that the relative times are current when Home is shown again.
  useIsFocused();

  const isEmpty = summaries.length === 0;
  const resumableGame = findResumableGame(summaries);

  async function showGame(gameId: string) {
    if (await openGame(gameId)) navigation.navigate('Table');
    else setHasOpenFailed(true);
  }

  return (
    <ScreenSurface scheme="light" statusBarScheme="dark">
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xl)}
        contentContainerStyle={[styles.page, { paddingBottom: bottom }]}
      >
        <Hero size={isEmpty ? 'large' : 'regular'} />
        <View style={[styles.column, isEmpty && styles.emptyColumn]}>
          {isEmpty && (
            <AppText variant="heading" weight="regular" color="secondaryText" align="center">
              Put the phone in the middle of the table. Everyone gets their own life total, facing
              their seat.
            </AppText>
          )}
          {resumableGame && (
            <ResumeCard
              summary={resumableGame}
              now={now}
              onPress={() => showGame(resumableGame.id)}
            />
          )}
          <Button
            testID="new-game"
            icon="plus-circle"
            label="New game"
            onPress={() => navigation.navigate('GameSetup', { mode: 'table' })}
          />
          {!isEmpty && <MenuTiles />}
          {!isEmpty && <RecentGames summaries={summaries} now={now} onOpen={showGame} />}
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: top }]} />}
      {hasOpenFailed && (
        <Dialog
          title="This game can’t be opened"
          text="Its saved data could not be read. Your other games are not affected."
          cancelLabel="OK"
          onCancel={() => setHasOpenFailed(false)}
        />
      )}
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  emptyColumn: {
    flexGrow: 0.5,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  statusBarBackground: {
    position: 'absolute',
    width: '100%',
    backgroundColor: schemeColors.light.primary,
  },
});
