import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/browser';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // Touch timing is real, so tests must not compete for the CPU.
  workers: 1,
  use: {
    baseURL: PREVIEW_URL,
    hasTouch: true,
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
    { name: 'benchmark', testDir: 'scripts/benchmark', testMatch: '*.browser.ts' },
  ],
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --dev --quiet`,
    url: PREVIEW_URL,
  },
});
