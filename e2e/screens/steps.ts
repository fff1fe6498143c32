import type { Page } from '@playwright/test';

import { clickButton } from '../support/fixtures';
import type { ScreenPath, ScreenState } from './types';

type Step = (page: Page) => Promise<unknown>;

/** The states of a screen that needs the server and has nothing cached. */
export const NETWORK_STATES = {
  loading: { persona: 'subscriber', network: 'stalled' },
  error: { persona: 'subscriber', network: 'failing' },
  offline: { persona: 'subscriber', network: 'disconnected' },
} satisfies Record<string, ScreenState>;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The states of a screen at `routePrefix/ID` whose record cannot be shown. */
export function buildUnavailableStates(routePrefix: string): Record<string, ScreenState> {
  return { missing: { persona: 'student', path: `${routePrefix}/${UNKNOWN_ID}` }, ...NETWORK_STATES };
}

/** The states of a screen that lists the user's records. */
export const LIST_STATES = {
  content: { persona: 'subscriber' },
  empty: { persona: 'student' },
  long: { persona: 'longTextUser' },
  ...NETWORK_STATES,
} satisfies Record<string, ScreenState>;

/** The path `routePrefix/ID` of the first item that `listPath` returns. */
export function buildFirstItemPath(listPath: string, routePrefix: string, suffix = ''): ScreenPath {
  return async (api) => `${routePrefix}/${(await (await api.get(listPath)).json()).items[0].id}${suffix}`;
}

export function runSteps(...steps: Step[]): Step {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

export function pressButton(name: string | RegExp): Step {
  return (page) => clickButton(page, name);
}

export function chooseOption(name: string | RegExp): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).first().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).first().fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export const goOffline: Step = (page) => page.context().setOffline(true);
