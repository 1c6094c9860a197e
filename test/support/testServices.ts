import type { Services } from '@/services/services';

import { createInertServices } from './inertServices';
import { MemoryStorage } from './MemoryStorage';

/** The clock is `Date.now`, which Jest's fake timers control. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...createInertServices(new MemoryStorage()),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    ...overrides,
  };
}
