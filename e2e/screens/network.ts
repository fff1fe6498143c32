import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';

const API_PATTERN = `${API_URL}/**`;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Each is applied before the page loads, so the screen has nothing cached. */
export const NETWORK_CONDITIONS = {
  stalled: (page: Page) => page.route(API_PATTERN, () => undefined),
  failing: (page: Page) =>
    page.route(API_PATTERN, (route) =>
      route.fulfill({
        status: 503,
        headers: CORS_HEADERS,
        json: { code: 'service_unavailable', message: 'Gradlane is unavailable. Try again in a moment.' },
      }),
    ),
  // A plan with an invalid date makes Today throw while rendering.
  malformed: (page: Page) =>
    page.route(`${API_URL}/plan`, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { date: 'invalid', tasks: [] } }),
    ),
  // `context.setOffline` would also block the page itself.
  disconnected: async (page: Page) => {
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await page.route(API_PATTERN, (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  },
};

export type NetworkCondition = keyof typeof NETWORK_CONDITIONS;
