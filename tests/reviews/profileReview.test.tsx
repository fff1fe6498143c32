import { screen } from 'expo-router/testing-library';

import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { buildReview } from '../support/reviewFixtures';
import { server } from '../support/standInServer';

async function submitHeadline(headline = 'Economics graduate') {
  const app = await renderApp('/profile-review');
  await fillField('Headline', headline);
  await pressControl('Score my profile');
  return app;
}

async function openEarlierReview(review = buildReview()) {
  server.reply('get', '/reviews', { items: [review], nextCursor: null });
  server.reply('get', '/reviews/{review_id}', review);
  await pressControl('Earlier reviews', 'radio');
  await pressControl(/38 out of 100/);
}

test('a pasted profile opens a scorecard with five criteria and three fixes', async () => {
  server.reply('post', '/reviews', buildReview());

  await submitHeadline();

  expect(await screen.findByLabelText('Profile score 38 out of 100')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ of 20$/)).toHaveLength(5);
  expect(screen.getAllByTestId('profile-fix')).toHaveLength(3);
});

test.each([
  ['an empty form', ' ', 'Paste at least one section.'],
  ['an overlong headline', 'a'.repeat(501), 'Keep this to 500 characters or fewer.'],
])('%s shows its error and sends nothing', async (_name, headline, expectedError) => {
  await submitHeadline(headline);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(server.getRequests('post', '/reviews')).toEqual([]);
});

test('a failed review shows the reason and keeps the text', async () => {
  server.dropConnection('post', '/reviews');

  await submitHeadline();
  await advanceTime(1000);

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Economics graduate');
});

test('reaching the limit opens the paywall', async () => {
  server.replyWithLimitReached('/reviews', 'reviews');

  const app = await submitHeadline();

  expect(app.getPathname()).toBe('/paywall');
});

test('the form shows no limit error once the paywall is closed', async () => {
  server.replyWithLimitReached('/reviews', 'reviews');
  await submitHeadline();

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Score my profile' })).toBeOnTheScreen();
  expect(screen.queryByText(/reached this month's limit/)).toBeNull();
});

test('offline, the form says so and cannot be sent', async () => {
  await renderApp('/profile-review');

  await setOnline(false);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Score my profile' })).toBeDisabled();
});

test('the draft survives leaving the form', async () => {
  server.reply('get', '/reviews', { items: [], nextCursor: null });
  await renderApp('/profile-review');
  await fillField('About', 'I like data.');

  await pressControl('Earlier reviews', 'radio');
  await pressControl('Paste my profile');

  expect(await screen.findByLabelText('About')).toHaveDisplayValue('I like data.');
});

test('editing an earlier review fills the form with its text', async () => {
  await renderApp('/profile-review');
  await openEarlierReview();

  await pressControl('Edit and score again');

  expect(await screen.findByLabelText('Headline')).toHaveDisplayValue('Economics graduate');
});

test('editing an earlier review asks before replacing a draft', async () => {
  await renderApp('/profile-review');
  await fillField('About', 'I like data.');
  await openEarlierReview();

  await pressControl('Edit and score again');

  expect(await screen.findByText('Replace your draft?')).toBeOnTheScreen();
});

test('a scorecard for an unknown role says that general skills were used', async () => {
  await renderApp('/profile-review');

  await openEarlierReview(buildReview({ isRoleKnown: false }));

  expect(await screen.findByText(/general graduate skills/)).toBeOnTheScreen();
});
