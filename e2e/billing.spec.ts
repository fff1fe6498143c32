import { clickButton, expect, test } from './support/fixtures';

test('acceptance check 12: buying Pro in the sandbox updates the tier and limits without a restart', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/settings');
  await expect(page.getByRole('progressbar', { name: 'CV scans: 0 of 1' })).toBeAttached();

  await clickButton(page, 'Upgrade');
  await clickButton(page, 'Get Pro');

  await expect(page.getByText('Pro plan')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'CV scans: 0 of 5' })).toBeVisible();
});

test('a failed sandbox purchase leaves the tier unchanged', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/paywall');
  await page.getByRole('radio', { name: 'Fail' }).click();

  await clickButton(page, 'Get Pro');

  await expect(page.getByText("The store couldn't complete your purchase.")).toBeVisible();
  expect(await (await api.get('/me')).json()).toMatchObject({ tier: 'free' });
});
