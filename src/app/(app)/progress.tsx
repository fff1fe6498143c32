import { router } from 'expo-router';

import { MAX_RATING } from '@/components/interviews/labels';
import { StageBars } from '@/components/progress/StageBars';
import { TrendCard } from '@/components/progress/TrendCard';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { APTITUDE_TYPES } from '@/constants/aptitude';
import { useProgress } from '@/queries/plan';

export default function ProgressScreen() {
  const progressQuery = useProgress();
  return (
    <Screen title="Your progress" exit="back" onRefresh={progressQuery.refetch}>
      <QueryState query={progressQuery} skeleton={<Skeleton shapes={[170, 170, 'row', 'row']} />}>
        {({ cvScores, interviewRatings, tests, applications }) => (
          <>
            <OfflineBanner detail="These are your last saved figures." />
            <TrendCard
              title="CV score"
              icon="document-text"
              tone="accent"
              points={cvScores}
              unit=" out of 100"
              minRange={20}
              start={{ message: 'Upload your CV for a first score', onPress: () => router.dismissTo('/cv') }}
              onOpenHistory={() => router.navigate('/scans')}
            />
            <TrendCard
              title="Interview rating"
              icon="mic"
              tone="pink"
              points={interviewRatings}
              unit={` out of ${MAX_RATING}`}
              minRange={MAX_RATING - 1}
              start={{
                message: "Take today's drill for a first rating",
                onPress: () => router.dismissTo('/coach'),
              }}
              onOpenHistory={() => router.navigate('/interviews/history')}
            />
            <SectionHeading title="Test accuracy" />
            {tests.map(({ type, accuracies }) => (
              <TrendCard
                key={type}
                title={APTITUDE_TYPES[type].label}
                icon={APTITUDE_TYPES[type].icon}
                tone={APTITUDE_TYPES[type].tone}
                points={accuracies}
                unit="%"
                minRange={40}
                start={{ message: 'No tests taken yet', onPress: () => router.navigate(`/practice/${type}`) }}
                onOpenHistory={() => router.navigate(`/practice/${type}`)}
              />
            ))}
            <SectionHeading title="Applications by stage" />
            <StageBars stages={applications} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
