/** These tests hold for the full dataset and for the sample, so they name no particular card. */
import { expect, test, type Page } from '@playwright/test';

import { tapVisible } from './support/app';
import { PREVIEW_URL } from './support/browser';
import { DATASET_URL_PATTERN, getVisible, openReference, submitSearch } from './support/reference';

const MIN_TARGET_SIZE = 44;

function recordRequestUrls(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}

async function openCardWithRulingsAndKeywords(page: Page) {
  const results = getVisible(page, 'reference-result');
  await results.first().waitFor();
  for (const result of await results.all()) {
    await result.tap();
    await getVisible(page, 'card-ruling').or(page.getByText('No rulings')).first().waitFor();
    const counts = ['card-ruling', 'keyword-link'].map((id) => getVisible(page, id).count());
    if (!(await Promise.all(counts)).includes(0)) return;
    await tapVisible(page, 'back');
  }
  throw new Error('No listed card has both rulings and keywords.');
}

test('acceptance 9: a card, its rulings and a rule open with no outside request', async ({
  page,
}) => {
  const urls = recordRequestUrls(page);
  await openReference(page);
  await submitSearch(page, 'cards', 'Lightning');

  await openCardWithRulingsAndKeywords(page);
  await tapVisible(page, 'keyword-link');

  await expect(getVisible(page, 'rule-number')).toHaveText(/^70[12]\.\d+$/);
  expect(urls.filter((url) => !url.startsWith(PREVIEW_URL))).toEqual([]);
});

test('neither the dataset nor the mana font loads at launch', async ({ page }) => {
  const urls = recordRequestUrls(page);

  await page.goto('/', { waitUntil: 'networkidle' });

  await expect(page.getByTestId('new-game')).toBeVisible();
  expect(urls.filter((url) => DATASET_URL_PATTERN.test(url) || url.includes('mana'))).toEqual([]);
});

test('a subrule is scrolled into view inside its parent', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openReference(page);
  await submitSearch(page, 'rules', '702.19c');

  await tapVisible(page, 'reference-result');

  await expect(page.getByTestId('highlighted-subrule')).toBeInViewport({ ratio: 0.3 });
});

test('a new query shows its results from the top', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openReference(page);
  await submitSearch(page, 'rules', '701');
  await page.getByText('701 Keyword Actions').hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByText('701 Keyword Actions')).not.toBeInViewport();

  await page.getByTestId('reference-input').fill('702');

  await expect(page.getByText('702 Keyword Abilities')).toBeInViewport();
});

test('every button on Rule Detail is at least 44 pt', async ({ page }) => {
  await openReference(page);
  await submitSearch(page, 'rules', '702.19');
  await tapVisible(page, 'reference-result');
  await getVisible(page, 'rule-chip').first().waitFor();

  const sizes = await page
    .getByRole('button')
    .evaluateAll((buttons) =>
      buttons.flatMap((button) => [button.clientWidth, button.clientHeight]),
    );

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});
