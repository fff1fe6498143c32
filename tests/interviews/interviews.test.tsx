import * as Speech from 'expo-speech';
import { screen } from 'expo-router/testing-library';

import {
  buildCompletedInterview,
  buildInterview,
  buildRatedTurn,
  buildTurn,
  renderInterview,
} from '../support/interviewFixtures';
import { advanceTime, fillField, pressControl, renderApp, setOnline } from '../support/renderApp';
import { server } from '../support/standInServer';

const TURN_PATH = '/interviews/{session_id}/turn';
const FINISH_PATH = '/interviews/{session_id}/finish';
const ANSWERED_INTERVIEW = buildInterview({
  questionCount: 1,
  turns: [buildTurn({ answer: 'I fixed it.' })],
});

function replyWithInterviews(itemsByStatus: Record<string, ReturnType<typeof buildInterview>[]>) {
  server.reply('get', '/interviews', ({ params }) => ({
    items: itemsByStatus[String(params.status)] ?? [],
    nextCursor: null,
  }));
}

describe('Coach', () => {
  beforeEach(() => {
    const drill = { date: '2027-01-04', question: 'Why this career?', label: 'Motivation', session: null };
    server.reply('get', '/interviews/drill', drill);
  });

  test("starts today's drill", async () => {
    server.reply('post', '/interviews', buildInterview({ kind: 'drill', questionCount: 1 }));
    await renderApp('/coach');

    await pressControl('Start drill');

    expect(await screen.findByText(buildTurn().question)).toBeOnTheScreen();
    expect(server.getRequests('post', '/interviews')).toMatchObject([{ body: { kind: 'drill' } }]);
  });

  test('disables interviews while offline', async () => {
    await renderApp('/coach');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Mock interview' })).toBeDisabled();
  });

  test('discards the active interview after confirmation', async () => {
    replyWithInterviews({ active: [buildInterview()] });
    await renderApp('/coach');

    await pressControl('Discard interview');
    await pressControl('Discard');

    expect(server.getRequests('post', '/interviews/{session_id}/abandon')).toHaveLength(1);
  });
});

test('history charts the ratings oldest first', async () => {
  replyWithInterviews({
    completed: [4, 2].map((rating) => buildCompletedInterview({ id: `${rating}`, rating })),
  });

  await renderApp('/interviews/history');

  expect(await screen.findByLabelText('Ratings, oldest first: 2, 4')).toBeOnTheScreen();
});

describe('set-up', () => {
  test('sends the role and the chosen options', async () => {
    await renderApp('/interviews/new?roleId=role-1&title=Auditor');

    await pressControl('8', 'radio');
    await pressControl('Text', 'radio');
    await pressControl('Start interview');

    expect(server.getRequests('post', '/interviews')[0]?.body).toEqual({
      kind: 'mock',
      mode: 'text',
      questionCount: 8,
      roleId: 'role-1',
    });
  });

  test('refuses more than eight custom questions', async () => {
    await renderApp('/interviews/new');

    await pressControl(/^My own questions/, 'radio');
    await fillField('Your questions', 'Why?\n'.repeat(9));
    await pressControl('Start interview');

    expect(await screen.findByText('Type 8 questions at most.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/interviews')).toEqual([]);
  });

  test('asks before replacing an unfinished interview', async () => {
    replyWithInterviews({ active: [buildInterview()] });
    await renderApp('/interviews/new');

    await pressControl('Start interview');

    expect(await screen.findByText('Replace your unfinished interview?')).toBeOnTheScreen();
    expect(server.getRequests('post', '/interviews')).toEqual([]);
  });

  test('opens the paywall when the limit is reached', async () => {
    server.replyWithLimitReached('/interviews', 'interviews');
    const app = await renderApp('/interviews/new');

    await pressControl('Start interview');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('answering', () => {
  test('a sent answer opens the next question with an empty field', async () => {
    const turns = [buildTurn({ answer: 'I fixed it.' }), buildTurn({ index: 1, question: 'Why us?' })];
    server.reply('post', TURN_PATH, buildInterview({ turns }));
    await renderInterview();

    await fillField('Your answer', 'I fixed it.');
    await pressControl('Send answer');

    expect(await screen.findByText('Why us?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  test('a failed send keeps the answer, and both attempts name the same turn', async () => {
    server.dropConnection('post', TURN_PATH);
    await renderInterview();

    await fillField('Your answer', 'I fixed it.');
    await pressControl('Send answer');

    expect(await screen.findByText(/couldn't reach Gradlane/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('I fixed it.');
    expect(server.getRequests('post', TURN_PATH)).toMatchObject(Array(2).fill({ body: { turnIndex: 0 } }));
  });

  test('an empty answer is not sent', async () => {
    await renderInterview();

    await pressControl('Send answer');

    expect(screen.getByText('Type your answer first.')).toBeOnTheScreen();
    expect(server.getRequests('post', TURN_PATH)).toEqual([]);
  });

  test('the question can be read aloud', async () => {
    await renderInterview();

    await pressControl('Read the question aloud');

    expect(Speech.speak).toHaveBeenCalledWith(buildTurn().question, expect.anything());
  });

  test('closing asks first', async () => {
    await renderInterview();

    await pressControl('Close');

    expect(await screen.findByText('Leave for now?')).toBeOnTheScreen();
  });

  test('finishing early shows feedback on the answers sent', async () => {
    server.reply('post', FINISH_PATH, buildCompletedInterview());
    await renderInterview(
      buildInterview({ turns: [buildTurn({ answer: 'Done.' }), buildTurn({ index: 1 })] }),
    );

    await pressControl('Finish early');
    await pressControl('Finish');

    expect(await screen.findByText('3 out of 5')).toBeOnTheScreen();
  });

  test('an abandoned interview says that it has ended', async () => {
    await renderInterview(buildInterview({ status: 'abandoned' }));

    expect(await screen.findByText('This interview has ended')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  test('a timeout is retried once and then reported', async () => {
    server.reply('post', FINISH_PATH, buildCompletedInterview(), { delayMs: 31_000 });
    await renderInterview(ANSWERED_INTERVIEW);
    await screen.findByText('Reading your answers…');

    await advanceTime(61_000);

    expect(screen.getByText('Feedback unavailable, try again')).toBeOnTheScreen();
    expect(server.getRequests('post', FINISH_PATH)).toHaveLength(2);
  });

  test('trying again after a failure shows the feedback', async () => {
    server.replyWithError('post', FINISH_PATH, 503, { code: 'feedback_unavailable' });
    await renderInterview(ANSWERED_INTERVIEW);
    await screen.findByText('Feedback unavailable, try again');
    server.reply('post', FINISH_PATH, buildCompletedInterview());

    await pressControl('Try again');

    expect(await screen.findByText('Say what changed.')).toBeOnTheScreen();
  });

  test('a retried answer returns to the feedback on the new attempt', async () => {
    const turns = [
      buildRatedTurn({ retries: [buildRatedTurn({ answer: 'Second attempt.' })], retriesLeft: 1 }),
    ];
    server.reply(
      'post',
      '/interviews/{session_id}/turns/{turn_index}/retries',
      buildCompletedInterview({ turns }),
    );
    await renderInterview(buildCompletedInterview());

    await pressControl('Try this answer again');
    await fillField('Your answer', 'Second attempt.');
    await pressControl('Get feedback');

    expect(await screen.findByRole('radio', { name: 'Try 2' })).toBeChecked();
    expect(screen.getByText('Second attempt.')).toBeOnTheScreen();
  });

  test('an answer with no retries left offers none', async () => {
    await renderInterview(buildCompletedInterview({ turns: [buildRatedTurn({ retriesLeft: 0 })] }));

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try this answer again' })).toBeNull();
  });
});

test('a follow-up shows the answer that it refers to', async () => {
  const followUp = buildTurn({ index: 1, question: 'Could you tell me more?', isFollowUp: true });

  await renderInterview(buildInterview({ turns: [buildTurn({ answer: 'I fixed it.' }), followUp] }));

  expect(await screen.findByText('You said: I fixed it.')).toBeOnTheScreen();
});
