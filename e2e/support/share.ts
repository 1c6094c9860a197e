import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { tapVisible } from './app';

/** Opens Receive from Home, by way of Game Setup. */
export async function openReceiveTab(page: Page) {
  await tapVisible(page, 'new-game');
  await tapVisible(page, 'receive-game');
}

export async function submitFrames(page: Page, frames: string[]) {
  for (const frame of frames) {
    await page.getByTestId('scanner-input').fill(frame);
    await page.getByTestId('scanner-submit').tap();
  }
}

/** Decodes screenshots of the drawn code with jsQR until it has seen `frameCount` frames. */
export async function decodeShownCodes(page: Page, frameCount: number) {
  const versionsByFrame = new Map<string, number>();
  await expect
    .poll(
      async () => {
        const { data, width, height } = PNG.sync.read(
          await page.getByTestId('qr-code').screenshot(),
        );
        const code = jsQR(new Uint8ClampedArray(data), width, height);
        if (code) versionsByFrame.set(code.data, code.version);
        return versionsByFrame.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(frameCount);
  return { frames: [...versionsByFrame.keys()], maxVersion: Math.max(...versionsByFrame.values()) };
}
