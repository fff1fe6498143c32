import type { Interview, InterviewTurn } from '@/api/interviews';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { useRetryAnswer } from '@/queries/interviews';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

import { AnswerScreen, type AnswerSubmission } from './AnswerScreen';
import { formatRating, getFeedbackErrorMessage } from './labels';

export function RetryAnswerScreen({ interview, turn }: { interview: Interview; turn: InterviewTurn }) {
  const retryAnswer = useRetryAnswer(interview.id, turn.index);
  const improvements = (turn.retries.at(-1) ?? turn).feedback?.improvements ?? [];

  function showResult({ turns }: Interview): void {
    const rating = turns[turn.index]?.retries.at(-1)?.feedback?.rating;
    if (rating) showToast({ kind: 'success', message: `Your new answer is rated ${formatRating(rating)}.` });
    navigateBack();
  }

  function submitRetry({ answer, durationSeconds }: AnswerSubmission): Promise<Interview> {
    return retryAnswer.mutateAsync({ answer, durationSeconds }, { onSuccess: showResult });
  }

  return (
    <AnswerScreen
      title={turn.retriesLeft > 1 ? 'Try again' : 'Last try'}
      interviewId={interview.id}
      turn={turn}
      draftKey={`${interview.id}:${turn.index}:retry`}
      initialMode={interview.mode}
      submitLabel="Get feedback"
      onSubmit={submitRetry}
      isSubmitting={retryAnswer.isPending}
      errorMessage={retryAnswer.error && getFeedbackErrorMessage(retryAnswer.error)}
    >
      {improvements.length > 0 && (
        <Card>
          <Text variant="label" tone="gold">
            Work on this
          </Text>
          {improvements.map((improvement) => (
            <IconLine key={improvement} icon="arrow-up-circle" tone="gold">
              {improvement}
            </IconLine>
          ))}
        </Card>
      )}
    </AnswerScreen>
  );
}
