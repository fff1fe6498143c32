import { Redirect, useLocalSearchParams } from 'expo-router';

import { InterviewLoadingScreen } from '@/components/interviews/InterviewLoadingScreen';
import { buildInterviewHref } from '@/components/interviews/navigation';
import { RetryAnswerScreen } from '@/components/interviews/RetryAnswerScreen';
import { useInterview } from '@/queries/interviews';

export default function RetryScreen() {
  const { id, turnIndex } = useLocalSearchParams<{ id: string; turnIndex: string }>();
  const interviewQuery = useInterview(id);
  const interview = interviewQuery.data;

  if (!interview) return <InterviewLoadingScreen title="Try again" query={interviewQuery} />;
  const turn = interview.turns[Number(turnIndex)];
  if (!turn?.feedback) return <Redirect href={buildInterviewHref(id)} />;
  return <RetryAnswerScreen interview={interview} turn={turn} />;
}
