import { useEffect } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { Interview, InterviewTurn } from '@/api/interviews';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useFinishInterview, useSubmitAnswer } from '@/queries/interviews';
import { requestConfirmation, type Confirmation } from '@/stores/dialog';
import { formatCount } from '@/utils/format';

import { AnswerScreen } from './AnswerScreen';
import { PendingFeedbackScreen } from './PendingFeedbackScreen';
import { PreviousAnswerCard } from './PreviousAnswerCard';

type OpenQuestionProps = { interview: Interview; turn: InterviewTurn; onFinishEarly: () => void };

const LEAVE_CONFIRMATION: Confirmation = {
  title: 'Leave for now?',
  message: 'Your answers are saved. You can pick up where you left off from Coach.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
};

function OpenQuestion({ interview, turn, onFinishEarly }: OpenQuestionProps) {
  const submitAnswer = useSubmitAnswer(interview.id);
  const questionNumber = turn.index + 1;
  const progressLabel = `Question ${questionNumber} of ${interview.questionCount}`;
  const previousTurn = interview.turns[turn.index - 1];
  const isDrill = interview.kind === 'drill';

  async function confirmFinishEarly(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Finish early?',
      message: `You'll get feedback on the ${formatCount(turn.index, 'answer')} you've sent. It counts as one interview.`,
      confirmLabel: 'Finish',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) onFinishEarly();
  }

  return (
    <AnswerScreen
      title={isDrill ? 'Daily drill' : progressLabel}
      interviewId={interview.id}
      turn={turn}
      draftKey={`${interview.id}:${turn.index}`}
      initialMode={interview.mode}
      submitLabel={questionNumber === interview.questionCount ? 'Get feedback' : 'Send answer'}
      onSubmit={(submission) => submitAnswer.mutateAsync({ ...submission, turnIndex: turn.index })}
      isSubmitting={submitAnswer.isPending}
      errorMessage={submitAnswer.error && getErrorMessage(submitAnswer.error)}
      toolbar={
        !isDrill && <ProgressBar label={progressLabel} fraction={questionNumber / interview.questionCount} />
      }
    >
      {turn.isFollowUp && previousTurn && <PreviousAnswerCard turn={previousTurn} />}
      {turn.index > 0 && <Button variant="link" label="Finish early" onPress={confirmFinishEarly} />}
    </AnswerScreen>
  );
}

/** Asks the open question, and requests feedback once none is left. */
export function ActiveInterview({ interview }: { interview: Interview }) {
  const { mutate: finishInterview, reset, isIdle, error } = useFinishInterview(interview.id);
  const openTurn = interview.turns.find((turn) => turn.answer === null);
  const isAnswered = openTurn === undefined;
  useLeaveConfirmation(!isAnswered, LEAVE_CONFIRMATION);

  useEffect(() => {
    if (isAnswered) finishInterview();
  }, [isAnswered, finishInterview]);

  if (openTurn && isIdle) {
    return (
      <OpenQuestion
        key={openTurn.index}
        interview={interview}
        turn={openTurn}
        onFinishEarly={finishInterview}
      />
    );
  }
  return <PendingFeedbackScreen error={error} onRetry={finishInterview} onResume={openTurn && reset} />;
}
