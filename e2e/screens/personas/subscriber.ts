import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { APIRequestContext, Browser } from '@playwright/test';
import { addDays, format, setHours, startOfToday } from 'date-fns';

import type { Schemas } from '@/api/types';

import { createAccount, type Account } from '../../support/accounts';
import { createApplication } from '../../support/applications';
import { DATABASE_URL } from '../../support/environment';
import { completeInterview, completeTest, printCv, type CvContent } from './activity';

const SKILLS = [
  'Excel',
  'Python',
  'statistics',
  'SQL',
  'Tableau',
  'data visualisation',
  'reporting',
  'data cleaning',
];
const BULLETS = [
  'Responsible for weekly sales reports',
  'Built a sales dashboard in Excel that saved the store manager two hours a week',
  'Cleaned 40,000 rows of refund data in Python, which cut reporting errors by 30%',
  'Presented a pricing analysis to 12 managers, who raised margins by 4%',
];
const ANSWERS = {
  'Tell me about a time you solved a difficult problem.':
    'During my placement at Harbour Foods the refund totals of three shops never matched, and I was asked to find out why. ' +
    'I compared a month of exports and found that each shop recorded refunds differently. I sat down with each manager, ' +
    'wrote one rule for all three and built a check in Python. As a result errors fell by 30% and the report went out a day earlier.',
  'Tell me about a time your team disagreed.':
    'In my final year our project team disagreed about which survey method to use, with two weeks left. I listed what each ' +
    'option would cost us, arranged a short meeting and suggested that we pilot both with ten students. I then wrote up the ' +
    'findings so that everyone could decide on the evidence.',
  'Why do you want to be a data analyst?':
    'I want to be a data analyst because I enjoy turning messy data into decisions. For example, I built a sales dashboard ' +
    'that saved my manager two hours a week, and I would like to do that on a larger scale.',
};

function buildCvVersion(version: number): CvContent {
  return {
    fileName: `Sam Example CV v${version}.pdf`,
    summary:
      'Mathematics graduate with a year of retail reporting in Excel and Python, looking for a first role as a data analyst.',
    job: 'Reporting Assistant, Harbour Foods',
    bullets: BULLETS.slice(0, version),
    degree: 'BSc Mathematics, University of Leeds',
    skills: SKILLS.slice(0, version * 2).join(', '),
  };
}

function buildRound(type: string, daysFromToday: number) {
  const date = setHours(addDays(startOfToday(), daysFromToday), 10).toISOString();
  return { type, date, outcome: daysFromToday < 0 ? ('passed' as const) : ('pending' as const) };
}

async function createApplications(api: APIRequestContext): Promise<void> {
  const applications: Partial<Schemas['ApplicationRequest']>[] = [
    { company: 'Oakhollow Retail', title: 'Trading Analyst', status: 'rejected' },
    {
      company: 'Fernhaven Insurance',
      title: 'Risk Analyst',
      status: 'saved',
      closingDate: format(addDays(new Date(), 5), 'yyyy-MM-dd'),
    },
    { company: 'Harbour Foods', title: 'Junior BI Developer', status: 'applied' },
    { company: 'Larkspur Media', title: 'Audience Analyst', status: 'applied' },
    {
      company: 'Wrenfield Logistics',
      title: 'Supply Analyst',
      status: 'offer',
      previousStatus: 'interviewing',
    },
    {
      company: 'Kestrel Energy',
      title: 'Pricing Analyst',
      status: 'interviewing',
      rounds: [buildRound('Online test', -9), buildRound('Final', 12)],
    },
    {
      company: 'Northbank',
      title: 'Insight Analyst',
      status: 'interviewing',
      url: 'https://careers.example.com/insight-analyst',
      notes: 'Expect a short SQL exercise. Ask how the team measures churn.',
      rounds: [buildRound('Online test', -6), buildRound('Video interview', 1)],
    },
  ];
  for (const application of applications) await createApplication(api, application);
}

/** A paying user with three months of history. */
export async function createSubscriber(browser: Browser): Promise<Account> {
  const account = await createAccount({ tier: 'premium' });
  const { api, user } = account;
  for (const version of [1, 2, 3, 4]) {
    await api.post('/cv', { multipart: { file: await printCv(browser, buildCvVersion(version)) } });
  }
  await completeInterview(api, { 'What is your greatest strength?': 'I am organised and I like numbers.' });
  await completeInterview(api, Object.fromEntries(Object.entries(ANSWERS).slice(1)));
  await completeInterview(api, ANSWERS);
  for (const type of ['numerical', 'verbal', 'numerical', 'numerical'] as const)
    await completeTest(api, type);
  await api.post('/reviews', {
    data: {
      headline: 'Mathematics graduate | Data analysis in Python and SQL',
      about: buildCvVersion(4).summary,
      experience: BULLETS.join('\n'),
    },
  });
  await createApplications(api);
  await promisify(execFile)('.venv/bin/python', ['-m', 'dev.backdate', user.email], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL },
  });

  const { tasks } = await (await api.get('/plan')).json();
  await api.patch(`/plan/tasks/${tasks[1].id}`, { data: { done: true } });
  return account;
}
