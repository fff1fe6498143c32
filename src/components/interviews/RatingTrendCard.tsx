import type { InterviewSummary } from '@/api/interviews';
import { Card } from '@/components/ui/Card';
import { ChangeBadge } from '@/components/ui/ChangeBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';

import { formatRating, MAX_RATING } from './labels';

const MAX_POINT_COUNT = 12;

/** `interviews` are newest first. A trend needs two of them. */
export function RatingTrendCard({ interviews }: { interviews: InterviewSummary[] }) {
  const ratings = interviews.slice(0, MAX_POINT_COUNT).flatMap(({ rating }) => rating ?? []);
  const [latestRating, previousRating] = ratings;
  if (latestRating === undefined || previousRating === undefined) return null;
  return (
    <Card>
      <Row justify="space-between" align="flex-start" isWrapping>
        <Column gap="none">
          <Text variant="small" tone="muted">
            Latest rating
          </Text>
          <Text variant="heading">{formatRating(latestRating)}</Text>
        </Column>
        <ChangeBadge change={latestRating - previousRating} suffix=" on last time" />
      </Row>
      <TrendChart label="Ratings" values={[...ratings].reverse()} minRange={MAX_RATING - 1} />
    </Card>
  );
}
