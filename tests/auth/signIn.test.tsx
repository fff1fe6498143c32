import { screen } from 'expo-router/testing-library';

import { getSession } from '@/stores/session';

import { buildUser } from '../support/accountFixtures';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { server } from '../support/standInServer';

async function submitSignInForm(email = 'user@example.com') {
  await renderApp('/sign-in', { user: null });
  await fillField('E-mail', email);
  await fillField('Password', 'correct-horse');
  await pressControl('Sign in');
}

test('a signed-out start shows the welcome screen', async () => {
  await renderApp('/', { user: null });

  expect(await screen.findByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});

test('valid credentials open Today', async () => {
  server.reply('post', '/auth/login', { token: 'issued-token', user: buildUser() });

  await submitSignInForm();

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(getSession()?.token).toBe('issued-token');
});

test('a malformed address shows its error and sends nothing', async () => {
  await submitSignInForm('user@example');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/login')).toEqual([]);
});

test('rejected credentials show the reason and keep the typed address', async () => {
  server.replyWithError('post', '/auth/login', 401, { code: 'invalid_credentials' });

  await submitSignInForm();

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('user@example.com');
});

test('a second press during sign-in sends no second request', async () => {
  server.reply('post', '/auth/login', { token: 'issued-token', user: buildUser() }, { delayMs: 5000 });
  await submitSignInForm();

  await pressControl('Sign in');

  expect(server.getRequests('post', '/auth/login')).toHaveLength(1);
});

test('show password reveals the typed text', async () => {
  await renderApp('/sign-in', { user: null });

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
