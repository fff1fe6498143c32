import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

/** The commands that drive a browser but are not tests. They use the tests' servers. */
export default defineConfig({
  ...testConfig,
  testDir: 'e2e/tools',
  projects: [
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      fullyParallel: true,
      use: {
        reuseContext: true,
        permissions: ['microphone'],
        launchOptions: { ...testConfig.use?.launchOptions, args: ['--use-fake-device-for-media-stream'] },
      },
    },
    { name: 'benchmark', testMatch: 'benchmark.ts', timeout: 300_000, workers: 1 },
  ],
});
