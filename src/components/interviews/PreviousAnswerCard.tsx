import type { InterviewTurn } from '@/api/interviews';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const MAX_ANSWER_LINE_COUNT = 3;

/** The question and answer that a follow-up refers to. */
export function PreviousAnswerCard({ turn }: { turn: InterviewTurn }) {
  return (
    <Card>
      <Text variant="chip" tone="secondary">
        {turn.question}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={MAX_ANSWER_LINE_COUNT}>
        You said: {turn.answer}
      </Text>
    </Card>
  );
}
