import { File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildInterview, renderInterview } from '../support/interviewFixtures';
import { advanceTime, fillField, pressControl } from '../support/renderApp';
import { audioStream, requestRecordingPermissionsAsync } from '../support/standInAudio';
import { server } from '../support/standInServer';
import { standInSocket } from '../support/standInSocket';

const TURN_PATH = '/interviews/{session_id}/turn';
const LIVE_TEXT = 'I led the team and';

const emitWithAck = jest.fn();

function hasRecordingFile(): boolean {
  return new File(Paths.cache, 'answer.wav').exists;
}

async function startRecording(durationMs = 2000) {
  await renderInterview(buildInterview({ mode: 'voice' }));
  await pressControl('Start recording');
  await advanceTime(durationMs);
}

async function recordAnswer() {
  await startRecording();
  await pressControl('Stop recording');
}

beforeEach(() => {
  emitWithAck.mockResolvedValue({ finalText: 'I led the team', partialText: 'and' });
  Object.assign(standInSocket, { connected: true, timeout: () => ({ emitWithAck }) });
});

afterEach(() => audioStream.stop());

test('a denied permission opens text mode with a notice', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await renderInterview(buildInterview({ mode: 'voice' }));

  expect(await screen.findByText(/can't use your microphone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('a microphone that fails to start opens text mode with a notice', async () => {
  audioStream.start.mockRejectedValueOnce(new Error('The microphone is in use.'));

  await startRecording();

  expect(screen.getByText(/couldn't start your microphone/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Text' })).toBeChecked();
});

test('the transcript and the timer update during the recording', async () => {
  await startRecording();

  expect(screen.getByText(LIVE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('0:02 / 3:00')).toBeOnTheScreen();
});

test('every recorded byte is streamed once', async () => {
  await startRecording(2500);

  await pressControl('Stop recording');

  const byteCounts = emitWithAck.mock.calls.slice(1).map(([, pcm]) => pcm.length);
  expect(byteCounts).toEqual([32_000, 32_000, 16_000]);
});

test('the corrected transcript is sent with its spoken duration', async () => {
  await recordAnswer();

  await fillField('Your answer', 'I led the whole team.');
  await pressControl('Send answer');

  expect(server.getRequests('post', TURN_PATH)[0]?.body).toMatchObject({
    answer: 'I led the whole team.',
    durationSeconds: 2,
  });
});

test('a second recording is appended to the first', async () => {
  await recordAnswer();
  emitWithAck.mockResolvedValue({ finalText: 'we won.', partialText: '' });

  await pressControl('Record more');
  await advanceTime(1000);
  await pressControl('Stop recording');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(`${LIVE_TEXT} we won.`);
});

test('the recording stops itself at three minutes', async () => {
  await startRecording(179_900);
  expect(audioStream.stop).not.toHaveBeenCalled();

  await advanceTime(100);

  expect(audioStream.stop).toHaveBeenCalled();
  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue(LIVE_TEXT);
});

test('backgrounding the app keeps what was said', async () => {
  await startRecording();

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue(LIVE_TEXT);
});

test('a call that cuts off the audio keeps what was said', async () => {
  await startRecording();

  audioStream.stop();
  await advanceTime(3000);

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue(LIVE_TEXT);
});

test('switching to text during a recording keeps what was said', async () => {
  await startRecording();

  await pressControl('Text', 'radio');

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue(LIVE_TEXT);
});

test('silence says that nothing was heard', async () => {
  emitWithAck.mockResolvedValue({ finalText: '', partialText: '' });

  await recordAnswer();

  expect(screen.getByText(/We didn't hear anything/)).toBeOnTheScreen();
});

test('a socket lost during the recording falls back to an upload that outlasts 30 s', async () => {
  server.reply('post', TURN_PATH, buildInterview({ transcript: 'The whole answer.' }), { delayMs: 45_000 });
  await startRecording();
  emitWithAck.mockRejectedValue(new Error('socket has been disconnected'));
  await advanceTime(1000);

  await pressControl('Stop recording');
  await advanceTime(45_000);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The whole answer.');
});

test.each([
  [
    'successful',
    () => server.reply('post', TURN_PATH, buildInterview({ transcript: 'Hi.' }), { delayMs: 1000 }),
  ],
  ['failed', () => server.replyWithError('post', TURN_PATH, 503, {}, { delayMs: 1000 })],
])('the audio file is deleted after a %s upload', async (_outcome, setReply) => {
  standInSocket.connected = false;
  setReply();
  await recordAnswer();
  expect(hasRecordingFile()).toBe(true);

  await advanceTime(2000);

  expect(hasRecordingFile()).toBe(false);
});
