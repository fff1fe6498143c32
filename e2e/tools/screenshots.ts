import type { Page, ViewportSize } from '@playwright/test';

import { SCREENS } from '../screens';
import { emulateFontScale } from '../screens/fontScale';
import { openScreen } from '../screens/openScreen';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const LARGE_FONT_SCALE = 2;
const MAX_FULL_HEIGHT = 2600;
// Lists, charts and sheets measure themselves after a resize, and signal nothing when they have finished.
const LAYOUT_DELAY_MS = 300;

async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureViewport(page: Page, viewport: ViewportSize, path: string): Promise<void> {
  await resizeViewport(page, viewport);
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

/** Extends PHONE_VIEWPORT, which must be the current one, to hold the scrolling content. */
async function captureFullHeight(page: Page, path: string): Promise<void> {
  const height = Math.min(PHONE_VIEWPORT.height + (await measureOverflowHeight(page)), MAX_FULL_HEIGHT);
  await captureViewport(page, { ...PHONE_VIEWPORT, height }, path);
}

for (const screen of SCREENS) {
  for (const [stateName, state] of Object.entries(screen.states)) {
    const name = `${screen.name}.${stateName}`;
    test(name, async ({ page, browser }) => {
      await openScreen(page, browser, screen, state);

      await captureViewport(page, PHONE_VIEWPORT, `390/${name}`);
      if ((await measureOverflowHeight(page)) > 0) await captureFullHeight(page, `390-full/${name}`);
      await captureViewport(page, SMALL_PHONE_VIEWPORT, `320/${name}`);
      await captureViewport(page, DESKTOP_VIEWPORT, `desktop/${name}`);

      // A skeleton has no text.
      if (state.network === 'stalled') return;
      const dialogCount = await page.getByRole('dialog').count();
      await emulateFontScale(page, LARGE_FONT_SCALE);
      await resizeViewport(page, SMALL_PHONE_VIEWPORT);
      // Large text moves a list's filters, which closes their sheet.
      if ((await page.getByRole('dialog').count()) < dialogCount) await state.interact?.(page);
      await captureViewport(page, SMALL_PHONE_VIEWPORT, `320-large-text/${name}`);
      await resizeViewport(page, PHONE_VIEWPORT);
      await captureFullHeight(page, `390-large-text/${name}`);
    });
  }
}
