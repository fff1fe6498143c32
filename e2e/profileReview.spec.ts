import { clickButton, expect, expectNoAccessibilityViolations, test } from './support/fixtures';

const EXPERIENCE = 'Responsible for weekly sales reports';

test('a draft survives a reload and is scored with three fixes', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/profile-review');
  await page.getByRole('textbox', { name: 'Experience' }).fill(EXPERIENCE);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Experience' })).toHaveValue(EXPERIENCE);

  await clickButton(page, 'Score my profile');

  await expect(page.getByRole('img', { name: /^Profile score \d+ out of 100$/ })).toBeVisible();
  await expect(page.getByTestId('profile-fix')).toHaveCount(3);
  await expectNoAccessibilityViolations(page);
});

test('a second review on the free tier opens the paywall', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.post('/reviews', { data: { headline: 'Economics graduate' } });
  await page.goto('/profile-review?view=earlier');
  await page.getByRole('button', { name: /^Economics graduate/ }).click();
  await clickButton(page, 'Edit and score again');

  await clickButton(page, 'Score my profile');

  await expect(page).toHaveURL(/paywall/);
});
