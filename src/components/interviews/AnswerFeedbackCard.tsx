import { useState, type ReactNode } from 'react';

import type { InterviewTurn } from '@/api/interviews';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { HighlightedText } from '@/components/ui/HighlightedText';
import type { IconName } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import type { Tone } from '@/constants/theme';
import { formatDuration } from '@/utils/format';

import { RatingBadge } from './RatingBadge';

type SectionProps = { title: string; tone: Tone };

function Section({ title, tone, children }: SectionProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="label" tone={tone} role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function PointList({ icon, points, ...section }: SectionProps & { icon: IconName; points: string[] }) {
  return (
    <Section {...section}>
      {points.map((point) => (
        <IconLine key={point} icon={icon} tone={section.tone}>
          {point}
        </IconLine>
      ))}
      {points.length === 0 && (
        <Text variant="small" tone="muted">
          None stood out in this answer.
        </Text>
      )}
    </Section>
  );
}

function DeliverySection({ delivery }: { delivery: Schemas['DeliveryResponse'] }) {
  return (
    <Section title="Delivery" tone="blue">
      <Row gap="sm" isWrapping>
        <Badge icon="time" tone="blue" label={formatDuration(delivery.durationSeconds)} />
        <Badge
          icon="speedometer"
          tone={delivery.pace === 'steady' ? 'green' : 'gold'}
          label={`${delivery.wordsPerMinute} words a minute`}
        />
      </Row>
      <Text variant="small">{delivery.advice}</Text>
    </Section>
  );
}

/** Shows the latest attempt at `turn` first. */
export function AnswerFeedbackCard({ turn }: { turn: InterviewTurn }) {
  const attempts = [turn, ...turn.retries];
  const [attemptIndex, setAttemptIndex] = useState(attempts.length - 1);
  const { answer, feedback, delivery } = attempts[attemptIndex] ?? turn;
  if (!feedback) return null;

  return (
    <Card testID="answer-feedback">
      <Row isWrapping align="flex-start">
        <WrappingColumn minWidth={150}>
          <Text variant="label" role="heading" aria-level={2}>
            {turn.question}
          </Text>
        </WrappingColumn>
        <RatingBadge rating={feedback.rating} />
      </Row>
      {attempts.length > 1 && (
        <ChipGroup
          label="Attempt"
          options={attempts.map((_, index) => ({ value: index, label: `Try ${index + 1}` }))}
          value={attemptIndex}
          onChange={setAttemptIndex}
        />
      )}
      <PointList title="Strengths" tone="green" icon="checkmark-circle" points={feedback.strengths} />
      <PointList title="Improvements" tone="gold" icon="arrow-up-circle" points={feedback.improvements} />
      <Section title="A stronger version" tone="accent">
        <Card variant="inset">
          <HighlightedText text={feedback.rewrittenExample} tone="secondary" />
        </Card>
      </Section>
      {delivery && <DeliverySection delivery={delivery} />}
      <Section title="What you said" tone="secondary">
        <Text variant="small" tone="muted" selectable>
          {answer}
        </Text>
      </Section>
    </Card>
  );
}
