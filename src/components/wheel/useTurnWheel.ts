import { useState } from 'react';

import { canUndoTurn } from '@/game/turns';
import { useServices } from '@/hooks/useServices';
import { useDispatch, useGame } from '@/hooks/useStores';
import { useAppNavigation } from '@/navigation/routes';

import type { IconName } from '../common/Icon';
import type { Point } from '../table/tableGeometry';
import { findWheelTarget, type WheelSector } from './wheelGeometry';

interface SectorAction {
  label: string;
  icon: IconName;
  disabled?: boolean;
  run(): void;
}

function useSectorActions(onReset: () => void): Record<WheelSector, SectorAction> {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const status = useGame((state) => state.game.status);
  const isPaused = status === 'paused';
  return {
    pause: {
      label: isPaused ? 'Resume' : 'Pause',
      icon: isPaused ? 'play' : 'pause',
      disabled: status === 'finished',
      run: () => dispatch({ type: isPaused ? 'resume' : 'pause' }),
    },
    show: {
      label: 'Show game',
      icon: 'qrcode',
      run: () => navigation.navigate('Share', { tab: 'show' }),
    },
    receive: {
      label: 'Receive game',
      icon: 'qrcode-scan',
      run: () => navigation.navigate('Share', { tab: 'receive' }),
    },
    reset: { label: 'Reset', icon: 'restore', run: onReset },
    'undo-turn': {
      label: 'Undo turn',
      icon: 'backup-restore',
      disabled: !useGame(canUndoTurn),
      run: () => dispatch({ type: 'undoTurn' }),
    },
  };
}

interface TurnWheelOptions {
  center: Point;
  isOpen: boolean;
  onClose(): void;
  onReset(): void;
}

/** Selection logic shared by sliding from the turn button and by tapping the open wheel. */
export function useTurnWheel({ center, isOpen, onClose, onReset }: TurnWheelOptions) {
  const services = useServices();
  const actions = useSectorActions(onReset);
  const [highlightedSector, setHighlightedSector] = useState<WheelSector | null>(null);

  const findTarget = (point: Point | null) =>
    point && isOpen ? findWheelTarget(point, center) : 'hub';

  function runSector(sector: WheelSector) {
    if (actions[sector].disabled) return;
    onClose();
    actions[sector].run();
  }

  return {
    center,
    actions,
    highlightedSector,
    runSector,
    highlightAt(point: Point | null) {
      const target = findTarget(point);
      const isSelectable = target !== 'hub' && target !== 'outside' && !actions[target].disabled;
      const sector = isSelectable ? target : null;
      if (sector && sector !== highlightedSector) services.playHaptic('selection');
      setHighlightedSector(sector);
    },
    /** The hub and a disabled sector leave the wheel open. */
    selectAt(point: Point | null) {
      setHighlightedSector(null);
      const target = findTarget(point);
      if (target === 'outside') onClose();
      else if (target !== 'hub') runSector(target);
    },
  };
}

export type TurnWheelController = ReturnType<typeof useTurnWheel>;
