/** These captures replace the built dataset's response, so the preview must include a dataset. */
import type { Page } from '@playwright/test';

import type { SearchCategory } from '@/reference/search';

import { createSampleDataset } from '../../dev/reference/sampleDataset';
import { tapVisible } from '../support/app';
import { DATASET_URL_PATTERN, openReference, submitSearch } from '../support/reference';
import { defineScreenshot } from './defineScreenshot';

type Search = [category: SearchCategory, query: string];

/** Invented cards keep the pictures independent of the edition, and free of upstream text. */
async function serveSampleDataset(page: Page) {
  await page.route(DATASET_URL_PATTERN, (route) => route.fulfill({ json: createSampleDataset() }));
}

const SEARCH_STATES: Record<string, Search> = {
  reference: ['cards', ''],
  'reference-cards': ['cards', 'lightning'],
  'reference-keywords': ['keywords', 't'],
  'reference-rules': ['rules', 'strike'],
  'reference-no-results': ['cards', 'vigilance'],
};

/** Each state opens the first result of its search. */
const DETAIL_STATES: Record<string, Search> = {
  'reference-card': ['cards', 'lightning albatross'],
  'reference-card-symbols': ['cards', 'bottled'],
  'reference-card-faces': ['cards', 'moonlit'],
  'reference-keyword': ['keywords', 'trample'],
  'reference-subrule': ['rules', '702.19b'],
  'reference-section': ['rules', '702'],
};

for (const [name, search] of Object.entries({ ...SEARCH_STATES, ...DETAIL_STATES })) {
  defineScreenshot(name, async (page, settings) => {
    await serveSampleDataset(page);
    await openReference(page, settings);
    await submitSearch(page, ...search);
    if (name in DETAIL_STATES) await tapVisible(page, 'reference-result');
  });
}

defineScreenshot('reference-loading', async (page, settings) => {
  await page.route(DATASET_URL_PATTERN, () => undefined);
  await openReference(page, settings);
});

defineScreenshot('reference-unavailable', async (page, settings) => {
  await page.route(DATASET_URL_PATTERN, (route) => route.fulfill({ body: '{' }));
  await openReference(page, settings);
});
