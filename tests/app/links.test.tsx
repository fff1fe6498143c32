import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildUser, OTHER_USER_ID } from '../support/accountFixtures';
import { buildApplication, serveApplications } from '../support/applicationFixtures';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { buildRoleDetail, ROLE_ID } from '../support/roleFixtures';
import { server } from '../support/standInServer';

const START_SCREENS = [
  { state: 'signed out', user: null, expectedHeading: 'Gradlane' },
  {
    state: 'before onboarding',
    user: buildUser({ profile: null }),
    expectedHeading: 'What role are you after?',
  },
  { state: 'signed in', user: buildUser(), expectedHeading: 'Today' },
];

describe.each(START_SCREENS)('after a cold start $state', ({ user, expectedHeading }) => {
  test.each([
    ['/verify?token=link-token', 'Continue'],
    ['/reset-password?token=link-token', 'Close'],
    ['/no-such-screen', 'Go to Gradlane'],
  ])('%s leads to the start screen', async (path, buttonLabel) => {
    server.reply('post', '/auth/verify', undefined);
    await renderApp(path, { user });

    await pressControl(buttonLabel);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

test("a reset link for another account hides the previous account's applications", async () => {
  const application = buildApplication();
  serveApplications([application]);
  await renderApp('/tracker');
  await screen.findByText(application.title);
  serveApplications([]);
  server.reply('post', '/auth/reset-password', {
    token: 'other-token',
    user: buildUser({ id: OTHER_USER_ID }),
  });
  await act(async () => router.push('/reset-password?token=link-token'));

  await fillField('New password', 'a-new-password');
  await pressControl('Save password');
  await pressControl('Continue');
  await pressControl('Tracker', 'tab');

  expect(await screen.findByText('Keep every application in one place')).toBeOnTheScreen();
});

test('a link from a role to the CV tab returns to the existing tabs', async () => {
  server.reply('get', '/roles/{role_id}', buildRoleDetail({ hasProfileSkills: false }));
  const app = await renderApp(`/roles/${ROLE_ID}`);

  await pressControl('Add your CV to compare skills');

  expect(app.getPathname()).toBe('/cv');
  expect(router.canDismiss()).toBe(false);
});
