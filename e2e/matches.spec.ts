import { clickButton, expect, expectNoAccessibilityViolations, test } from './support/fixtures';

test('acceptance check 7: "Sponsors only" leaves only Licensed cards', async ({ page, signIn }) => {
  await signIn({ profile: { visaRoute: 'none' } });
  await page.goto('/matches');
  await page.getByLabel('Job title, skill or company').fill('marketing');
  const cards = page.getByTestId('role-card');
  await expect(cards.filter({ hasText: 'Not found' }).first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'Sponsors only' }).click();

  await expect(cards.filter({ hasNotText: 'Licensed' })).toHaveCount(0);
  await expect(cards.first()).toContainText('Licensed');
  await expectNoAccessibilityViolations(page);
});

test('a typed location narrows the list to that town', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/matches');

  await clickButton(page, 'Anywhere');
  await page.getByLabel('Town or city').fill('Cardiff');
  await clickButton(page, 'Show results');

  const cards = page.getByTestId('role-card');
  await expect(cards.first()).toContainText('Cardiff');
  await expect(cards.filter({ hasNotText: 'Cardiff' })).toHaveCount(0);
});

test('scrolling to the end loads the next page', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/matches');
  await page.getByTestId('role-card').first().hover();
  const nextPage = page.waitForResponse(/\/matches\?.*cursor=/);

  await page.mouse.wheel(0, 10_000);

  expect((await nextPage).ok()).toBe(true);
});

test('role detail shows the register entry and quotes the advert', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/matches');
  await page.getByLabel('Job title, skill or company').fill('acme graduate data analyst');

  await clickButton(page, /^Graduate Data Analyst, Acme Analytics/);

  await expect(page.getByText(/Acme Analytics Ltd/)).toBeVisible();
  await expect(page.getByText('“We can sponsor visas for this role.”')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
