import type { Browser, Page } from '@playwright/test';

import { clickButton } from './fixtures';

export type UploadFile = { name: string; mimeType: string; buffer: Buffer };

const CV_HTML = `
  <body style="font: 11pt sans-serif; margin: 40px">
    <h1>Jordan Example</h1>
    <p>jordan@example.com · 07700 900123 · Leeds</p>
    <h2>Profile</h2>
    <p>Hard-working mathematics graduate and team player, looking for a first role as a data analyst.</p>
    <h2>Experience</h2>
    <p><b>Sales Assistant, Harbour Foods</b>, June 2024 – September 2025</p>
    <ul>
      <li>Responsible for weekly sales reports</li>
      <li>Built a sales dashboard in Excel that saved the store manager two hours a week</li>
      <li>Helped with stock counts</li>
    </ul>
    <h2>Education</h2>
    <p><b>BSc Mathematics, University of Leeds</b>, 2022 – 2025</p>
    <h2>Skills</h2>
    <p>Excel, Python, statistics</p>
    <canvas style="width: 100%; height: 8px"></canvas>
  </body>`;

/** Prints a small CV, with an incompressible picture of about `paddingBytes` to raise its size. */
export async function buildCvPdf(browser: Browser, paddingBytes = 0): Promise<UploadFile> {
  const page = await browser.newPage();
  await page.setContent(CV_HTML);
  await page.locator('canvas').evaluate((canvas: HTMLCanvasElement, byteCount) => {
    canvas.width = canvas.height = Math.ceil(Math.sqrt(byteCount / 3)) + 1;
    const image = new ImageData(canvas.width, canvas.height);
    image.data.set(image.data.map((_, index) => (index % 4 === 3 ? 255 : Math.random() * 255)));
    canvas.getContext('2d')?.putImageData(image, 0, 0);
  }, paddingBytes);
  const buffer = await page.pdf({ format: 'A4' });
  await page.close();
  return { name: 'Jordan Example CV.pdf', mimeType: 'application/pdf', buffer };
}

export async function chooseFile(page: Page, buttonName: string, file: UploadFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
