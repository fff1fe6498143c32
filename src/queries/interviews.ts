import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import {
  abandonInterview,
  fetchDrill,
  fetchInterview,
  fetchInterviews,
  finishInterview,
  retryAnswer,
  startInterview,
  submitAnswer,
  type Interview,
} from '@/api/interviews';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/utils/haptics';

import { useInvalidateActivity } from './activity';
import { buildPagedOptions } from './pagination';

const interviewKeys = {
  overview: ['interviews', 'overview'],
  drill: ['interviews', 'overview', 'drill'],
  active: ['interviews', 'overview', 'active'],
  history: ['interviews', 'overview', 'history'],
  detail: (id: string) => ['interviews', 'detail', id],
} as const;

const INLINE_ERROR = { hasInlineError: true };

export function useDrill() {
  return useQuery({ queryKey: interviewKeys.drill, queryFn: fetchDrill });
}

/** The mock interview in progress, or null. */
export function useActiveInterview() {
  return useQuery({
    queryKey: interviewKeys.active,
    queryFn: async () => (await fetchInterviews({ kind: 'mock', status: 'active' })).items[0] ?? null,
  });
}

/** Completed mock interviews and drills, newest first. */
export function useInterviewHistory() {
  return useInfiniteQuery({
    queryKey: interviewKeys.history,
    ...buildPagedOptions((cursor) => fetchInterviews({ status: 'completed', cursor })),
  });
}

export function useInterview(id: string) {
  return useQuery({ queryKey: interviewKeys.detail(id), queryFn: () => fetchInterview(id) });
}

export function useRefetchInterviewOverview(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: interviewKeys.overview });
}

function useStoreInterview(): (interview: Interview) => void {
  const queryClient = useQueryClient();
  const refetchOverview = useRefetchInterviewOverview();
  return (interview) => {
    const queryKey = interviewKeys.detail(interview.id);
    // A refetch that started earlier would overwrite the reply with an older state.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, interview);
    void refetchOverview();
  };
}

export function useStartInterview() {
  return useMutation({ mutationFn: startInterview, onSuccess: useStoreInterview(), meta: INLINE_ERROR });
}

/** Returns an error handler that refetches the interview when another device has ended it. */
function useRefetchEndedInterview(id: string): (error: Error) => void {
  const queryClient = useQueryClient();
  return (error) => {
    if (hasErrorCode(error, 'interview_ended')) {
      void queryClient.invalidateQueries({ queryKey: interviewKeys.detail(id) });
    }
  };
}

export function useSubmitAnswer(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['TurnRequest']) => submitAnswer(id, body),
    onSuccess: useStoreInterview(),
    onError: useRefetchEndedInterview(id),
    meta: INLINE_ERROR,
  });
}

export function useFinishInterview(id: string) {
  const storeInterview = useStoreInterview();
  const invalidateActivity = useInvalidateActivity();
  return useMutation({
    mutationFn: () => finishInterview(id),
    onSuccess: (interview) => {
      storeInterview(interview);
      invalidateActivity();
      playHaptic('result');
    },
    onError: useRefetchEndedInterview(id),
    meta: INLINE_ERROR,
  });
}

export function useAbandonInterview() {
  return useMutation({ mutationFn: abandonInterview, onSuccess: useStoreInterview() });
}

export function useRetryAnswer(id: string, turnIndex: number) {
  return useMutation({
    mutationFn: (body: Schemas['AnswerRetryRequest']) => retryAnswer(id, turnIndex, body),
    onSuccess: useStoreInterview(),
    meta: INLINE_ERROR,
  });
}
