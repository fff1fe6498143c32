import { fireEvent, screen } from 'expo-router/testing-library';

import { buildApplication, buildRound, serveApplications } from '../support/applicationFixtures';
import { buildPlan, buildTask } from '../support/planFixtures';
import { advanceTime, pressControl, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/standInServer';

const CHECKBOX_NAME = 'Done: Upload your CV';

test.each([
  ['cv_fix', null, '/cv'],
  ['cv_fix', 'fix-1', '/fixes/fix-1'],
  ['drill', null, '/interviews/drill'],
  ['test', 'numerical', '/practice/numerical'],
  ['apply', 'role-1', '/roles/role-1'],
  ['profile', null, '/profile-review'],
] as const)('a %s task opens its screen', async (kind, refId, expectedPath) => {
  server.reply('get', '/plan', buildPlan({ tasks: [buildTask({ kind, refId, title: 'The task' })] }));
  const app = await renderApp('/');

  await pressControl(/^The task/);

  expect(app.getPathname()).toBe(expectedPath);
});

test('a double tap opens a screen once', async () => {
  const app = await renderApp('/');
  const settingsButton = screen.getByRole('button', { name: 'Settings' });
  fireEvent.press(settingsButton);
  fireEvent.press(settingsButton);

  await pressControl('Back');

  expect(app.getPathname()).toBe('/');
});

test('a tick shows before the server answers', async () => {
  server.reply('get', '/plan', buildPlan());
  server.reply('patch', '/plan/tasks/{task_id}', buildPlan(), { delayMs: 5000 });
  await renderApp('/');

  await pressControl(CHECKBOX_NAME, 'checkbox');

  expect(screen.getByRole('checkbox', { name: CHECKBOX_NAME })).toBeChecked();
  await advanceTime(5000);
});

test('a failed tick is undone and reported', async () => {
  server.reply('get', '/plan', buildPlan());
  server.replyWithError('patch', '/plan/tasks/{task_id}');
  await renderApp('/');

  await pressControl(CHECKBOX_NAME, 'checkbox');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: CHECKBOX_NAME })).not.toBeChecked();
});

test('the plan is readable after a cold start with no network', async () => {
  server.reply('get', '/plan', buildPlan());
  const firstRun = await renderApp('/');
  await advanceTime(1000);
  firstRun.unmount();
  server.reset();
  await setOnline(false);

  await renderApp('/');

  expect(await screen.findByText('Upload your CV')).toBeOnTheScreen();
});

test('the next round is listed under Coming up', async () => {
  serveApplications([buildApplication({ rounds: [buildRound()] })]);

  await renderApp('/');

  expect(await screen.findByRole('button', { name: /^Video interview, In 5 days/ })).toBeOnTheScreen();
});

test('a trend opens its history', async () => {
  const cvScores = [{ at: '2027-01-01T09:00:00Z', value: 55 }];
  server.reply('get', '/progress', { cvScores, tests: [], interviewRatings: [], applications: [] });
  const app = await renderApp('/progress');

  await pressControl('CV score: see history');

  expect(app.getPathname()).toBe('/scans');
});

test('progress shows the change since the first score', async () => {
  const cvScores = [
    { at: '2027-01-01T09:00:00Z', value: 55 },
    { at: '2027-01-08T09:00:00Z', value: 72 },
  ];
  server.reply('get', '/progress', { cvScores, tests: [], interviewRatings: [], applications: [] });

  await renderApp('/progress');

  expect(await screen.findByText('+17')).toBeOnTheScreen();
});
