import type { Page } from '@playwright/test';

import { clickButton, expect } from './fixtures';

export const ANSWER =
  'In my final year our survey data had duplicate rows. I compared the exports, found that the form ' +
  'submitted twice and wrote a script to remove the copies. As a result we handed in two days early.';

export function getAnswerField(page: Page) {
  return page.getByRole('textbox', { name: 'Your answer' });
}

export async function startMockInterview(page: Page, mode: 'Voice' | 'Text'): Promise<void> {
  await page.goto('/coach');
  await clickButton(page, 'Mock interview');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await page.getByRole('radio', { name: mode, exact: true }).click();
  await clickButton(page, 'Start interview');
  await expect(page.getByRole('heading', { name: 'Question 1 of 3' })).toBeVisible();
}

export async function completeTextInterview(page: Page): Promise<void> {
  await startMockInterview(page, 'Text');
  for (const questionNumber of [1, 2, 3]) {
    await expect(page.getByRole('heading', { name: `Question ${questionNumber} of 3` })).toBeVisible();
    await getAnswerField(page).fill(ANSWER);
    await clickButton(page, /^(Send answer|Get feedback)$/);
  }
  await expect(page.getByTestId('feedback-summary')).toBeVisible();
}
