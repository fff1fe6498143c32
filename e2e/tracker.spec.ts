import { prepareContext } from './support/accounts';
import { createApplication, fetchApplications } from './support/applications';
import { API_URL } from './support/environment';
import { clickButton, expect, test } from './support/fixtures';

test('acceptance check 8: Apply opens the browser and tracks one Applied item', async ({
  page,
  context,
  signIn,
}) => {
  const { api } = await signIn();
  const [role] = (await (await api.get('/matches')).json()).items;
  await context.route(role.url, (route) => route.fulfill({ body: 'The posting' }));
  await page.goto(`/roles/${role.id}`);

  const popup = context.waitForEvent('page');
  await clickButton(page, 'Apply');

  await expect(await popup).toHaveURL(role.url);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByText('1 application in progress')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Applied' })).toBeVisible();
  await expect.poll(() => fetchApplications(api)).toMatchObject([{ roleId: role.id, status: 'applied' }]);
});

test('acceptance check 9: deleting an application removes it and both of its rounds', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  const rounds = ['Online test', 'Final'].map((type) => ({ type, date: '2030-03-01T10:00:00Z' }));
  await createApplication(api, { rounds });
  await page.goto('/tracker');
  await clickButton(page, /^Insight Analyst/);
  await expect(page.getByRole('button', { name: /^Round \d/ })).toHaveCount(2);

  await clickButton(page, 'Delete application');
  await clickButton(page, 'Delete');

  await expect(page.getByText('Keep every application in one place')).toBeVisible();
  await expect.poll(() => fetchApplications(api)).toEqual([]);
  expect((await (await api.get('/me/export')).json()).records.interviewRounds).toEqual([]);
});

test('acceptance check 10: a status changed offline persists on the server and on the web', async ({
  page,
  context,
  browser,
  signIn,
}) => {
  const account = await signIn();
  await createApplication(account.api, { status: 'applied' });
  const webContext = await browser.newContext();
  await prepareContext(webContext, account);
  const webPage = await webContext.newPage();
  await webPage.goto('/tracker');
  await expect(webPage.getByRole('heading', { name: 'Applied' })).toBeVisible();
  await page.goto('/tracker');
  await clickButton(page, /^Insight Analyst/);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Interviewing' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline. 1 change will sync later.");
  await context.setOffline(false);

  await expect(webPage.getByRole('heading', { name: 'Interviewing' })).toBeVisible();
  expect(await fetchApplications(account.api)).toMatchObject([{ status: 'interviewing' }]);
  await webContext.close();
});

test('an edit queued while the server is unreachable survives a reload', async ({ page, signIn }) => {
  const { api } = await signIn();
  const id = await createApplication(api);
  await page.goto(`/applications/${id}`);
  await expect(page.getByRole('radio', { name: 'Saved' })).toBeChecked();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('radio', { name: 'Applied' }).click();
  await page.getByRole('radio', { name: 'Offer' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Offer' })).toBeChecked();
  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => fetchApplications(api)).toMatchObject([{ status: 'offer' }]);
});

test('a round is stored as the instant that was picked in local summer time', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto(`/applications/${await createApplication(api)}`);
  await clickButton(page, 'Add a round');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Date').fill('2030-07-01');
  await page.getByLabel('Time').fill('14:30');

  await clickButton(page, 'Save');

  await expect
    .poll(() => fetchApplications(api))
    .toMatchObject([{ rounds: [{ date: '2030-07-01T13:30:00Z' }] }]);
});
