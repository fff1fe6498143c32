import type { Browser } from '@playwright/test';
import { addDays } from 'date-fns';

import { createAccount, type Account } from '../../support/accounts';
import { createApplication } from '../../support/applications';
import { completeInterview, printCv } from './activity';

const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';

export function buildLongText(length: number): string {
  return `International ${LONG_WORD} infrastructure and sustainability programme `
    .repeat(length)
    .slice(0, length)
    .trim();
}

/** A user whose text is near each field's limit, and contains a word wider than a phone. */
export async function createLongTextUser(browser: Browser): Promise<Account> {
  const account = await createAccount({
    tier: 'elite',
    profile: { targetRole: buildLongText(80), visaRoute: 'other', skills: [LONG_WORD.slice(0, 40), 'SQL'] },
  });
  const { api } = account;
  const file = await printCv(browser, {
    fileName: `${buildLongText(120)}.pdf`,
    summary: buildLongText(700),
    job: buildLongText(120),
    bullets: [`Responsible for ${buildLongText(500)}`],
    degree: 'BSc Geography, University of Bangor',
    skills: buildLongText(200),
  });
  await api.post('/cv', {
    multipart: { file, jobDescription: 'You will use Python, SQL, Excel and Power BI.' },
  });
  await completeInterview(api, { [buildLongText(280)]: buildLongText(2000) });
  await api.post('/reviews', { data: { headline: buildLongText(500), about: buildLongText(3000) } });
  await createApplication(api, {
    company: buildLongText(200),
    title: buildLongText(200),
    status: 'interviewing',
    url: `https://${LONG_WORD.toLowerCase()}.example.com/`,
    notes: buildLongText(1000),
    rounds: [{ type: buildLongText(60), date: addDays(new Date(), 1).toISOString() }],
  });
  return account;
}
