import { expect, test, type Browser, type Page } from '@playwright/test';

import type { GameState } from '@/game/schema';

import { createLifeAction, playGame } from '../test/support/games';
import { ALPHABETS, createLargestGame } from '../test/support/largestGame';
import { createFrames } from '../test/support/transfers';
import { launchApp, launchGame, tapVisible } from './support/app';
import { decodeShownCodes, openReceiveTab, submitFrames } from './support/share';

const MAX_QR_VERSION = 20;

// A phone's pixel density: at 1, a module of the densest code covers only three pixels.
test.use({ deviceScaleFactor: 2 });

async function showGame(page: Page, state: GameState) {
  await launchGame(page, state);
  for (const testId of ['table-menu', 'menu-wheel', 'wheel-show']) await tapVisible(page, testId);
}

/** Accepts `frames` in a new context, which shares no storage with the sender. */
async function receiveOnFreshInstall(browser: Browser, frames: string[]): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await launchApp(page);
  await openReceiveTab(page);
  await submitFrames(page, frames);
  await expect(page.getByText('Open this game?')).toBeVisible();
  await tapVisible(page, 'dialog-confirm');
  return page;
}

const HAND_OFFS = [
  {
    description: 'a 4-player game',
    frameCount: 1,
    state: playGame([
      { type: 'renameSeat', seatIndex: 1, name: '山田 🐉' },
      createLifeAction(1, 10),
      createLifeAction(2, -13),
    ]),
  },
  { description: 'the largest game', frameCount: 5, state: createLargestGame(ALPHABETS.kana) },
];

for (const { description, frameCount, state } of HAND_OFFS) {
  test(`acceptance 11: the drawn codes move ${description} to a fresh install`, async ({
    page,
    browser,
  }) => {
    await showGame(page, state);
    const { frames, maxVersion } = await decodeShownCodes(page, frameCount);

    const receiver = await receiveOnFreshInstall(browser, frames.reverse());

    expect(maxVersion).toBeLessThanOrEqual(MAX_QR_VERSION);
    for (const { index, name, life } of state.seats) {
      await expect(receiver.getByTestId(`seat-${index}-life`)).toHaveText(
        String(life).replace('-', '−'),
      );
      await expect(receiver.getByTestId(`seat-${index}-name`)).toContainText(name);
    }
    await receiver.context().close();
  });
}

test('acceptance 12: a denied camera offers the settings and starts on return', async ({
  page,
}) => {
  await launchApp(page);
  await openReceiveTab(page);

  await tapVisible(page, 'scanner-deny');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).tap();

  await expect(page.getByTestId('scanner-input')).toBeVisible();
});

test('scanning continues after "Not a game code"', async ({ page }) => {
  await launchApp(page);
  await openReceiveTab(page);

  await submitFrames(page, ['A restaurant menu']);
  await expect(page.getByText('Not a game code')).toBeVisible();
  await submitFrames(page, createFrames(playGame([])));

  await expect(page.getByText('Open this game?')).toBeVisible();
});
