import type { Browser, Page } from '@playwright/test';

import { prepareContext } from '../support/accounts';
import { WEB_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { NETWORK_CONDITIONS } from './network';
import { getPersona } from './personas';
import type { ScreenDefinition, ScreenPath, ScreenState } from './types';

async function signInAndResolvePath(page: Page, browser: Browser, state: ScreenState, path: ScreenPath) {
  const account = state.persona && (await getPersona(state.persona, browser));
  await prepareContext(page.context(), account);
  if (typeof path === 'string') return path;
  if (!account) throw new Error('A state whose path is a function needs a persona.');
  return path(account.api);
}

/** The context is reused between screens, and keeps the previous one's offline setting and saved register. */
async function resetReusedContext(page: Page): Promise<void> {
  await page.context().setOffline(false);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: WEB_URL, storageTypes: 'cache_storage' });
  await session.detach();
}

/** Loads `screen` in `state`, and resolves once it has stopped changing. */
export async function openScreen(page: Page, browser: Browser, screen: ScreenDefinition, state: ScreenState) {
  // The first screen of each persona also builds that account's history.
  test.slow();
  const path = await signInAndResolvePath(page, browser, state, state.path ?? screen.path);
  const isStalled = state.network === 'stalled';
  const skeletons = page.getByRole('progressbar', { name: 'Loading', exact: true });
  await resetReusedContext(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  if (state.network) await NETWORK_CONDITIONS[state.network](page);

  await page.goto(path);
  await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeVisible();
  if (!isStalled) {
    await page.waitForLoadState('networkidle');
    await expect(skeletons).toHaveCount(0);
  }
  await state.interact?.(page);
  if (!isStalled) await expect(skeletons).toHaveCount(0);
}
