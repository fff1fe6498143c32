import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import {
  fetchTestPage,
  fetchTestResult,
  fetchTestSession,
  fetchTestSummaries,
  finishTest,
  saveTestAnswers,
  startTest,
  type AptitudeType,
  type TestResult,
  type TestSession,
} from '@/api/aptitude';
import {
  getTestDraft,
  listUnsentAnswers,
  markAnswersSent,
  mergeTestSession,
  removeTestDraft,
  useTestDrafts,
  type TimedSession,
} from '@/stores/testDrafts';

import { useInvalidateActivity } from './activity';
import { buildPagedOptions } from './pagination';

const UPLOAD_RETRY_DELAY_MS = 5_000;

const testKeys = {
  overview: ['tests', 'overview'],
  summaries: ['tests', 'overview', 'summaries'],
  history: (type: AptitudeType) => ['tests', 'overview', 'history', type],
  session: (testId: string) => ['tests', 'session', testId],
  result: (testId: string) => ['tests', 'result', testId],
} as const;

function addDeadline(session: TestSession): TimedSession {
  return { session, deadlineMs: Date.now() + session.secondsLeft * 1000 };
}

export function useTestSummaries() {
  return useQuery({ queryKey: testKeys.summaries, queryFn: fetchTestSummaries });
}

export function useTestHistory(type: AptitudeType) {
  return useInfiniteQuery({
    queryKey: testKeys.history(type),
    ...buildPagedOptions((cursor) => fetchTestPage(type, cursor)),
  });
}

/** Returns a function that refetches the summaries, the histories and the allowance. */
export function useRefetchTestOverview(): () => Promise<void> {
  const queryClient = useQueryClient();
  const invalidateActivity = useInvalidateActivity();
  return () => {
    invalidateActivity();
    return queryClient.invalidateQueries({ queryKey: testKeys.overview });
  };
}

export function useStartTest() {
  const queryClient = useQueryClient();
  const refetchOverview = useRefetchTestOverview();
  return useMutation({
    mutationFn: startTest,
    onSuccess: (session) => queryClient.setQueryData(testKeys.session(session.id), addDeadline(session)),
    // A start whose reply was lost then appears as an unfinished test.
    onSettled: () => void refetchOverview(),
  });
}

/** A test in any state: its draft until it is marked, and its result afterwards. */
export function useTest(testId: string) {
  const draft = useTestDrafts().find(({ session }) => session.id === testId);
  const sessionQuery = useQuery({
    queryKey: testKeys.session(testId),
    queryFn: async () => addDeadline(await fetchTestSession(testId)),
  });
  const timedSession = sessionQuery.data;
  const isCompleted = Boolean(timedSession?.session.completedAt);
  const resultQuery = useQuery({
    queryKey: testKeys.result(testId),
    queryFn: () => fetchTestResult(testId),
    enabled: isCompleted,
    staleTime: Infinity,
  });
  const isMarked = isCompleted || resultQuery.data !== undefined;

  useEffect(() => {
    if (isMarked) removeTestDraft(testId);
    else if (timedSession) mergeTestSession(timedSession);
  }, [isMarked, testId, timedSession]);

  return {
    draft: isMarked ? undefined : draft,
    resultQuery: isMarked ? resultQuery : { ...sessionQuery, data: undefined },
  };
}

/** Sends a draft's unsent answers, or finishes it once submitted. It waits out any loss of connection. */
export function useUploadTestDraft(testId: string, onMarked: (result: TestResult) => void) {
  const queryClient = useQueryClient();
  const refetchOverview = useRefetchTestOverview();

  // Each attempt reads the store, so that a retry carries the answers given since the first attempt.
  async function uploadDraft(): Promise<void> {
    const draft = getTestDraft(testId);
    if (!draft) return;
    const answers = listUnsentAnswers(draft);
    if (!draft.isSubmitted) {
      await saveTestAnswers(testId, answers);
      markAnswersSent(testId, answers);
      return;
    }
    const result = await finishTest(testId, answers);
    queryClient.setQueryData(testKeys.result(testId), result);
    void queryClient.invalidateQueries({ queryKey: testKeys.session(testId), refetchType: 'none' });
    void refetchOverview();
    onMarked(result);
    removeTestDraft(testId);
  }

  return useMutation({
    mutationFn: uploadDraft,
    networkMode: 'online',
    retry: (_failureCount, error) => !hasErrorCode(error, 'not_found'),
    retryDelay: UPLOAD_RETRY_DELAY_MS,
    onError: () => removeTestDraft(testId),
  });
}
