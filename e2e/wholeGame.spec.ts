import { expect, test, type Page } from '@playwright/test';

import { launchApp, tapVisible } from './support/app';
import { createTouchScreen } from './support/touch';

const GAMES = [
  { seatCount: 2, mode: 'table' },
  { seatCount: 3, mode: 'table' },
  { seatCount: 4, mode: 'table' },
  { seatCount: 6, mode: 'table' },
  { seatCount: 4, mode: 'solo' },
];

async function tapInOrder(page: Page, testIds: string[]) {
  for (const testId of testIds) await tapVisible(page, testId);
}

for (const { seatCount, mode } of GAMES) {
  test(`${seatCount} players play a ${mode} game to its end, across a restart`, async ({
    page,
  }) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await launchApp(page, { settings: { hasSeenHints: false } });
    const countStep = `player-count-${seatCount > 4 ? 'increment' : 'decrement'}`;
    const countSteps = Array<string>(Math.abs(seatCount - 4)).fill(countStep);
    await tapInOrder(page, ['new-game', `mode-${mode}`, ...countSteps, 'life-preset-20']);
    await tapInOrder(page, ['roll-first-player', 'roll-use', 'turn-button']);
    await (await createTouchScreen(page)).tapRepeatedly('seat-0-decrement', 7);
    await tapVisible(page, 'undo');

    await page.reload();
    await tapVisible(page, 'resume-game');
    await expect(page.getByTestId('seat-0-life')).toHaveText('14');

    await tapInOrder(page, ['seat-1-name', 'damage-0-increment', 'manager-life']);
    await tapInOrder(page, ['keypad-1', 'keypad-8', 'keypad-lose', 'manager-close']);
    await tapInOrder(page, ['seat-0-name', 'manager-tab-table']);
    await page.getByTestId('each-opponent-apply').waitFor();
    for (let step = 1; step < 20; step += 1) await tapVisible(page, 'each-opponent-increment');
    await tapVisible(page, 'each-opponent-apply');
    await expect(page.getByTestId('winner-banner')).toContainText('Player 1 wins');

    await tapVisible(page, 'winner-home');
    await expect(page.getByTestId('recent-game')).toContainText('Player 1 won');
    expect(errors.filter((message) => !message.includes('404'))).toEqual([]);
  });
}
