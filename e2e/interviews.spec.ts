import { clickButton, expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { ANSWER, completeTextInterview, getAnswerField, startMockInterview } from './support/interviews';

test('acceptance check 5: a denied microphone opens a voice interview in text mode with a notice', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  // Every permission that is not listed is denied.
  await context.grantPermissions([]);

  await startMockInterview(page, 'Voice');

  await expect(page.getByRole('alert')).toContainText("can't use your microphone");
  await expect(page.getByRole('radio', { name: 'Text' })).toBeChecked();
  await expect(getAnswerField(page)).toBeEditable();
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 6: a text interview of 3 questions gives a rating and three feedback blocks', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();

  await completeTextInterview(page);

  await expect(page.getByTestId('feedback-summary')).toContainText(/[1-5] out of 5/);
  const { items } = await (await api.get('/interviews')).json();
  const { turns } = await (await api.get(`/interviews/${items[0].id}`)).json();
  expect(turns).toHaveLength(3);
  for (const { index, question, feedback } of turns) {
    await page.getByRole('radio', { name: `Answer ${index + 1}` }).click();
    for (const text of [
      question,
      ...feedback.strengths,
      ...feedback.improvements,
      feedback.rewrittenExample,
    ]) {
      await expect(page.getByTestId('answer-feedback')).toContainText(text);
    }
  }
  await expectNoAccessibilityViolations(page);
});

test('an interrupted interview resumes with its unsent answer', async ({ page, signIn }) => {
  await signIn();
  await startMockInterview(page, 'Text');
  await getAnswerField(page).fill(ANSWER);

  await page.goto('/coach');
  await clickButton(page, /^Resume interview/);

  await expect(getAnswerField(page)).toHaveValue(ANSWER);
});

test('a retried answer is shown beside the first attempt', async ({ page, signIn }) => {
  await signIn();
  await completeTextInterview(page);

  await clickButton(page, 'Try this answer again');
  await getAnswerField(page).fill('Teamwork.');
  await clickButton(page, 'Get feedback');

  await expect(page.getByRole('radio', { name: 'Try 2' })).toBeChecked();
  await expect(page.getByTestId('answer-feedback')).toContainText('1/5');
});

test("a user's own question is asked as typed", async ({ page, signIn }) => {
  await signIn();
  await page.goto('/interviews/new');

  await page.getByRole('radio', { name: /^My own questions/ }).click();
  await page.getByRole('textbox', { name: 'Your questions' }).fill('Why us?\n\nWhy now?');
  await clickButton(page, 'Start interview');

  await expect(page.getByRole('heading', { name: 'Question 1 of 2' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Why us?' })).toBeVisible();
});

test('a finished drill is marked as done on Coach', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/interviews/drill');

  await page.getByRole('radio', { name: 'Text' }).click();
  await getAnswerField(page).fill(ANSWER);
  await clickButton(page, 'Get feedback');
  await expect(page.getByTestId('feedback-summary')).toBeVisible();
  await clickButton(page, 'Close');
  await page.getByRole('tab', { name: 'Coach' }).click();

  await expect(page.getByText('Daily drill · done')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test("an interview started from a role is for that role's title", async ({ page, signIn }) => {
  const { api } = await signIn();
  const [role] = (await (await api.get('/matches')).json()).items;
  await page.goto(`/roles/${role.id}`);

  await clickButton(page, /^Practise for this role/);
  await clickButton(page, 'Start interview');

  await expect(page.getByRole('heading', { name: 'Question 1 of 5' })).toBeVisible();
  expect((await (await api.get('/interviews')).json()).items).toMatchObject([{ role: role.title }]);
});
