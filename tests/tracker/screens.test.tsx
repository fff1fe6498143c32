import { screen } from 'expo-router/testing-library';

import {
  APPLICATION_ID,
  buildApplication,
  buildRound,
  listSentChanges,
  serveApplications,
} from '../support/applicationFixtures';
import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { buildRoleDetail, ROLE_ID } from '../support/roleFixtures';
import { scheduledNotifications } from '../support/standInNotifications';
import { server } from '../support/standInServer';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const DETAIL_PATH = `/applications/${APPLICATION_ID}`;
const SYNC_DURATION_MS = 1000;

async function openScreen(path: string, applications = [buildApplication()]) {
  serveApplications(applications);
  server.reply('get', '/roles/{role_id}', buildRoleDetail());
  await renderApp(path);
}

async function getLastSentChange() {
  await advanceTime(SYNC_DURATION_MS);
  return listSentChanges().at(-1);
}

test('a failed first load is an error, not an empty tracker', async () => {
  server.replyWithError('get', '/applications/changes');
  await renderApp('/tracker');

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('search keeps only the matching applications', async () => {
  await openScreen('/tracker', [
    buildApplication(),
    buildApplication({ id: 'other', title: 'Pricing Analyst', revision: 2 }),
  ]);

  await fillField('Search applications', 'pricing');

  expect(screen.getAllByText(/Analyst$/).map((text) => text.props.children)).toEqual(['Pricing Analyst']);
});

test('a list of 1,000 applications renders only the rows near the screen', async () => {
  await openScreen(
    '/tracker',
    Array.from({ length: 1000 }, (_, index) => buildApplication({ id: `id-${index}`, revision: index + 1 })),
  );

  expect((await screen.findAllByText('Insight Analyst')).length).toBeLessThan(50);
});

test('an application added offline is marked as waiting to sync', async () => {
  await openScreen('/tracker', []);
  await setOnline(false);
  await pressControl('Add application');
  await fillField('Company', 'Northbank');
  await fillField('Job title', 'Analyst');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Northbank.*waiting to sync/ })).toBeOnTheScreen();
});

test('typing an application that is already tracked shows a warning', async () => {
  await openScreen('/applications/new');

  await fillField('Company', 'acme analytics ltd');
  await fillField('Job title', 'Insight Analyst');

  expect(await screen.findByText(/You already track Insight Analyst/)).toBeOnTheScreen();
});

test('a link without a scheme is saved as https', async () => {
  await openScreen(`${DETAIL_PATH}/edit`);
  await fillField('Link (optional)', 'example.com/job');

  await pressControl('Save');

  expect(await getLastSentChange()).toMatchObject({ url: 'https://example.com/job' });
});

test('an edited job title is sent', async () => {
  await openScreen(DETAIL_PATH);
  await pressControl('Edit');
  await fillField('Job title', 'Pricing Analyst');

  await pressControl('Save');

  expect(await getLastSentChange()).toMatchObject({ id: APPLICATION_ID, title: 'Pricing Analyst' });
});

test('notes past the limit stay in the form with an error', async () => {
  await openScreen(`${DETAIL_PATH}/notes`);
  await fillField('Notes', 'x'.repeat(5001));

  await pressControl('Save');

  expect(await screen.findByText('Use at most 5,000 characters.')).toBeOnTheScreen();
  expect(await getLastSentChange()).toBeUndefined();
});

test('a saved application does not offer the Offer status', async () => {
  await openScreen(DETAIL_PATH);

  expect(await screen.findByRole('radio', { name: 'Applied' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Offer' })).toBeNull();
});

test('a round is added from a suggested type', async () => {
  await openScreen(`${DETAIL_PATH}/round`);
  await pressControl('Assessment centre', 'radio');

  await pressControl('Save');

  expect(await getLastSentChange()).toMatchObject({
    rounds: [{ type: 'Assessment centre', outcome: 'pending' }],
  });
});

test('a reminder follows its application', async () => {
  await openScreen(DETAIL_PATH, [buildApplication({ rounds: [buildRound()] })]);
  await pressControl('Remind me the day before', 'checkbox');
  const countBeforeWithdrawal = scheduledNotifications.size;

  await pressControl('Withdrawn', 'radio');

  expect([countBeforeWithdrawal, scheduledNotifications.size]).toEqual([1, 0]);
});

test('tapping Apply twice records one application', async () => {
  await openScreen(`/roles/${ROLE_ID}`, []);

  await pressControl('Apply');
  await pressControl('Apply');

  await advanceTime(SYNC_DURATION_MS);
  expect(listSentChanges()).toMatchObject([{ roleId: ROLE_ID, status: 'applied' }]);
});

test('Apply moves a saved role on', async () => {
  await openScreen(`/roles/${ROLE_ID}`, [buildApplication({ roleId: ROLE_ID })]);

  await pressControl('Apply');

  expect(await getLastSentChange()).toMatchObject({ id: APPLICATION_ID, status: 'applied' });
});

test('Undo removes the application that Apply created', async () => {
  await openScreen(`/roles/${ROLE_ID}`, []);
  await pressControl('Apply');

  await pressControl('Undo');

  expect(await getLastSentChange()).toMatchObject({ deletedAt: expect.any(String) });
});

test('signing out with an unsynced edit asks first', async () => {
  await openScreen(DETAIL_PATH);
  await setOnline(false);
  await pressControl('Applied', 'radio');
  await pressControl('Back');
  await pressControl('Settings');

  await pressControl('Sign out');

  expect(await screen.findByText(/sent from this device: 1 tracker change\./)).toBeOnTheScreen();
});
