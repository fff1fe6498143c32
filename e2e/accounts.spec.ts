import type { Page } from '@playwright/test';

import { createAccount, generateEmail, PASSWORD, waitForEmailLink } from './support/accounts';
import { clickButton, expect, test } from './support/fixtures';

async function submitCredentials(page: Page, buttonName: string, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await clickButton(page, buttonName);
}

test('acceptance check 1: onboarding with 20 minutes gives tasks totalling 20 minutes or less', async ({
  page,
}) => {
  await page.goto('/');
  await clickButton(page, 'Create free account');
  await submitCredentials(page, 'Create account', generateEmail());
  await page.getByRole('textbox', { name: 'Target role' }).fill('Graduate Data Analyst');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: /^Graduate/ }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: /^20 minutes/ }).click();
  await clickButton(page, 'Create my plan');

  await expect(page.getByRole('heading', { name: 'Your plan' })).toBeVisible();
  const taskDetails = await page.getByText(/ · \d+ min$/).allTextContents();
  const totalMinutes = taskDetails.reduce((total, detail) => total + Number(detail.split(' ').at(-2)), 0);
  expect(totalMinutes).toBeGreaterThan(0);
  expect(totalMinutes).toBeLessThanOrEqual(20);
});

test('the confirmation link confirms the address with no further tap', async ({ page, signIn }) => {
  const { user, api } = await signIn({ isVerified: false });

  await page.goto(await waitForEmailLink(user.email, '/verify'));

  await expect(page.getByRole('heading', { name: 'E-mail confirmed' })).toBeVisible();
  expect(await (await api.get('/me')).json()).toMatchObject({ emailVerified: true });
});

test('the reset link sets a new password and signs in', async ({ page }) => {
  const { user } = await createAccount();
  await page.goto('/forgot-password');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await clickButton(page, 'Send link');

  await page.goto(await waitForEmailLink(user.email, '/reset-password'));
  await page.getByLabel('New password').fill('a-new-password');
  await clickButton(page, 'Save password');
  await clickButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the next account on a device sees nothing of the previous one', async ({ page, signIn }) => {
  const { user: firstUser } = await signIn();
  const { user: secondUser } = await createAccount();
  await page.goto('/settings');
  await expect(page.getByText('Resets on')).toBeVisible();

  await clickButton(page, 'Sign out');
  await clickButton(page, 'Sign in');
  await submitCredentials(page, 'Sign in', secondUser.email);

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstUser.id);
});

test('a revoked token returns to sign-in', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/auth/logout');

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});
