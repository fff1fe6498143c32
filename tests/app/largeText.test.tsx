import { screen } from 'expo-router/testing-library';

import { buildTestSession } from '../support/aptitudeFixtures';
import { buildScan } from '../support/cvFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { server } from '../support/standInServer';
import { setWindowDimensions } from '../support/windowDimensions';

beforeEach(() => setWindowDimensions({ width: 320, height: 640, fontScale: 2 }));

test("a chart's figures are shown as text", async () => {
  server.reply('get', '/tests/{test_id}', buildTestSession());

  await renderApp('/tests/test-1');

  expect(await screen.findByRole('listitem', { name: 'Q4: Revenue 336' })).toHaveTextContent(/336/);
});

test('a row keeps its score', async () => {
  server.reply('get', '/cv/scans', { items: [buildScan({ score: 72 })], nextCursor: null });

  await renderApp('/scans');

  expect(await screen.findByText('72')).toBeOnTheScreen();
});

test("a list's filters still apply", async () => {
  server.reply('get', '/matches', { items: [], nextCursor: null });
  await renderApp('/matches');

  await pressControl('Sponsors only', 'checkbox');

  expect(server.getRequests('get', '/matches').at(-1)).toMatchObject({ params: { sponsorsOnly: true } });
});

test("a form's footer still submits it", async () => {
  await renderApp('/applications/new');

  await pressControl('Save');

  expect(await screen.findByText('Enter the company.')).toBeOnTheScreen();
});
