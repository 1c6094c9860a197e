import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useDispatch, useGame, useLibraryStore } from '@/hooks/useStores';
import { useAppNavigation } from '@/navigation/routes';

import { Dialog } from '../common/Dialog';
import type { ManagerTab, OpenManager } from '../playerManager/managerTabs';
import { PlayerManager } from '../playerManager/PlayerManager';
import { SoloTable } from '../solo/SoloTable';
import { TurnWheel } from '../wheel/TurnWheel';
import { useTurnWheel } from '../wheel/useTurnWheel';
import { getWheelCenter } from '../wheel/wheelGeometry';
import { OwnSeatDialog } from './OwnSeatDialog';
import { SeatGrid } from './SeatGrid';
import { StatusStrip } from './StatusStrip';
import { TableControls } from './TableControls';
import { TableMenu } from './TableMenu';
import { TableNotices } from './TableNotices';
import { useTableGeometry } from './useTableGeometry';
import { getResultTitle, WinnerBanner } from './WinnerBanner';

type Overlay =
  | { kind: 'manager'; seatIndex: number; tab: ManagerTab }
  | { kind: 'wheel' | 'menu' | 'reset' | 'ownSeat' };

/** The panels, the controls and at most one overlay, with the winner banner above them. */
export function GameTable() {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const leaveGame = useLibraryStore((store) => store.leaveGame);
  const startRematch = useLibraryStore((store) => store.startRematch);
  const isPaused = useGame((state) => state.game.status === 'paused');
  const isMultiplayer = useGame((state) => state.seats.length > 1);
  const finishedAt = useGame((state) => state.game.finishedAt);
  const resultTitle = useGame((state) => finishedAt !== null && getResultTitle(state));
  const { area, geometry } = useTableGeometry();

  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [dismissedFinishedAt, setDismissedFinishedAt] = useState<number | null>(null);
  const isBannerVisible = finishedAt !== null && finishedAt !== dismissedFinishedAt;

  const closeOverlay = () => setOverlay(null);
  const dismissBanner = () => setDismissedFinishedAt(finishedAt);
  const openWheel = () => setOverlay({ kind: 'wheel' });
  const openMenu = () => setOverlay({ kind: 'menu' });
  const openManager = useCallback<OpenManager>(
    (seatIndex, tab) => setOverlay((current) => current ?? { kind: 'manager', seatIndex, tab }),
    [],
  );
  const wheel = useTurnWheel({
    center: getWheelCenter(geometry.controls.center, area),
    isOpen: overlay?.kind === 'wheel',
    onClose: closeOverlay,
    onReset: () => setOverlay({ kind: 'reset' }),
  });

  useBackHandler(() => {
    if (isBannerVisible) dismissBanner();
    else if (overlay) closeOverlay();
    else openMenu();
  });

  function goHome() {
    leaveGame();
    navigation.popToTop();
  }

  function restartGame(restart: () => void) {
    closeOverlay();
    restart();
    if (isMultiplayer) navigation.navigate('FirstPlayerRoll', {});
  }

  return (
    <>
      {/* A flattened view would reparent its children when hidden, which cancels their touches. */}
      <View
        collapsable={false}
        aria-hidden={overlay !== null || isBannerVisible}
        style={StyleSheet.absoluteFill}
      >
        {'panels' in geometry ? (
          <SeatGrid geometry={geometry} onOpenManager={openManager} />
        ) : (
          <SoloTable geometry={geometry} onOpenManager={openManager} />
        )}
        <TableControls
          placement={geometry.controls}
          wheelHandlers={{
            onOpen: openWheel,
            onSlide: wheel.highlightAt,
            onRelease: wheel.selectAt,
          }}
          onOpenMenu={openMenu}
        />
        {isPaused && (
          <StatusStrip
            tableArea={area}
            icon="pause-circle"
            text="Paused"
            action={{
              testID: 'resume',
              label: 'Resume',
              onTap: () => dispatch({ type: 'resume' }),
            }}
          />
        )}
        {resultTitle && (
          <StatusStrip
            tableArea={area}
            icon="flag-checkered"
            text={isBannerVisible ? 'Game over' : resultTitle}
            action={{
              testID: 'show-result',
              label: 'Result',
              onTap: () => setDismissedFinishedAt(null),
            }}
          />
        )}
        <TableNotices area={area} />
      </View>

      {overlay?.kind === 'manager' && (
        <PlayerManager
          seatIndex={overlay.seatIndex}
          initialTab={overlay.tab}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'wheel' && (
        <TurnWheel controller={wheel} origin={geometry.controls.center} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'menu' && (
        <TableMenu
          onClose={closeOverlay}
          onOpenWheel={openWheel}
          onChooseOwnSeat={() => setOverlay({ kind: 'ownSeat' })}
          onGoHome={goHome}
        />
      )}
      {overlay?.kind === 'ownSeat' && <OwnSeatDialog onClose={closeOverlay} />}
      {overlay?.kind === 'reset' && (
        <Dialog
          title="Reset this game?"
          text="Players, colors and counter labels stay. Life, counters, turns and history start over. This can’t be undone."
          confirm={{
            label: 'Reset',
            isDestructive: true,
            onPress: () => restartGame(() => dispatch({ type: 'reset' })),
          }}
          onCancel={closeOverlay}
        />
      )}
      {isBannerVisible && (
        <WinnerBanner
          onRematch={() => restartGame(startRematch)}
          onGoHome={goHome}
          onDismiss={dismissBanner}
        />
      )}
    </>
  );
}
