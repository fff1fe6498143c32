import type { Page } from '@playwright/test';

import { SCREENS } from '../screens';
import { openScreen } from '../screens/openScreen';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = {
  '390': PHONE_VIEWPORT,
  '320': { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};
const MAX_FULL_HEIGHT = 2200;
// Lists, charts and sheets measure themselves after a resize, and signal nothing when they have finished.
const LAYOUT_DELAY_MS = 300;

async function captureViewport(page: Page, viewport: typeof PHONE_VIEWPORT, path: string): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${path}.png` });
}

/** Screens scroll inside the page, so Playwright's `fullPage` option does not reach their end. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = Array.from(document.querySelectorAll('div')).filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

for (const screen of SCREENS) {
  for (const [stateName, state] of Object.entries(screen.states)) {
    const name = `${screen.name}.${stateName}`;
    test(name, async ({ page, browser }) => {
      await openScreen(page, browser, screen, state);
      const overflowHeight = await measureOverflowHeight(page);

      for (const [directory, viewport] of Object.entries(VIEWPORTS)) {
        await captureViewport(page, viewport, `${directory}/${name}`);
      }
      if (overflowHeight > 0) {
        const height = Math.min(PHONE_VIEWPORT.height + overflowHeight, MAX_FULL_HEIGHT);
        await captureViewport(page, { ...PHONE_VIEWPORT, height }, `390-full/${name}`);
      }
    });
  }
}
