import { array, boolean, mixed, number, object, string } from 'yup';

import type { TestAnswer, TestSession } from '@/api/aptitude';

import { createAccountStore } from './createAccountStore';

/** A session and its deadline on this device's clock, which may differ from the server's. */
export type TimedSession = { session: TestSession; deadlineMs: number };

/** A test that the server has not yet marked. It holds all that is needed to carry on with no network. */
export type TestDraft = TimedSession & {
  /** One per item, in the same order. */
  answers: TestAnswer[];
  unsentItemIds: string[];
  questionIndex: number;
  /** The start of the time not yet added to the current question. Null while no question is on screen. */
  shownAtMs: number | null;
  isSubmitted: boolean;
};

export type TestChoice = Pick<TestAnswer, 'answerIndex' | 'leastIndex'>;

const store = createAccountStore<TestDraft[]>({
  name: 'test-drafts:v1',
  schema: array(
    object({
      session: mixed<TestSession>().required(),
      deadlineMs: number().required(),
      answers: array(mixed<TestAnswer>().required()).required(),
      unsentItemIds: array(string().required()).required(),
      questionIndex: number().required(),
      shownAtMs: number().nullable().defined(),
      isSubmitted: boolean().required(),
    }),
  ).required(),
  initialData: [],
});

export function useTestDrafts(): TestDraft[] {
  return store.useStore((state) => state.data);
}

export function getTestDraft(testId: string): TestDraft | undefined {
  return store.useStore.getState().data.find((draft) => draft.session.id === testId);
}

export function isAnswered({ session }: TestDraft, answer: TestAnswer): boolean {
  return answer.answerIndex !== null && (session.type !== 'sjt' || answer.leastIndex !== null);
}

export function needsUpload(draft: TestDraft): boolean {
  return draft.isSubmitted || draft.unsentItemIds.length > 0;
}

/** Creates the draft, or updates it with the server's deadline and answers from other devices. */
export function mergeTestSession({ session, deadlineMs }: TimedSession): void {
  store.updateData((drafts) => {
    const storedDraft = drafts.find((draft) => draft.session.id === session.id);
    const answers = session.items.map(({ id: itemId }, index) => {
      const local = storedDraft?.answers[index];
      const saved = session.answers.find((answer) => answer.itemId === itemId);
      // The time spent on a question only grows, so the answer with more of it is the newer.
      const isLocalNewer =
        local && (storedDraft.unsentItemIds.includes(itemId) || local.seconds >= (saved?.seconds ?? 0));
      return isLocalNewer ? local : (saved ?? { itemId, answerIndex: null, leastIndex: null, seconds: 0 });
    });
    const newDraft = {
      unsentItemIds: [],
      questionIndex: Math.max(
        0,
        answers.findIndex((answer) => answer.answerIndex === null),
      ),
      shownAtMs: null,
      isSubmitted: false,
    };
    return [
      ...drafts.filter((draft) => draft !== storedDraft),
      { ...(storedDraft ?? newDraft), session, deadlineMs, answers },
    ];
  });
}

export function removeTestDraft(testId: string): void {
  store.updateData((drafts) => drafts.filter((draft) => draft.session.id !== testId));
}

export function chooseAnswer(testId: string, choice: TestChoice): void {
  updateDraft(testId, (draft) => updateCurrentAnswer(draft, choice));
}

export function showQuestion(testId: string, questionIndex: number): void {
  updateDraft(testId, (draft) => ({ ...updateCurrentAnswer(draft), questionIndex }));
}

export function setQuestionTimerRunning(testId: string, isRunning: boolean): void {
  updateDraft(testId, (draft) => ({
    ...updateCurrentAnswer(draft),
    shownAtMs: isRunning ? Date.now() : null,
  }));
}

export function submitTestDraft(testId: string): void {
  updateDraft(testId, (draft) => ({ ...updateCurrentAnswer(draft), shownAtMs: null, isSubmitted: true }));
}

/** An answer that changed while `sentAnswers` was in flight stays unsent. */
export function markAnswersSent(testId: string, sentAnswers: TestAnswer[]): void {
  updateDraft(testId, (draft) => ({
    ...draft,
    unsentItemIds: listUnsentAnswers(draft)
      .filter((answer) => !sentAnswers.includes(answer))
      .map((answer) => answer.itemId),
  }));
}

export function listUnsentAnswers({ answers, unsentItemIds }: TestDraft): TestAnswer[] {
  return answers.filter((answer) => unsentItemIds.includes(answer.itemId));
}

function updateDraft(testId: string, update: (draft: TestDraft) => TestDraft): void {
  store.updateData((drafts) => drafts.map((draft) => (draft.session.id === testId ? update(draft) : draft)));
}

/** Adds the elapsed time, and `choice` when given, to the answer on screen. */
function updateCurrentAnswer(draft: TestDraft, choice?: TestChoice): TestDraft {
  const current = draft.answers[draft.questionIndex];
  if (!current || draft.shownAtMs === null) return draft;
  const nowMs = Date.now();
  const elapsedSeconds = Math.max(0, Math.min(nowMs, draft.deadlineMs) - draft.shownAtMs) / 1000;
  const updated = { ...current, ...choice, seconds: current.seconds + elapsedSeconds };
  return {
    ...draft,
    answers: draft.answers.map((answer) => (answer === current ? updated : answer)),
    unsentItemIds: [...new Set([...draft.unsentItemIds, current.itemId])],
    shownAtMs: nowMs,
  };
}
