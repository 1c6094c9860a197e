/** Renders the app icons and the splash image from the logo's paths, with Chromium. */
import { chromium } from '@playwright/test';

import { gradients } from '@/theme/colors';
import { HEART_PATH, LOGO_SIZE, TALLY_PATH, TALLY_STROKE_WIDTH } from '@/theme/logo';

import { chromiumLaunchOptions } from '../e2e/support/browser';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = 'assets/icons';

/** `markScale` is a fraction of the image. Android's adaptive safe zone is a circle of 0.61. */
const IMAGES = [
  { name: 'icon', hasBackground: true, markScale: 0.68 },
  { name: 'adaptive-background', hasBackground: true, markScale: 0 },
  { name: 'adaptive-foreground', hasBackground: false, markScale: 0.46 },
  { name: 'adaptive-monochrome', hasBackground: false, markScale: 0.46 },
  { name: 'splash', hasBackground: false, markScale: 0.66 },
];

function createSvg(hasBackground: boolean, markScale: number): string {
  const offset = (LOGO_SIZE * (1 - markScale)) / 2;
  const [startColor, endColor] = gradients.hero;
  return `
    <svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" style="position: fixed; inset: 0">
      <linearGradient id="hero" x2="0.7" y2="1">
        <stop stop-color="${startColor}" /><stop offset="1" stop-color="${endColor}" />
      </linearGradient>
      <mask id="tally">
        <path d="${HEART_PATH}" fill="white" />
        <path d="${TALLY_PATH}" stroke="black" stroke-width="${TALLY_STROKE_WIDTH}" stroke-linecap="round" />
      </mask>
      ${hasBackground ? '<rect width="100%" height="100%" fill="url(#hero)" />' : ''}
      <g transform="translate(${offset} ${offset + 3 * markScale}) scale(${markScale})">
        <rect width="100%" height="100%" fill="white" mask="url(#tally)" />
      </g>
    </svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, hasBackground, markScale } of IMAGES) {
    await page.setContent(createSvg(hasBackground, markScale));
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      omitBackground: !hasBackground,
    });
  }
  await browser.close();
}

void generateIcons();
