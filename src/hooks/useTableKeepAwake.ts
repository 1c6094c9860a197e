import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useServices';
import { useGameStore, useSettingsStore } from './useStores';

/** Keeps the screen on while the calling route is focused and the game is active. */
export function useTableKeepAwake(): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isEnabled = useSettingsStore((store) => store.settings.keepAwake);
  const isActive = useGameStore((store) => store.currentGame?.game.status === 'active');
  const shouldKeepAwake = isFocused && isEnabled && isActive;

  useEffect(() => {
    if (!shouldKeepAwake) return;
    services.setKeepAwake(true);
    return () => services.setKeepAwake(false);
  }, [services, shouldKeepAwake]);
}
