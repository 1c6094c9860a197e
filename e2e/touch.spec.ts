import { expect, test, type Page } from '@playwright/test';

import { createTestGame } from '../test/support/games';
import { launchGame } from './support/app';
import { createTouchScreen } from './support/touch';

const HOLD_TIMEOUT_MS = 700;

async function launchPinwheel(page: Page) {
  await launchGame(page, createTestGame({ layout: 'pinwheel' }));
  return createTouchScreen(page);
}

function getLifeTotals(page: Page) {
  return page.getByTestId(/^seat-\d-life$/);
}

test('a hold applies 10 before the release, and the release adds nothing', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);

  await touchScreen.press(0, 'seat-1-increment');
  await expect(page.getByTestId('seat-1-life')).toHaveText('50');
  await page.waitForTimeout(1200);
  await touchScreen.release(0);

  await expect(getLifeTotals(page)).toHaveText(['40', '50', '40', '40']);
});

for (const durationMs of [0, 300, 430, 450, 470, 520]) {
  test(`a press of ${durationMs} ms is either a tap or a hold`, async ({ page }) => {
    const touchScreen = await launchPinwheel(page);

    await touchScreen.press(0, 'seat-0-increment');
    await page.waitForTimeout(durationMs);
    await touchScreen.release(0);

    await expect(page.getByTestId('seat-0-life')).toHaveText(/^(41|50)$/);
  });
}

test('one player holds while another taps', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);

  await touchScreen.press(0, 'seat-0-increment');
  await touchScreen.tap(1, 'seat-2-increment');
  await page.waitForTimeout(HOLD_TIMEOUT_MS);
  await touchScreen.release(0);

  await expect(getLifeTotals(page)).toHaveText(['50', '40', '41', '40']);
});

test('four simultaneous holds apply 10 each', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);

  for (const seatIndex of [0, 1, 2, 3]) {
    await touchScreen.press(seatIndex, `seat-${seatIndex}-decrement`);
  }

  await expect(getLifeTotals(page)).toHaveText(['30', '30', '30', '30']);
});

test('Undo works while another player holds', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);
  await touchScreen.press(0, 'seat-0-increment');
  await expect(page.getByTestId('seat-0-life')).toHaveText('50');

  await touchScreen.tap(1, 'undo');

  await expect(page.getByTestId('seat-0-life')).toHaveText('40');
});

test('40 taps without a delay lose none', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);

  await touchScreen.tapRepeatedly('seat-3-increment', 40);

  await expect(page.getByTestId('seat-3-life')).toHaveText('80');
});

test('a half darkens on touch-down', async ({ page }) => {
  const touchScreen = await launchPinwheel(page);

  await touchScreen.press(0, 'seat-0-decrement');

  await expect(page.getByTestId('seat-0-decrement-shade')).toHaveCSS('opacity', '1');
});

for (const ending of ['a cancelled touch', 'a sideways swipe']) {
  test(`${ending} changes nothing and leaves no half pressed`, async ({ page }) => {
    const touchScreen = await launchPinwheel(page);
    await touchScreen.press(0, 'seat-0-decrement');

    if (ending === 'a cancelled touch') {
      await touchScreen.cancel();
    } else {
      await touchScreen.slide(0, { x: 120, y: 0 });
      await touchScreen.release(0);
    }
    await page.waitForTimeout(HOLD_TIMEOUT_MS);

    await expect(getLifeTotals(page)).toHaveText(['40', '40', '40', '40']);
    await expect(page.getByTestId('seat-0-decrement-shade')).toHaveCSS('opacity', '0');
  });
}

const UPWARD_OFFSETS = [
  { x: 0, y: -90 },
  { x: 90, y: 0 },
  { x: 0, y: 90 },
  { x: -90, y: 0 },
];

for (const [seatIndex, offset] of UPWARD_OFFSETS.entries()) {
  test(`a swipe up at ${seatIndex * 90}° opens the manager and changes no life`, async ({
    page,
  }) => {
    const touchScreen = await launchPinwheel(page);

    await touchScreen.press(0, `seat-${seatIndex}-decrement`);
    await touchScreen.slide(0, offset);
    await touchScreen.release(0);

    await expect(page.getByText(`Commander damage to Player ${seatIndex + 1}`)).toBeVisible();
    await expect(getLifeTotals(page)).toHaveText(['40', '40', '40', '40']);
  });
}

test('the toast stays visible with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const touchScreen = await launchPinwheel(page);

  await touchScreen.tap(0, 'seat-0-decrement');
  await page.waitForTimeout(300);

  await expect(page.getByTestId('seat-0-toast-slot').locator('> div')).toHaveCSS('opacity', '1');
});

test('a burst of taps past the end of the game presses no banner button', async ({ page }) => {
  await launchGame(page, createTestGame({ seatCount: 2, startingLife: 3 }));
  const touchScreen = await createTouchScreen(page);

  for (let tapIndex = 0; tapIndex < 12; tapIndex += 1) {
    // This point is on seat 0's minus half, and then on the banner's Undo.
    await touchScreen.tap(0, { x: 100, y: 545 });
    await page.waitForTimeout(150);
  }

  await expect(page.getByTestId('winner-banner')).toBeVisible();
  await expect(page.getByTestId('seat-0-life')).toHaveText('0');
});
