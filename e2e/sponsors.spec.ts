import { clickButton, expect, expectNoAccessibilityViolations, test } from './support/fixtures';

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await page.goto('/sponsors');
});

test('acceptance check 11: a name in another case, with "Ltd" added, finds the licensed organisation', async ({
  page,
}) => {
  await page.getByLabel('Name or trading name').fill('nORTHBANK Ltd');

  await expect(page.getByTestId('sponsor-card')).toHaveText([
    /Northbank PLC.*London.*A rating.*Skilled Worker/,
  ]);
  await expectNoAccessibilityViolations(page);
});

test('the town and route filters narrow the results', async ({ page }) => {
  await clickButton(page, 'Any town');
  await page.getByRole('radio', { name: 'Leeds' }).click();
  await clickButton(page, 'Any route');
  await page.getByRole('radio', { name: 'Scale-up' }).click();

  await expect(page.getByTestId('sponsor-card')).toHaveText([/Acme Analytics Ltd/]);
});

test('a result opens the licence and the open roles', async ({ page }) => {
  await page.getByLabel('Name or trading name').fill('acme analytics');

  await clickButton(page, /^Acme Analytics Ltd/);

  await expect(page.getByText(/Licensed to sponsor Skilled Worker visas/)).toBeVisible();
  await expect(page.getByTestId('role-card').first()).toContainText('Acme Analytics');
  await expectNoAccessibilityViolations(page);
});

test('the register saved on an earlier visit is searchable offline', async ({ context, page }) => {
  await expect(page.getByText(/saved for offline/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/saved for offline/)).toBeVisible();
  await context.setOffline(true);

  await page.getByLabel('Name or trading name').fill('junipre rooms');

  await expect(page.getByTestId('sponsor-card')).toHaveText([/Saffron Row Hospitality Ltd/]);
});
