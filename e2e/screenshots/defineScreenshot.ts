import { test, type Page } from '@playwright/test';

import type { Settings } from '@/stores/persistence/records';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the app's transitions, and shorter than a toast. */
const ANIMATION_TIMEOUT_MS = 450;

const DEVICES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];
const TEXT_SIZES = ['M', 'XL'] as const;

type PrepareScreen = (page: Page, settings: Partial<Settings>) => Promise<void>;

/** Writes `screenshots/<width>x<height>-<text size>/<name>.png` for every device and text size. */
export function defineScreenshot(name: string, prepareScreen: PrepareScreen) {
  for (const { width, height, insets } of DEVICES) {
    for (const textSize of TEXT_SIZES) {
      const variant = `${width}x${height}-${textSize}`;
      test(`${variant} ${name}`, async ({ page }) => {
        await page.setViewportSize({ width, height });
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await prepareScreen(page, { textSize });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
      });
    }
  }
}
