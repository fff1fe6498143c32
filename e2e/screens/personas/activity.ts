import type { APIRequestContext, Browser } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { UploadFile } from '../../support/cvFiles';

export type CvContent = {
  fileName: string;
  summary: string;
  job: string;
  bullets: string[];
  degree: string;
  skills: string;
};

export async function printCv(browser: Browser, cv: CvContent): Promise<UploadFile> {
  const page = await browser.newPage();
  await page.setContent(`
    <body style="font: 11pt sans-serif; margin: 40px">
      <h1>Sam Example</h1><p>sam@example.com · 07700 900456 · Leeds</p>
      <h2>Profile</h2><p>${cv.summary}</p>
      <h2>Experience</h2><p><b>${cv.job}</b>, June 2024 – September 2025</p>
      <ul>${cv.bullets.map((bullet) => `<li>${bullet}</li>`).join('')}</ul>
      <h2>Education</h2><p><b>${cv.degree}</b>, 2022 – 2025</p>
      <h2>Skills</h2><p>${cv.skills}</p>
    </body>`);
  const buffer = await page.pdf({ format: 'A4' });
  await page.close();
  return { name: cv.fileName, mimeType: 'application/pdf', buffer };
}

export async function startInterview(
  api: APIRequestContext,
  options: Partial<Schemas['InterviewRequest']>,
): Promise<string> {
  const data = { kind: 'mock', mode: 'text', ...options };
  return (await (await api.post('/interviews', { data })).json()).id;
}

/** Completes a mock interview from a map of each question to its answer. */
export async function completeInterview(
  api: APIRequestContext,
  answers: Record<string, string>,
): Promise<void> {
  const id = await startInterview(api, { customQuestions: Object.keys(answers) });
  for (const answer of Object.values(answers)) await api.post(`/interviews/${id}/turn`, { data: { answer } });
  await api.post(`/interviews/${id}/finish`);
}

export async function startTest(
  api: APIRequestContext,
  type: Schemas['AptitudeType'],
): Promise<Schemas['TestSessionResponse']> {
  return (await api.post('/tests', { data: { type, questionCount: 10 } })).json();
}

export async function completeTest(api: APIRequestContext, type: Schemas['AptitudeType']): Promise<void> {
  const { id, items } = await startTest(api, type);
  const answers = items.map((item, index) => ({
    itemId: item.id,
    answerIndex: index % 2,
    leastIndex: type === 'sjt' ? 2 : null,
    seconds: 20 + ((index * 17) % 40),
  }));
  await api.post(`/tests/${id}/finish`, { data: { answers } });
}
