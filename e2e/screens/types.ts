import type { APIRequestContext, Page } from '@playwright/test';

import type { NetworkCondition } from './network';
import type { PersonaName } from './personas';

/** A fixed path, or a function that finds or creates the record to open. */
export type ScreenPath = string | ((api: APIRequestContext) => Promise<string>);

export type ScreenState = {
  /** Omitted for a visitor who is not signed in. */
  persona?: PersonaName;
  /** Replaces the screen's path. */
  path?: ScreenPath;
  network?: NetworkCondition;
  /** Runs once the screen has loaded. */
  interact?: (page: Page) => Promise<unknown>;
};

export type ScreenDefinition = {
  name: string;
  path: ScreenPath;
  /** The accessibility test checks `content`; the screenshots cover every state. */
  states: { content: ScreenState } & Record<string, ScreenState>;
};
