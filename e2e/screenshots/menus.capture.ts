import { launchApp, shiftToPresent, tapVisible } from '../support/app';
import { defineScreenshot } from './defineScreenshot';
import { createFinishedGame, createMidGame, createWorstCaseGame } from './sampleGames';

const HOUR_MS = 3_600_000;

function createRecentGames() {
  return [
    shiftToPresent(createMidGame(), HOUR_MS / 12),
    shiftToPresent(createFinishedGame(2, 'won'), 24 * HOUR_MS),
    shiftToPresent(createFinishedGame(null, 'draw'), 72 * HOUR_MS),
  ];
}

defineScreenshot('home-empty', (page, settings) => launchApp(page, { settings }));

defineScreenshot('home', (page, settings) =>
  launchApp(page, { games: createRecentGames(), settings }),
);

defineScreenshot('home-worst-case', (page, settings) =>
  launchApp(page, { games: [shiftToPresent(createWorstCaseGame('around'))], settings }),
);

const SETUP_STATES = {
  setup: [],
  'setup-solo': ['mode-solo'],
  'setup-color': ['player-count-decrement', 'player-1-color'],
};

for (const [name, testIds] of Object.entries(SETUP_STATES)) {
  defineScreenshot(name, async (page, settings) => {
    await launchApp(page, { settings });
    for (const testId of ['new-game', ...testIds]) await tapVisible(page, testId);
  });
}

defineScreenshot('setup-invalid-life', async (page, settings) => {
  await launchApp(page, { settings });
  await tapVisible(page, 'new-game');
  await tapVisible(page, 'life-preset-other');
  await page.getByTestId('starting-life-input').fill('1000');
});

const SETTINGS_STATES = { settings: [], 'settings-delete': ['delete-all-games'] };

for (const [name, testIds] of Object.entries(SETTINGS_STATES)) {
  defineScreenshot(name, async (page, settings) => {
    await launchApp(page, { games: createRecentGames(), settings });
    for (const testId of ['open-settings', ...testIds]) await tapVisible(page, testId);
  });
}

defineScreenshot('home-unreadable-game', async (page, settings) => {
  await launchApp(page, { games: [shiftToPresent(createFinishedGame(2))], settings });
  await page.evaluate(() => localStorage.setItem('tallyheart/game/0', 'damaged'));
  await tapVisible(page, 'recent-game');
});
