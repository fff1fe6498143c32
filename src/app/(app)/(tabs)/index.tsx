import { format, parseISO } from 'date-fns';
import { router } from 'expo-router';

import { DaySummaryCard } from '@/components/plan/DaySummaryCard';
import { StatTiles } from '@/components/plan/StatTiles';
import { TaskRow } from '@/components/plan/TaskRow';
import { UpcomingEvents } from '@/components/tracker/UpcomingEvents';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePlan } from '@/queries/plan';

export default function TodayScreen() {
  const planQuery = usePlan();
  const date = planQuery.data ? parseISO(planQuery.data.date) : new Date();

  return (
    <Screen
      title="Today"
      subtitle={format(date, 'EEEE d MMMM')}
      action={
        <IconButton
          icon="settings-outline"
          label="Settings"
          isFilled
          onPress={() => router.navigate('/settings')}
        />
      }
      onRefresh={planQuery.refetch}
    >
      <QueryState query={planQuery} skeleton={<Skeleton shapes={[158, 70, 'row', 'row', 'row']} />}>
        {(plan) => (
          <>
            <OfflineBanner detail="This is your last saved plan." />
            <DaySummaryCard plan={plan} />
            <StatTiles plan={plan} />
            <SectionHeading title="Your plan" />
            {plan.tasks.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </>
        )}
      </QueryState>
      <UpcomingEvents />
      {planQuery.data && (
        <>
          <SectionHeading title="The bigger picture" />
          <ListRow
            leading={<IconDisc icon="stats-chart" />}
            title="Your progress"
            subtitle="Scores, ratings and applications"
            onPress={() => router.navigate('/progress')}
          />
        </>
      )}
    </Screen>
  );
}
