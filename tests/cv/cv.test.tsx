import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';

import type { CvScan } from '@/api/cv';
import { getFileSize } from '@/utils/pickedFile';

import { buildUsage } from '../support/accountFixtures';
import { buildFix, buildScan, SCAN_ID } from '../support/cvFixtures';
import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/standInServer';

jest.mock('expo-document-picker');
jest.mock('@/utils/pickedFile');

function serveScans(items: CvScan[]) {
  server.reply('get', '/cv/scans', { items, nextCursor: null });
}

async function uploadFile(name = 'cv.pdf', sizeBytes = 1000) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cv', name, lastModified: 0 }] });
  jest.mocked(getFileSize).mockReturnValue(sizeBytes);
  serveScans([]);
  await renderApp('/cv');
  await pressControl('Upload your CV');
}

test.each([
  ['cv.pdf', 7 * 1024 * 1024, 'That file is 7.0 MB. Choose one that is 5 MB or smaller.'],
  ['photo.png', 1000, "That file isn't a PDF or DOCX. Save your CV in one of those formats."],
])('%s of %d bytes is refused before upload', async (name, sizeBytes, expectedMessage) => {
  await uploadFile(name, sizeBytes);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('post', '/cv')).toEqual([]);
});

test('a file that the picker cannot copy shows a message', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the selected document.'));
  serveScans([]);
  await renderApp('/cv');

  await pressControl('Upload your CV');

  expect(await screen.findByText(/^We couldn't open that file/)).toBeOnTheScreen();
});

test('a pasted advert is kept when its sheet is closed and reopened', async () => {
  serveScans([]);
  await renderApp('/cv');
  await pressControl('Scan against a job advert');
  await fillField('Job advert', 'SQL and Excel');
  await pressControl('Close');

  await pressControl('Scan against a job advert');

  expect(screen.getByLabelText('Job advert')).toHaveDisplayValue('SQL and Excel');
});

test('Scanning… lasts as long as the request', async () => {
  server.reply('post', '/cv', buildScan(), { delayMs: 10_000 });
  await uploadFile();
  serveScans([buildScan()]);
  await advanceTime(9000);
  expect(screen.getByText('Scanning…')).toBeOnTheScreen();

  await advanceTime(1500);

  expect(screen.getByLabelText('CV score 72 out of 100')).toBeOnTheScreen();
});

test('a lost reply is retried once with the same idempotency key', async () => {
  server.dropConnection('post', '/cv');

  await uploadFile();

  const keys = server.getRequests('post', '/cv').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('uploading the same file again after lost replies keeps the idempotency key', async () => {
  server.dropConnection('post', '/cv');
  await uploadFile();

  await pressControl('Upload your CV');

  const keys = server.getRequests('post', '/cv').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual(Array(4).fill(keys[0]));
});

test('a 402 opens the paywall and names the limit', async () => {
  server.reply('get', '/usage', buildUsage({ cvScans: 1 }));
  server.replyWithLimitReached('/cv', 'cvScans');

  await uploadFile();

  expect(await screen.findByText(/You've used this month's free CV scan.*1 February/)).toBeOnTheScreen();
});

test('a server error is not shown as an empty CV', async () => {
  server.replyWithError('get', '/cv/scans');
  await renderApp('/cv');

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('See how your CV scores')).toBeNull();
});

test('fixes are ranked across sections', async () => {
  const fixes = [
    buildFix({ id: 'a', rank: 2, impact: 3, section: 'contact' }),
    buildFix({ id: 'b', rank: 1, impact: 9 }),
  ];
  serveScans([buildScan({}, fixes)]);

  await renderApp('/cv');

  expect((await screen.findAllByText(/^Impact/)).map((badge) => badge.props.children)).toEqual([
    'Impact 9',
    'Impact 3',
  ]);
});

test('What we read shows the text of each section', async () => {
  serveScans([buildScan()]);
  await renderApp('/cv');

  await pressControl('What we read', 'radio');

  expect(screen.getAllByText(/^Text of/)).toHaveLength(5);
});

test('an advert match lists the missing skills', async () => {
  serveScans([
    buildScan({ advertMatch: { matchPct: 50, matchedSkills: ['Excel'], missingSkills: ['SQL'] } }),
  ]);

  await renderApp('/cv');

  expect(await screen.findByText('SQL')).toBeOnTheScreen();
});

test('the result is readable after a cold start with no network', async () => {
  serveScans([buildScan()]);
  const firstRun = await renderApp('/cv');
  await advanceTime(1000);
  firstRun.unmount();
  server.reset();
  await setOnline(false);

  await renderApp('/cv');

  expect(await screen.findByLabelText('CV score 72 out of 100')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

test('a fix is marked done from its own screen', async () => {
  serveScans([buildScan()]);
  await renderApp('/fixes/fix-1');

  await pressControl('Mark as done');

  expect(server.getRequests('patch', '/cv/fixes/{fix_id}')).toMatchObject([{ body: { done: true } }]);
});

test('an earlier scan is deleted after confirmation', async () => {
  serveScans([buildScan()]);
  await renderApp('/scans');
  await pressControl(/^cv\.pdf/);
  await pressControl('Delete scan');

  await pressControl('Delete');

  expect(server.getRequests('delete', '/cv/scans/{scan_id}')).toMatchObject([
    { url: `/cv/scans/${SCAN_ID}` },
  ]);
});

test('a scan for an earlier goal says how to score the CV for the new one', async () => {
  serveScans([buildScan({ targetRole: 'Actuary' })]);

  await renderApp('/cv');

  expect(await screen.findByText(/^Your goal is now Graduate Data Analyst/)).toBeOnTheScreen();
});
