import type { Page } from '@playwright/test';

import { clickButton, expect, expectNoAccessibilityViolations, test } from './support/fixtures';

const QUESTION_COUNT = 10;

async function chooseFirstOption(page: Page): Promise<void> {
  await page.getByRole('radiogroup', { name: 'Answers' }).getByRole('radio').first().click();
}

async function chooseMostAndLeast(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Most', exact: true }).first().click();
  await page.getByRole('radio', { name: 'Least', exact: true }).last().click();
}

async function startTest(page: Page, label: string): Promise<void> {
  await page.goto('/coach');
  await clickButton(page, `${label}, New`);
  await clickButton(page, 'Start test');
  await expect(page.getByRole('heading', { name: `Question 1 of ${QUESTION_COUNT}` })).toBeVisible();
}

async function finishEarly(page: Page): Promise<void> {
  await clickButton(page, 'All questions');
  await clickButton(page, 'Finish test');
}

const TYPES = [
  { label: 'Critical thinking', chooseAnswer: chooseFirstOption },
  { label: 'Numerical', chooseAnswer: chooseFirstOption },
  { label: 'Verbal', chooseAnswer: chooseFirstOption },
  { label: 'Judgement', chooseAnswer: chooseMostAndLeast },
];

for (const { label, chooseAnswer } of TYPES) {
  test(`completes a ${label} test and lists it in the history`, async ({ page, signIn }) => {
    await signIn();
    await startTest(page, label);
    await chooseAnswer(page);
    await expectNoAccessibilityViolations(page);

    for (let index = 1; index < QUESTION_COUNT; index++) {
      await clickButton(page, 'Next');
      await chooseAnswer(page);
    }
    await clickButton(page, 'Review');
    await expect(page.getByText("You've answered every question.")).toBeVisible();
    await clickButton(page, 'Finish test');

    await expect(page.getByRole('heading', { name: `${label} results` })).toBeVisible();
    await page.getByRole('radio', { name: 'All answers' }).click();
    await expect(page.getByText(/^\d+\. /)).toHaveCount(QUESTION_COUNT);
    await expect(page.getByText("You didn't answer")).toHaveCount(0);
    await expectNoAccessibilityViolations(page);
    await clickButton(page, 'Close');
    await expect(page.getByRole('button', { name: /^\d+ out of 10,/ })).toBeVisible();
  });
}

test('a reload resumes at the same question with its answer', async ({ page, signIn }) => {
  await signIn();
  await startTest(page, 'Verbal');
  await clickButton(page, 'Skip');
  await chooseFirstOption(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Question 2 of 10' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'True' })).toBeChecked();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^6:\d\d left$/);
});

test('a test finished offline is marked on reconnect', async ({ context, page, signIn }) => {
  await signIn();
  await startTest(page, 'Verbal');
  await context.setOffline(true);
  await chooseFirstOption(page);
  await finishEarly(page);
  await expect(page.getByText(/They'll be marked as soon as you reconnect/)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Verbal results' })).toBeVisible();
  await expect(page.getByText("You didn't answer")).toHaveCount(QUESTION_COUNT - 1);
});

test('one tap on a result starts a test on the weakest topic', async ({ page, signIn }) => {
  await signIn();
  await startTest(page, 'Critical thinking');
  await finishEarly(page);

  await clickButton(page, 'Practise inference');
  await finishEarly(page);

  await page.getByRole('radio', { name: 'Topics' }).click();
  await expect(page.getByRole('progressbar', { name: 'Inference: 0 of 10' })).toBeVisible();
});
