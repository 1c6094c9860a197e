import { expect, test, type Page } from '@playwright/test';

import type { Point } from '@/components/table/tableGeometry';

import { createTestGame } from '../test/support/games';
import { launchGame } from './support/app';
import { createTouchScreen } from './support/touch';

async function holdSlideAndRelease(page: Page, offset: Point, state = createTestGame()) {
  await launchGame(page, state);
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(0, 'turn-button');
  await page.getByTestId('wheel').waitFor();
  await page.waitForTimeout(100);
  await touchScreen.slide(0, offset);
  await touchScreen.release(0);
  return touchScreen;
}

test('a release on a sector runs it, closes the wheel and passes no turn', async ({ page }) => {
  await holdSlideAndRelease(page, { x: 0, y: -120 });

  await expect(page.getByText('Paused')).toBeVisible();
  await expect(page.getByTestId('wheel')).toBeHidden();
  await expect(page.getByTestId('turn-button')).toContainText('Turn 1');
});

test('a release outside closes the wheel', async ({ page }) => {
  await holdSlideAndRelease(page, { x: 0, y: -260 });

  await expect(page.getByTestId('wheel')).toBeHidden();
  await expect(page.getByText('Paused')).toBeHidden();
});

test('a release in the center leaves the wheel open for a tap', async ({ page }) => {
  await holdSlideAndRelease(page, { x: 4, y: 4 });

  await page.getByTestId('wheel-reset').tap();

  await expect(page.getByText('Reset this game?')).toBeVisible();
});

test('a tap on a sector beside its label runs the sector', async ({ page }) => {
  const touchScreen = await holdSlideAndRelease(page, { x: 0, y: 0 });
  await page.waitForTimeout(300);

  await touchScreen.tap(0, { x: 195 + 66, y: 422 - 140 });

  await expect(page.getByText('Paused')).toBeVisible();
});

test('a tap outside closes the open wheel and changes no life', async ({ page }) => {
  const touchScreen = await holdSlideAndRelease(page, { x: 0, y: 0 });

  await touchScreen.tap(0, { x: 100, y: 760 });

  await expect(page.getByTestId('wheel')).toBeHidden();
  await expect(page.getByTestId('seat-0-life')).toHaveText('40');
});

test('a release without a slide runs nothing when the button is off the center', async ({
  page,
}) => {
  await holdSlideAndRelease(
    page,
    { x: 0, y: 0 },
    createTestGame({ seatCount: 2, layout: 'sideBySide' }),
  );

  await page.waitForTimeout(300);

  await expect(page.getByTestId('wheel')).toBeVisible();
});
