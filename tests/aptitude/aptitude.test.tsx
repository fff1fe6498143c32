import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { TestResult, TestSession } from '@/api/aptitude';

import {
  buildTestItem,
  buildTestResult,
  buildTestSession,
  buildTestSummary,
} from '../support/aptitudeFixtures';
import { advanceTime, pressControl, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/standInServer';

const FINISH_PATH = '/tests/{test_id}/finish';
const ANSWERS_PATH = '/tests/{test_id}/answers';

async function openTest(fields: Partial<TestSession> = {}) {
  server.reply('get', '/tests/{test_id}', buildTestSession(fields));
  const app = await renderApp('/tests/test-1');
  await advanceTime(0);
  return app;
}

async function openResult(fields: Partial<TestResult> = {}) {
  const result = buildTestResult(fields);
  server.reply('get', '/tests/{test_id}/result', result);
  await openTest({ completedAt: result.completedAt });
  await screen.findByText('Numerical results');
}

async function finishTest() {
  await pressControl('All questions');
  await pressControl('Finish test');
}

beforeEach(() => {
  server.reply('get', '/tests', { items: [], nextCursor: null });
  server.reply('get', '/tests/summary', { types: [buildTestSummary()] });
  server.reply('post', '/tests', buildTestSession({ id: 'test-2' }));
  server.reply('put', ANSWERS_PATH, undefined);
  server.reply('post', FINISH_PATH, buildTestResult());
});

describe('set-up', () => {
  test('a tile on Coach shows the best score and opens the set-up', async () => {
    const app = await renderApp('/coach');

    await pressControl('Numerical, Best 80%');

    expect(app.getPathname()).toBe('/practice/numerical');
  });

  test('starts a test with the chosen length and time', async () => {
    await renderApp('/practice/numerical');
    await pressControl('20', 'radio');
    await pressControl('25% extra', 'radio');
    await screen.findByText('31 min 15 s in all, about 94 seconds a question');

    await pressControl('Start test');

    expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
    expect(server.getRequests('post', '/tests')[0]?.body).toEqual({
      type: 'numerical',
      questionCount: 20,
      hasExtraTime: true,
    });
  });

  test('the monthly limit opens the paywall', async () => {
    server.replyWithLimitReached('/tests', 'tests');
    const app = await renderApp('/practice/numerical');

    await pressControl('Start test');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('offers to resume a test from another device', async () => {
    server.reply('get', '/tests/summary', {
      types: [buildTestSummary({ unfinishedTest: buildTestSession() })],
    });
    const app = await renderApp('/practice/numerical');

    await pressControl('Resume test');

    expect(app.getPathname()).toBe('/tests/test-1');
  });
});

describe('running test', () => {
  test('resumes at the first unanswered question with the time left', async () => {
    await openTest({
      secondsLeft: 95,
      answers: [{ itemId: 'item-1', answerIndex: 1, leastIndex: null, seconds: 9 }],
    });

    expect(await screen.findByText('Question 2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:35 left')).toBeOnTheScreen();
  });

  test.each(['bar', 'line', 'pie', 'table'] as const)('a %s has a text alternative', async (kind) => {
    await openTest({ items: [buildTestItem('item-1', kind)] });

    const drawing = await screen.findByLabelText(/Q4: Revenue 336/);
    fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 246 } } });

    expect(drawing).toBeOnTheScreen();
  });

  test('the overview returns to a skipped question', async () => {
    await openTest();
    await pressControl('Skip');
    await pressControl('60%', 'radio');
    await pressControl('Review');

    await pressControl('Question 1, unanswered');

    expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
  });

  test('one action cannot be both the most and the least effective', async () => {
    await openTest({ type: 'sjt', items: [{ ...buildTestItem('item-1'), options: ['Ask first.'] }] });

    await pressControl('Most', 'radio');
    await pressControl('Least', 'radio');

    expect(screen.getByRole('radio', { name: 'Most' })).not.toBeChecked();
  });

  test('time running out submits the answers with their time', async () => {
    await openTest({ secondsLeft: 5 });
    await pressControl('60%', 'radio');

    await advanceTime(6_000);

    expect(await screen.findByText('Numerical results')).toBeOnTheScreen();
    expect(server.getRequests('post', FINISH_PATH).map(({ body }) => body)).toEqual([
      { answers: [{ itemId: 'item-1', answerIndex: 1, leastIndex: null, seconds: expect.closeTo(5, 0) }] },
    ]);
  });

  test('an answer given offline is saved on reconnect', async () => {
    await openTest();
    await setOnline(false);
    await pressControl('60%', 'radio');

    await setOnline(true);
    await advanceTime(0);

    expect(server.getRequests('put', ANSWERS_PATH).map(({ body }) => body)).toMatchObject([
      { answers: [{ itemId: 'item-1', answerIndex: 1 }] },
    ]);
  });

  test('signing out with an unsent answer asks first', async () => {
    await openTest();
    await setOnline(false);
    await pressControl('60%', 'radio');
    await act(async () => router.push('/settings'));

    await pressControl('Sign out');

    expect(await screen.findByText(/sent from this device: your answers to 1 test\./)).toBeOnTheScreen();
  });

  test('an answer changed during a save is saved next', async () => {
    server.reply('put', ANSWERS_PATH, undefined, { delayMs: 1_000 });
    await openTest();
    await pressControl('60%', 'radio');

    await pressControl('37.5%', 'radio');
    await advanceTime(1_500);
    await advanceTime(0);

    expect(server.getRequests('put', ANSWERS_PATH).at(-1)?.body).toMatchObject({
      answers: [{ answerIndex: 0 }],
    });
  });

  test('a failed submission is retried', async () => {
    server.dropConnection('post', FINISH_PATH, { isOnce: true });
    await openTest();
    await finishTest();
    await screen.findByText('Marking your test');

    await advanceTime(5_000);

    expect(await screen.findByText('Numerical results')).toBeOnTheScreen();
  });

  test('leaving asks first', async () => {
    await openTest();
    await screen.findByText('Question 1 of 2');

    await pressControl('Close');

    expect(await screen.findByText('Leave this test?')).toBeOnTheScreen();
  });

  test('a test that expires after leaving is still submitted', async () => {
    await openTest({ secondsLeft: 5 });
    await screen.findByText('Question 1 of 2');
    await pressControl('Close');
    await pressControl('Leave');

    await advanceTime(5_500);

    expect(await screen.findByText('Your test has been marked: 1 out of 2.')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('shows the working and names the chosen mistake', async () => {
    await openResult();

    expect(screen.getByText('(336 − 210) ÷ 210 = 60%. You divided by the new value.')).toBeOnTheScreen();
  });

  test('says when the answers arrived late', async () => {
    await openResult({ isLate: true });

    expect(screen.getByText(/reached us after its time limit/)).toBeOnTheScreen();
  });

  test('one tap starts a test on the weakest topic', async () => {
    await openResult();

    await pressControl('Practise percentages');

    expect(server.getRequests('post', '/tests')[0]?.body).toMatchObject({ topic: 'percentages' });
  });
});
