import { useLocalSearchParams } from 'expo-router';

import { EditReviewButton } from '@/components/reviews/EditReviewButton';
import { Scorecard } from '@/components/reviews/Scorecard';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useReview } from '@/queries/reviews';

export default function ProfileScorecardScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reviewQuery = useReview(id);
  return (
    <Screen
      title="Your scorecard"
      exit="close"
      footer={reviewQuery.data && <EditReviewButton review={reviewQuery.data} />}
    >
      <QueryState query={reviewQuery} skeleton={<Skeleton shapes={[340, 200, 200]} />}>
        {(review) => <Scorecard review={review} />}
      </QueryState>
    </Screen>
  );
}
