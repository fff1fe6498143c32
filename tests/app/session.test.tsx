import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { getSession, setSession } from '@/stores/session';

import { buildProfile, buildUser, OTHER_USER_ID, USER_ID } from '../support/accountFixtures';
import { buildPlan } from '../support/planFixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { server } from '../support/standInServer';
import { standInSocket } from '../support/standInSocket';

test('a 401 clears the stored login and returns to sign-in', async () => {
  server.replyWithError('get', '/me', 401, { code: 'unauthorized' });

  await renderApp('/');

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('session')).not.toContain('test-token');
});

test('a network failure keeps the user signed in', async () => {
  server.dropConnection('get', '/me');
  await renderApp('/');

  await advanceTime(60_000);

  expect(getSession()?.token).toBe('test-token');
});

test('the token is renewed at start-up', async () => {
  server.reply('post', '/auth/refresh', { token: 'renewed-token', user: buildUser() });

  await renderApp('/');

  expect(getSession()?.token).toBe('renewed-token');
});

test("the next account is not shown the previous account's plan", async () => {
  server.reply('get', '/plan', buildPlan(), { isOnce: true });
  await renderApp('/');
  await screen.findByText('Upload your CV');
  await act(async () => setSession(null));

  await act(async () => setSession({ token: 'other-token', user: buildUser({ id: OTHER_USER_ID }) }));

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByText('Upload your CV')).toBeNull();
});

test('a reply that arrives after sign-out is not stored', async () => {
  server.reply('get', '/plan', buildPlan());
  await renderApp('/settings');
  server.reply('get', '/plan', buildPlan(), { delayMs: 5000 });
  await act(async () => standInSocket.emit('changed', { type: 'plan', id: USER_ID }));
  await pressControl('Sign out');

  await advanceTime(10_000);

  expect(await AsyncStorage.getAllKeys()).toEqual(['session']);
});

test('a live event refreshes the tier', async () => {
  server.reply('get', '/me', buildUser());
  await renderApp('/settings');
  server.reply('get', '/me', buildUser({ tier: 'premium' }));

  await act(async () => standInSocket.emit('changed', { type: 'user', id: USER_ID }));

  expect(await screen.findByText('Premium plan')).toBeOnTheScreen();
});

test('a start in another time zone updates the profile', async () => {
  const user = buildUser({ profile: buildProfile({ timeZone: 'Asia/Tokyo' }) });
  server.reply('get', '/me', user);

  await renderApp('/', { user });

  expect(server.getRequests('put', '/profile')).toMatchObject([{ body: { timeZone: 'Europe/London' } }]);
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp('/no-such-screen');

  expect(await screen.findByText("We can't find that page")).toBeOnTheScreen();
});

test.each([
  ['/privacy', 'What we store'],
  ['/terms', 'Subscriptions'],
])('%s is readable while signed out', async (path, expectedHeading) => {
  await renderApp(path, { user: null });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a crash in a screen shows the recovery screen, from which the app restarts', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  server.reply('get', '/plan', buildPlan({ date: 'not a date' }), { isOnce: true });
  await renderApp('/');
  await screen.findByText('Something went wrong');
  await advanceTime(1000);
  server.reply('get', '/plan', buildPlan(), { delayMs: 500 });

  await pressControl('Try again');
  await advanceTime(1000);

  expect(await screen.findByText('Upload your CV')).toBeOnTheScreen();
  consoleError.mockRestore();
});
