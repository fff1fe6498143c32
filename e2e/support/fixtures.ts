import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { createAccount, prepareContext, type Account, type AccountOptions } from './accounts';

type Fixtures = { signIn: (options?: AccountOptions) => Promise<Account> };

/** `signIn` creates an account for the test's page. Every test fails on an uncaught error in the page. */
export const test = base.extend<Fixtures>({
  page: async ({ context, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await prepareContext(context);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  signIn: async ({ context }, provide) => {
    await provide(async (options) => {
      const account = await createAccount(options);
      await prepareContext(context, account);
      return account;
    });
  },
});

export { expect };

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => ({ id, html: nodes.map((node) => node.html) }))).toEqual([]);
}
