import path from 'node:path';

import { findChromium } from './support/environment';
import { clickButton, expect, test } from './support/fixtures';
import { getAnswerField, startMockInterview } from './support/interviews';

const EXPECTED_WORDS = /more money than last year/i;
const CLIP_PATH = path.resolve('server/tests/transcription/speech.wav');

test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${CLIP_PATH}`],
  },
});

test('spoken words appear in the transcript while recording, and the feedback gives their pace', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/interviews/drill');

  await clickButton(page, 'Start recording');

  await expect(page.getByTestId('live-transcript')).toContainText(EXPECTED_WORDS, { timeout: 45_000 });
  await clickButton(page, 'Stop recording');
  await expect(getAnswerField(page)).toHaveValue(EXPECTED_WORDS);
  await clickButton(page, 'Get feedback');
  await expect(page.getByTestId('answer-feedback')).toContainText(/\d+ words a minute/);
});

test('without the socket the recording is uploaded and transcribed', async ({ page, signIn }) => {
  await signIn();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await startMockInterview(page, 'Voice');

  await clickButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^0:1[3-9]/, { timeout: 45_000 });
  await clickButton(page, 'Stop recording');

  await expect(getAnswerField(page)).toHaveValue(EXPECTED_WORDS, { timeout: 45_000 });
});
