import type { Browser } from '@playwright/test';

import { createAccount, type Account } from '../../support/accounts';
import { completeInterview, completeTest, printCv } from './activity';

export const LAW_CV = {
  fileName: 'Training contract CV.pdf',
  summary: 'Passionate, hard-working law graduate looking for a training contract.',
  job: 'Volunteer Adviser, University Law Clinic',
  bullets: ['Helped with client interviews', 'Responsible for legal research on housing cases'],
  degree: 'LLB Law, University of York',
  skills: 'Legal research, drafting, mooting',
};

/** A law applicant on the free tier who has reached every monthly limit. */
export async function createLawApplicant(browser: Browser): Promise<Account> {
  const account = await createAccount({
    profile: { targetRole: 'Trainee Solicitor', visaRoute: 'none', dailyMinutes: 30 },
  });
  const { api } = account;
  await api.post('/cv', { multipart: { file: await printCv(browser, LAW_CV) } });
  await completeInterview(api, {
    'Why do you want to be a solicitor?': 'I have always liked the law and I work hard.',
  });
  for (const type of ['critical_thinking', 'verbal', 'sjt'] as const) await completeTest(api, type);
  await api.post('/reviews', { data: { headline: 'Law graduate' } });
  return account;
}
