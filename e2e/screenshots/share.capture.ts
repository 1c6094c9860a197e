import type { GameState } from '@/game/schema';

import { createTestGame } from '../../test/support/games';
import { ALPHABETS, createLargestGame } from '../../test/support/largestGame';
import { createFrames, createJsonFrames } from '../../test/support/transfers';
import { launchApp, shiftToPresent, tapVisible } from '../support/app';
import { openReceiveTab, submitFrames } from '../support/share';
import { defineScreenshot } from './defineScreenshot';
import { createMidGame, createWorstCaseGame } from './sampleGames';

interface ShareState {
  currentGame?: GameState;
  /** Submitted on the Receive tab, before the taps. */
  frames?: string[];
  testIds?: string[];
}

const largestGame = createLargestGame(ALPHABETS.cyrillic);

const SHARE_STATES: Record<string, ShareState> = {
  'share-show': { currentGame: createMidGame(), testIds: ['share-tab-show'] },
  'share-show-cycling': { currentGame: largestGame, testIds: ['share-tab-show'] },
  'share-show-empty': { testIds: ['share-tab-show'] },
  'share-scan': {},
  'share-scan-progress': { frames: createFrames(largestGame).slice(1, 3) },
  'share-scan-invalid': { frames: ['A restaurant menu'] },
  'share-scan-version': { frames: createJsonFrames({ v: 2 }) },
  'share-camera-undetermined': { testIds: ['scanner-reset'] },
  'share-camera-denied': { testIds: ['scanner-deny'] },
  'share-camera-blocked': { testIds: ['scanner-block'] },
  'share-camera-unavailable': { testIds: ['scanner-fail'] },
  'share-confirm-open': { frames: createFrames(createMidGame()) },
  'share-confirm-replace': {
    currentGame: createTestGame({ id: 'other' }),
    frames: createFrames(createWorstCaseGame('around')),
  },
  'share-confirm-seat': { frames: createFrames(createMidGame(0)), testIds: ['dialog-confirm'] },
};

for (const [name, { currentGame, frames = [], testIds = [] }] of Object.entries(SHARE_STATES)) {
  defineScreenshot(name, async (page, settings) => {
    await launchApp(page, { games: currentGame ? [shiftToPresent(currentGame)] : [], settings });
    await openReceiveTab(page);
    await submitFrames(page, frames);
    for (const testId of testIds) await tapVisible(page, testId);
  });
}
