import type { Page } from '@playwright/test';

import { getSeatings } from '@/game/layouts';
import type { GameState } from '@/game/schema';

import { applyActions, createLifeAction, createTestGame, playGame } from '../../test/support/games';
import { launchApp, launchGame, tapVisible } from '../support/app';
import { createTouchScreen } from '../support/touch';
import { defineScreenshot } from './defineScreenshot';
import { createFinishedGame, createMidGame, createWorstCaseGame } from './sampleGames';

const HOLD_TIMEOUT_MS = 600;

/** Opens `state`, taps `testIds` in order and runs `finish`. */
function defineGameScreenshot(
  name: string,
  state: GameState,
  testIds: string[] = [],
  finish?: (page: Page) => Promise<unknown>,
) {
  defineScreenshot(name, async (page, settings) => {
    await launchGame(page, state, settings);
    for (const testId of testIds) await tapVisible(page, testId);
    await finish?.(page);
  });
}

/** Shows a toast on each of `seatCount` seats. */
async function tapAllSeats(page: Page, seatCount: number) {
  const touchScreen = await createTouchScreen(page);
  for (let seatIndex = 0; seatIndex < seatCount; seatIndex += 1) {
    await touchScreen.tap(0, `seat-${seatIndex}-${seatIndex % 2 ? 'increment' : 'decrement'}`);
  }
}

for (const { layout, placements } of [1, 2, 3, 4, 5, 6].flatMap(getSeatings)) {
  const seatCount = placements.length;
  defineGameScreenshot(
    `layout-${seatCount}-${layout}`,
    createTestGame({ seatCount, layout }),
    [],
    (page) => tapAllSeats(page, seatCount),
  );
}

defineGameScreenshot('table', createMidGame(), [], async (page) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(0, 'seat-1-increment');
  await page.waitForTimeout(HOLD_TIMEOUT_MS);
});
defineGameScreenshot('table-undo', playGame([createLifeAction(0, -31), createLifeAction(1, -10)]), [
  'undo',
]);
defineGameScreenshot('table-paused', createMidGame(), ['table-menu', 'menu-wheel', 'wheel-pause']);
defineGameScreenshot('table-worst-case-3v3', createWorstCaseGame('threeVsThree'));
defineGameScreenshot('table-worst-case-around', createWorstCaseGame('around'));
defineGameScreenshot('table-menu', createMidGame(), ['table-menu']);
defineGameScreenshot('table-reset', createMidGame(), ['table-menu', 'menu-wheel', 'wheel-reset']);
defineGameScreenshot('table-own-seat', createMidGame(), ['table-menu', 'menu-mode']);
defineGameScreenshot('table-winner', createFinishedGame(1));
defineGameScreenshot('table-draw', createFinishedGame(null));
defineGameScreenshot('table-finished', createFinishedGame(1), ['winner-dismiss']);
defineGameScreenshot('table-wheel', createMidGame(), [], async (page) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(0, 'turn-button');
  await page.waitForTimeout(HOLD_TIMEOUT_MS);
  await touchScreen.slide(0, { x: 110, y: -36 });
});
defineGameScreenshot('table-not-saved', createMidGame(), [], async (page) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full.');
    };
  });
  await tapVisible(page, 'seat-0-increment');
});
defineScreenshot('table-hint', (page, settings) =>
  launchGame(page, createTestGame(), { ...settings, hasSeenHints: false }),
);

defineGameScreenshot('solo', createMidGame(0), [], (page) => tapAllSeats(page, 2));
defineGameScreenshot('solo-worst-case', createWorstCaseGame('around', 1));

const PINWHEEL_GAME = applyActions(createTestGame({ layout: 'pinwheel' }), [
  { type: 'changeCommanderDamage', seatIndex: 0, sourceSeatIndex: 2, delta: 17 },
  { type: 'changeCommanderDamage', seatIndex: 1, sourceSeatIndex: 3, delta: 9 },
  { type: 'toggleDesignation', seatIndex: 0, kind: 'monarch' },
  { type: 'addCounter', seatIndex: 1, emoji: '⚡', label: 'Energy' },
  { type: 'changePoison', seatIndex: 1, delta: 4 },
  { type: 'changeLife', seatIndex: 3, delta: -39, cause: 'combat' },
]);

for (const tab of ['damage', 'counters', 'table', 'more']) {
  for (const { index, rotation } of PINWHEEL_GAME.seats) {
    defineGameScreenshot(`manager-${rotation}-${tab}`, PINWHEEL_GAME, [
      `seat-${index}-name`,
      `manager-tab-${tab}`,
    ]);
  }
  for (const seatIndex of [0, 1]) {
    defineGameScreenshot(`manager-worst-case-${seatIndex}-${tab}`, createWorstCaseGame('around'), [
      `seat-${seatIndex}-name`,
      `manager-tab-${tab}`,
    ]);
  }
}

const MANAGER_STATES = {
  'keypad-0': ['seat-0-name', 'manager-life', 'keypad-1', 'keypad-2'],
  'keypad-90': ['seat-1-name', 'manager-life'],
  'counter-new': ['seat-0-name', 'manager-tab-counters', 'add-counter', 'dialog-confirm'],
  'counter-edit': ['seat-1-name', 'manager-tab-counters', 'counter-c0-edit'],
  'seat-edit': ['seat-1-name', 'manager-tab-more', 'edit-seat'],
};
for (const [name, testIds] of Object.entries(MANAGER_STATES)) {
  defineGameScreenshot(`manager-${name}`, PINWHEEL_GAME, testIds);
}

defineGameScreenshot('history', createMidGame(), ['seat-0-name', 'open-history']);
defineGameScreenshot('history-empty', createTestGame(), ['seat-0-name', 'open-history']);
defineGameScreenshot('history-worst-case', createWorstCaseGame('around'), [
  'seat-0-name',
  'open-history',
]);

for (const hasLanded of [false, true]) {
  defineScreenshot(hasLanded ? 'roll' : 'roll-spinning', async (page, settings) => {
    await launchApp(page, { settings });
    await tapVisible(page, 'new-game');
    await tapVisible(page, 'roll-first-player');
    if (hasLanded) await page.getByTestId('roll-result').waitFor();
  });
}

defineGameScreenshot('error-boundary', createMidGame(), ['seat-0-name'], async (page) => {
  await page.evaluate(() => {
    Object.assign(Date.prototype, {
      toLocaleTimeString() {
        throw new Error('Injected render failure.');
      },
    });
  });
  await tapVisible(page, 'open-history');
});
