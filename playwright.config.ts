import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, DATABASE_URL, findChromium, WEB_PORT, WEB_URL } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev.reset && exec .venv/bin/python -m dev',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: {
        HOST: '127.0.0.1',
        PORT: API_PORT,
        DATABASE_URL,
        WEB_ORIGIN: WEB_URL,
        RATELIMIT_ENABLED: 'false',
      },
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${WEB_PORT}`,
      url: WEB_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
