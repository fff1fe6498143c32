import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useInterviewHistory } from '@/queries/interviews';

import { InterviewRow } from './InterviewRow';
import { RatingTrendCard } from './RatingTrendCard';

const RECENT_INTERVIEW_COUNT = 3;

export function RecentInterviews() {
  const historyQuery = useInterviewHistory();
  const isOnline = useIsOnline();
  if (!isOnline && !historyQuery.data) return null;

  return (
    <>
      <SectionHeading title="Past interviews" />
      <QueryState
        isSection
        query={historyQuery}
        skeleton={<Skeleton shapes={['row', 'row']} />}
        empty={
          <Text variant="small" tone="muted">
            Finish today's drill or a mock interview, and its feedback and your rating trend will be here.
          </Text>
        }
      >
        {(interviews) => (
          <>
            <RatingTrendCard interviews={interviews} />
            {interviews.slice(0, RECENT_INTERVIEW_COUNT).map((interview) => (
              <InterviewRow key={interview.id} interview={interview} />
            ))}
            {interviews.length > RECENT_INTERVIEW_COUNT && (
              <Button
                variant="link"
                label="See all interviews"
                onPress={() => router.navigate('/interviews/history')}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
