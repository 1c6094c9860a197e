import type { ReferenceLoader } from './referenceLoader';
import type { Scanner } from './scanner';
import type { Storage } from './storage';

export type HapticKind = 'light' | 'medium' | 'selection' | 'warning' | 'success';

/** All I/O, time and randomness of the app. Each entry point supplies its own implementation. */
export interface Services {
  storage: Storage;
  scanner: Scanner;
  referenceLoader: ReferenceLoader;
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Uniform in [0, 1). */
  getRandomValue(): number;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
}
