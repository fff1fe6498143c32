import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProfileReview } from '@/api/reviews';
import { BandedScoreRing } from '@/components/ui/BandedScoreRing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useReviews } from '@/queries/reviews';
import { formatDate } from '@/utils/format';

type ReviewHistoryScreenProps = { title: string; toolbar: ReactNode; onStartReview: () => void };

function ReviewRow({ review }: { review: ProfileReview }) {
  const title = review.headline || 'No headline';
  const date = formatDate(review.createdAt);
  const score = `${review.total} out of 100`;
  return (
    <ListRow
      title={title}
      subtitle={date}
      isTruncated
      label={`${title}, ${date}, ${score}`}
      score={<BandedScoreRing label={score} score={review.total} />}
      onPress={() => router.navigate(`/profile-review/${review.id}`)}
    />
  );
}

export function ReviewHistoryScreen({ onStartReview, ...screen }: ReviewHistoryScreenProps) {
  return (
    <PagedListScreen
      {...screen}
      exit="back"
      query={useReviews()}
      skeleton={<Skeleton shapes={['row', 'row', 'row']} />}
      empty={
        <EmptyState
          icon="person"
          tone="blue"
          title="No reviews yet"
          message="Each scorecard is kept here, so you can see your profile improve."
        >
          <Button label="Paste my profile" onPress={onStartReview} />
        </EmptyState>
      }
      list={{ keyExtractor: ({ id }) => id, renderItem: ({ item }) => <ReviewRow review={item} /> }}
    />
  );
}
