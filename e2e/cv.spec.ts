import { buildCvPdf, chooseFile } from './support/cvFiles';
import { clickButton, expect, test } from './support/fixtures';

const MEGABYTE = 1024 * 1024;

test('acceptance check 2: a valid 1 MB PDF gets a score, sections and fixes ranked by impact', async ({
  page,
  browser,
  signIn,
}) => {
  await signIn();
  const file = await buildCvPdf(browser, MEGABYTE);
  expect(file.buffer.length / MEGABYTE).toBeCloseTo(1, 0);
  await page.goto('/cv');

  await chooseFile(page, 'Upload your CV', file);

  await expect(page.getByRole('img', { name: /^CV score (100|\d{1,2}) out of 100$/ })).toBeVisible();
  const impacts = (await page.getByText(/^Impact \d+$/).allTextContents()).map((text) =>
    Number(text.split(' ')[1]),
  );
  expect(impacts.length).toBeGreaterThan(1);
  expect(impacts).toEqual([...impacts].sort((first, second) => second - first));
  await page.getByRole('radio', { name: 'Sections' }).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Contact',
    'Summary',
    'Experience',
    'Education',
    'Skills',
  ]);
});

test('acceptance check 3: a second upload by a free user opens the paywall and makes no scan', async ({
  page,
  browser,
  signIn,
}) => {
  const { api } = await signIn();
  const file = await buildCvPdf(browser);
  await api.post('/cv', { multipart: { file } });
  await page.goto('/cv');

  await chooseFile(page, 'Upload', file);

  await expect(page.getByText("You've used this month's free CV scan.")).toBeVisible();
  expect((await (await api.get('/cv/scans')).json()).items).toHaveLength(1);
});

test('acceptance check 4: a 7 MB file is rejected with a size message and nothing is uploaded', async ({
  page,
  signIn,
}) => {
  await signIn();
  const requestedPaths: string[] = [];
  await page.goto('/cv');
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await chooseFile(page, 'Upload your CV', {
    name: 'cv.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(7 * MEGABYTE),
  });

  await expect(page.getByText('That file is 7.0 MB. Choose one that is 5 MB or smaller.')).toBeVisible();
  expect(requestedPaths).not.toContain('/cv');
});

test('a pasted advert adds a match to the result', async ({ page, browser, signIn }) => {
  await signIn();
  await page.goto('/cv');
  await clickButton(page, 'Scan against a job advert');
  await page.getByRole('textbox', { name: 'Job advert' }).fill('You will use Python and SQL every day.');

  await chooseFile(page, 'Choose your CV', await buildCvPdf(browser));

  await expect(page.getByText('You have 1 of 2 skills asked for')).toBeVisible();
});

test('uploading a CV ticks its task on Today', async ({ page, browser, signIn }) => {
  await signIn();
  await page.goto('/');
  await clickButton(page, /^Upload your CV/);

  await chooseFile(page, 'Upload your CV', await buildCvPdf(browser));
  await expect(page.getByRole('img', { name: /^CV score/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(page.getByRole('checkbox', { name: /^Done: Upload your CV/ })).toBeChecked();
});
