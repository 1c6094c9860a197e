import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';
import { loadAppStores, type AppStores } from '@/stores/appStores';

/** `stores` is null until the saved state is read. Leaving the foreground flushes its writes. */
export function useLoadedStores(services: Services) {
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    void loadAppStores(services).then(setStores);
  }, [services]);

  useEffect(() => {
    if (!stores) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void stores.flushWrites();
    });
    return () => subscription.remove();
  }, [stores]);

  async function reloadStores() {
    await stores?.flushWrites();
    setStores(await loadAppStores(services));
  }

  return { stores, reloadStores };
}
