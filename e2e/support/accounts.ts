import { randomUUID } from 'node:crypto';

import { expect, request, type APIRequestContext, type BrowserContext } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { buildFakeReceipt } from '../../dev/fakeReceipt';
import { API_URL } from './environment';

export const PASSWORD = 'browser-test-password';

export type Account = Schemas['LoginResponse'] & { api: APIRequestContext };

export type AccountOptions = {
  tier?: Schemas['Tier'];
  isVerified?: boolean;
  profile?: Partial<Schemas['ProfileRequest']>;
};

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for an e-mail to `email` whose link has `pathname`, and returns the link. */
export async function waitForEmailLink(email: string, pathname: string): Promise<string> {
  let link = '';
  await expect(async () => {
    const response = await fetch(`${API_URL}/dev/emails?to=${encodeURIComponent(email)}`);
    link = (await response.json()).items[0].link;
    expect(new URL(link).pathname).toBe(pathname);
  }).toPass({ timeout: 15_000 });
  return link;
}

/** Creates an onboarded account through the real API. */
export async function createAccount({
  tier = 'free',
  isVerified = true,
  profile,
}: AccountOptions = {}): Promise<Account> {
  const email = generateEmail();
  const anonymousApi = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
  const { token, user } = await (
    await anonymousApi.post('/auth/signup', { data: { email, password: PASSWORD } })
  ).json();
  const api = await request.newContext({
    baseURL: API_URL,
    failOnStatusCode: true,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });

  const answers = {
    targetRole: 'Graduate Data Analyst',
    visaRoute: 'graduate',
    dailyMinutes: 20,
    ...profile,
  };
  await api.put('/profile', { data: { ...answers, timeZone: 'Europe/London' } });
  if (isVerified) {
    const link = new URL(await waitForEmailLink(email, '/verify'));
    await api.post('/auth/verify', { data: { token: link.searchParams.get('token') } });
  }
  if (tier !== 'free') {
    await api.post('/billing/verify', {
      data: { receipt: buildFakeReceipt(tier, user.id).signedTransaction },
    });
  }

  return { token, user: await (await api.get('/me')).json(), api };
}

/** Points the app at the test server and, with an account, signs it in on the context's first page load. */
export async function prepareContext(context: BrowserContext, account?: Account): Promise<void> {
  const session = account ? { token: account.token, user: account.user } : null;
  await context.addInitScript(
    (values) => {
      if (location.hostname !== '127.0.0.1') return;
      for (const [key, value] of Object.entries(values)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      }
    },
    { apiUrl: API_URL, ...(session && { session: JSON.stringify({ state: { session }, version: 1 }) }) },
  );
}
