import type { Services } from '@/services/services';
import type { Storage } from '@/services/storage';

let randomState = 1;

/** Park–Miller generator. It is shared, so a restarted app does not repeat game IDs. */
export function getSeededRandomValue(): number {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return randomState / 2_147_483_647;
}

/** Services without side effects or Jest, so that benchmarks can use them too. */
export function createInertServices(storage: Storage): Services {
  return {
    storage,
    scanner: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'blocked',
      openSettings: async () => undefined,
      ScannerView: () => null,
    },
    referenceLoader: { get: async () => null },
    getTime: () => Date.now(),
    getRandomValue: getSeededRandomValue,
    playHaptic: () => undefined,
    setKeepAwake: () => undefined,
  };
}
