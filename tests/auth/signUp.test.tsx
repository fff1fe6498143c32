import { screen } from 'expo-router/testing-library';

import { getSession } from '@/stores/session';

import { buildProfile, buildUser } from '../support/accountFixtures';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { server } from '../support/standInServer';

const newUser = buildUser({ profile: null, emailVerified: false });

async function submitSignUpForm(password: string) {
  await renderApp('/sign-up', { user: null });
  await fillField('E-mail', 'user@example.com');
  await fillField('Password', password);
  await pressControl('Create account');
}

async function answerOnboarding() {
  await renderApp('/', { user: newUser });
  await fillField('Target role', 'Trainee Solicitor');
  await pressControl('Continue');
  await pressControl(/^Skilled Worker/, 'radio');
  await pressControl('Continue');
  await pressControl(/^10 minutes/, 'radio');
  await pressControl('Create my plan');
}

test('a short password shows its error', async () => {
  await submitSignUpForm('short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('sign-up leads to the first question', async () => {
  server.reply('post', '/auth/signup', { token: 'issued-token', user: newUser });

  await submitSignUpForm('correct-horse');

  expect(await screen.findByText('What role are you after?')).toBeOnTheScreen();
});

test('a role suggestion fills the field', async () => {
  server.reply('get', '/role-suggestions', { items: [{ title: 'Data Analyst' }], nextCursor: null });
  await renderApp('/', { user: newUser });

  await pressControl('Data Analyst');

  expect(screen.getByLabelText('Target role')).toHaveDisplayValue('Data Analyst');
});

test('the three answers are saved with the time zone and lead to Today', async () => {
  server.reply('put', '/profile', buildProfile());

  await answerOnboarding();

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(server.getRequests('put', '/profile')).toMatchObject([
    {
      body: {
        targetRole: 'Trainee Solicitor',
        visaRoute: 'skilled_worker',
        dailyMinutes: 10,
        timeZone: 'Europe/London',
      },
    },
  ]);
});

test('a failed save of the answers can be sent again', async () => {
  server.replyWithError('put', '/profile');
  await answerOnboarding();

  await pressControl('Create my plan');

  expect(server.getRequests('put', '/profile')).toHaveLength(2);
});

test('the confirmation link confirms on a cold start while signed out', async () => {
  server.reply('post', '/auth/verify', undefined);

  await renderApp('/verify?token=link-token', { user: null });

  expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/verify')).toMatchObject([{ body: { token: 'link-token' } }]);
});

test('a used confirmation link says so', async () => {
  server.replyWithError('post', '/auth/verify', 422, { code: 'invalid_link' });

  await renderApp('/verify?token=link-token');

  expect(await screen.findByText('This link has expired or was already used')).toBeOnTheScreen();
});

test('a reset request is acknowledged without saying whether the address is registered', async () => {
  server.reply('post', '/auth/forgot-password', undefined);
  await renderApp('/forgot-password', { user: null });
  await fillField('E-mail', 'user@example.com');

  await pressControl('Send link');

  expect(await screen.findByText(/^If user@example.com has an account/)).toBeOnTheScreen();
});

test('a password reset signs in with the new token', async () => {
  server.reply('post', '/auth/reset-password', { token: 'reset-token', user: buildUser() });
  await renderApp('/reset-password?token=link-token', { user: null });
  await fillField('New password', 'a-new-password');

  await pressControl('Save password');

  expect(getSession()?.token).toBe('reset-token');
});
