import { router } from 'expo-router';

import { InterviewRow } from '@/components/interviews/InterviewRow';
import { RatingTrendCard } from '@/components/interviews/RatingTrendCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useInterviewHistory } from '@/queries/interviews';

export default function InterviewHistoryScreen() {
  const historyQuery = useInterviewHistory();
  return (
    <PagedListScreen
      title="Past interviews"
      exit="back"
      query={historyQuery}
      skeleton={<Skeleton shapes={[140, 'row', 'row']} />}
      empty={
        <EmptyState icon="mic" title="No interviews yet" message="Your feedback and ratings will be here.">
          <Button label="Mock interview" onPress={() => router.navigate('/interviews/new')} />
        </EmptyState>
      }
      list={{
        keyExtractor: (interview) => interview.id,
        renderItem: ({ item }) => <InterviewRow interview={item} />,
        ListHeaderComponent: <RatingTrendCard interviews={historyQuery.data ?? []} />,
        ListHeaderComponentStyle: { marginBottom: spacing.md },
      }}
    />
  );
}
