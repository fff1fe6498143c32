import { act, screen } from 'expo-router/testing-library';

import { createStoreBilling } from '@/billing/storeBilling';
import { getSession } from '@/stores/session';

import { buildUsage, buildUser, TIERS, USER_ID } from '../support/accountFixtures';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { server } from '../support/standInServer';

function createStoreModule() {
  return {
    getPrices: jest.fn().mockResolvedValue({ 'pro.monthly': '£7.99', 'elite.monthly': '£24.99' }),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', signedTransaction: 'signed' }),
    restore: jest.fn().mockResolvedValue([]),
    listUnfinished: jest.fn().mockResolvedValue([]),
    finish: jest.fn(),
    addListener: jest.fn((_eventName: string, _listener: () => void) => ({ remove: jest.fn() })),
  };
}

let store: ReturnType<typeof createStoreModule>;

beforeEach(() => {
  store = createStoreModule();
  server.reply('get', '/tiers', TIERS);
  server.reply('get', '/usage', buildUsage());
  server.reply('post', '/billing/verify', buildUser({ tier: 'pro' }));
});

function openPaywall(user = buildUser()) {
  return renderApp('/paywall', { user, billing: createStoreBilling(store) });
}

test('each tier shows its store price and server limits', async () => {
  await openPaywall();

  expect(await screen.findByRole('radio', { name: /^Pro, £7.99 a month. 5 CV scans/ })).toBeOnTheScreen();
});

test('a purchase carries the user id as its account token', async () => {
  await openPaywall();

  await pressControl('Get Pro');

  expect(store.purchase).toHaveBeenCalledWith('pro.monthly', USER_ID);
});

test('a verified purchase sets the tier and finishes the transaction', async () => {
  await openPaywall();

  await pressControl('Get Pro');

  expect(getSession()?.user.tier).toBe('pro');
  expect(store.finish).toHaveBeenCalledWith('signed');
});

test.each([
  ['cancelled', () => Promise.resolve({ status: 'cancelled' }), /Purchase cancelled/],
  ['pending', () => Promise.resolve({ status: 'pending' }), /waiting for approval/],
  ['failed', () => Promise.reject(new Error('StoreKit')), /couldn't complete your purchase/],
])('a %s purchase keeps the tier and says so', async (_outcome, purchase, expectedMessage) => {
  store.purchase.mockImplementation(purchase);
  await openPaywall();

  await pressControl('Get Pro');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSession()?.user.tier).toBe('free');
});

test('a move to a lower tier says when it applies', async () => {
  const eliteUser = buildUser({ tier: 'elite' });
  server.reply('post', '/billing/verify', eliteUser);
  await openPaywall(eliteUser);
  await pressControl(/^Pro,/, 'radio');

  await pressControl('Switch to Pro');

  expect(await screen.findByText(/You keep Elite until your paid month ends/)).toBeOnTheScreen();
});

test('a refused receipt keeps the tier and shows the reason', async () => {
  server.replyWithError('post', '/billing/verify', 422, {
    code: 'invalid_receipt',
    message: 'Refused receipt.',
  });
  await openPaywall();

  await pressControl('Get Pro');

  expect(await screen.findByText('Refused receipt.')).toBeOnTheScreen();
  expect(getSession()?.user.tier).toBe('free');
});

test('an interrupted verification leaves the transaction unfinished', async () => {
  server.dropConnection('post', '/billing/verify');
  await openPaywall();

  await pressControl('Get Pro');

  expect(await screen.findByText(/We'll finish it when you next open Gradlane/)).toBeOnTheScreen();
  expect(store.finish).not.toHaveBeenCalled();
});

test('an unfinished transaction is completed at the next start', async () => {
  store.listUnfinished.mockResolvedValue(['signed']);

  await renderApp('/', { billing: createStoreBilling(store) });

  expect(getSession()?.user.tier).toBe('pro');
});

test('a transaction that arrives while the app is open is completed at once', async () => {
  await renderApp('/', { billing: createStoreBilling(store) });
  store.listUnfinished.mockResolvedValue(['signed']);

  await act(async () => store.addListener.mock.lastCall?.[1]());
  await advanceTime(0);

  expect(getSession()?.user.tier).toBe('pro');
  expect(store.finish).toHaveBeenCalledWith('signed');
});

test('restore applies an earlier purchase', async () => {
  store.restore.mockResolvedValue(['signed']);
  await openPaywall();

  await pressControl('Restore purchases');

  expect(getSession()?.user.tier).toBe('pro');
});

test('restore with no purchase says so', async () => {
  await openPaywall();

  await pressControl('Restore purchases');

  expect(await screen.findByText('We found no active subscription to restore.')).toBeOnTheScreen();
});

test('an unconfirmed e-mail is offered Resend instead of the store', async () => {
  await openPaywall(buildUser({ emailVerified: false }));

  expect(await screen.findByRole('button', { name: 'Resend the link' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Pro' })).toBeNull();
});

test('a Billing with no products points to the iPhone app', async () => {
  await renderApp('/paywall');

  expect(await screen.findByText(/Plans are bought in the Gradlane iPhone app/)).toBeOnTheScreen();
});
