import type { Interview } from '@/api/interviews';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { SCORE_BANDS } from '@/utils/score';

import { formatRating, MAX_RATING } from './labels';

// Fits a criterion's name and level. Two columns keep the feedback on the first answer in view.
const MIN_METER_WIDTH = 145;

export function FeedbackSummaryCard({ interview: { rating, summary, rubric } }: { interview: Interview }) {
  if (rating === null) return null;
  return (
    <Card testID="feedback-summary">
      <Row justify="space-between" isWrapping>
        <Row gap="xs">
          {Array.from({ length: MAX_RATING }, (_, index) => (
            <Icon
              key={index}
              name={index < rating ? 'star' : 'star-outline'}
              tone={index < rating ? 'gold' : 'muted'}
              size={26}
            />
          ))}
        </Row>
        <Text variant="subheading">{formatRating(rating)}</Text>
      </Row>
      <Text variant="small" tone="muted">
        {summary}
      </Text>
      <Row gap="gutter" isWrapping lineGap="md">
        {rubric.map(({ name, score, level }) => (
          <WrappingColumn key={name} minWidth={MIN_METER_WIDTH}>
            <Meter
              label={name}
              valueText={SCORE_BANDS[level].label}
              fraction={score / 100}
              tone={SCORE_BANDS[level].tone}
            />
          </WrappingColumn>
        ))}
      </Row>
    </Card>
  );
}
