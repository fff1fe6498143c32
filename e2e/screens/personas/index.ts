import type { Browser } from '@playwright/test';

import { createAccount, type Account } from '../../support/accounts';
import { createLawApplicant } from './lawApplicant';
import { createLongTextUser } from './longTextUser';
import { createSubscriber } from './subscriber';

type AccountFactory = (browser: Browser) => Promise<Account>;

/** Builds the account once in each worker. States must not change such an account. */
function memoizeAccount(create: AccountFactory): AccountFactory {
  let account: Promise<Account> | undefined;
  return (browser) => (account ??= create(browser));
}

const PERSONAS = {
  /** A new international student who needs a sponsor. Each state gets its own, and may change it. */
  student: () => createAccount({ isVerified: false, profile: { visaRoute: 'skilled_worker' } }),
  lawApplicant: memoizeAccount(createLawApplicant),
  subscriber: memoizeAccount(createSubscriber),
  longTextUser: memoizeAccount(createLongTextUser),
} satisfies Record<string, AccountFactory>;

export type PersonaName = keyof typeof PERSONAS;

export function getPersona(name: PersonaName, browser: Browser): Promise<Account> {
  return PERSONAS[name](browser);
}
