import { defineConfig } from '@playwright/test';

import { chromiumLaunch } from './e2e/support/chromium';

const site = process.env.E2E_SITE ?? 'dist';
const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    launchOptions: chromiumLaunch,
  },
  webServer: { command: `npx tsx scripts/serve-web.ts "${site}" ${port}`, port },
});
