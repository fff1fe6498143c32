import { saveAnswerDraft } from '@/stores/answerDrafts';
import { updateReviewDraft } from '@/stores/reviewDraft';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { getSession } from '@/stores/session';
import { shareJsonFile } from '@/utils/shareJsonFile';

import { buildProfile, buildUsage, buildUser, USER_ID } from '../support/accountFixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../support/renderApp';
import { requestPermissionsAsync, scheduledNotifications } from '../support/standInNotifications';
import { server } from '../support/standInServer';

jest.mock('@/utils/shareJsonFile');

async function setDailyReminder() {
  await pressControl(/^Daily reminder/);
  await pressControl('18:00', 'radio');
}

test('usage is shown against its limits', async () => {
  server.reply('get', '/usage', buildUsage({ tests: 2 }));

  await renderApp('/settings');

  expect(await screen.findByLabelText('Tests: 2 of 3')).toBeOnTheScreen();
});

test('an unconfirmed address can resend its link', async () => {
  server.reply('post', '/auth/resend-verification', undefined);
  await renderApp('/settings', { user: buildUser({ emailVerified: false }) });

  await pressControl('Resend');

  expect(await screen.findByText(/We've sent a new link/)).toBeOnTheScreen();
});

test('a saved goal shows in Settings', async () => {
  server.reply('put', '/profile', buildProfile({ dailyMinutes: 30 }));
  await renderApp('/settings');
  await pressControl(/^Your goal/);
  await pressControl(/^30 minutes/, 'radio');

  await pressControl('Save');

  expect(await screen.findByText('Graduate Data Analyst · 30 min')).toBeOnTheScreen();
});

test('leaving an edited goal asks first', async () => {
  await renderApp('/settings/goal');
  await pressControl(/^30 minutes/, 'radio');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a skill still in the text field is saved too', async () => {
  await renderApp('/settings/skills', { user: buildUser({ profile: buildProfile({ skills: ['Excel'] }) }) });
  await fillField('Add a skill', ' SQL ');

  await pressControl('Save');

  expect(server.getRequests('put', '/profile')).toMatchObject([{ body: { skills: ['Excel', 'SQL'] } }]);
});

test('a wrong current password is reported', async () => {
  server.replyWithError('post', '/auth/change-password', 422, { code: 'wrong_password' });
  await renderApp('/settings/password');
  await fillField('Current password', 'not-the-password');
  await fillField('New password', 'a-new-password');

  await pressControl('Save');

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});

test('the daily reminder is scheduled at the chosen hour', async () => {
  await renderApp('/settings');

  await setDailyReminder();

  expect([...scheduledNotifications.values()]).toMatchObject([{ trigger: { type: 'daily', hour: 18 } }]);
});

test('a refused notification permission leaves the reminder off', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp('/settings');

  await setDailyReminder();

  expect(screen.getByRole('button', { name: 'Daily reminder, Off' })).toBeOnTheScreen();
});

test('the data export is shared as a JSON file', async () => {
  server.reply('get', '/me/export', { exportedAt: '2027-01-10T09:00:00Z', user: buildUser(), records: {} });
  await renderApp('/settings');

  await pressControl(/^Download your data/);

  expect(shareJsonFile).toHaveBeenCalledWith(
    'gradlane-data.json',
    expect.stringContaining('user@example.com'),
  );
});

test('signing out names the drafts that it would delete', async () => {
  await renderApp('/settings');
  await act(async () => {
    saveAnswerDraft('interview-1:0', { text: 'In my second year', spokenSeconds: 0 });
    updateReviewDraft({ headline: 'Economics graduate' });
  });

  await pressControl('Sign out');

  expect(
    await screen.findByText(/1 draft interview answer and your draft LinkedIn profile/),
  ).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});

test('deleting the account clears the session, stored data and reminders', async () => {
  server.reply('get', '/usage', buildUsage());
  server.reply('delete', '/me', buildUser());
  await renderApp('/settings');
  await setDailyReminder();
  await pressControl('Delete account');

  await pressControl('Delete everything');
  await advanceTime(1000);

  expect(getSession()).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER_ID))).toEqual([]);
  expect(scheduledNotifications.size).toBe(0);
});
