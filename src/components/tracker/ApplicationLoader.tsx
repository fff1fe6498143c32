import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useApplicationsQuery } from '@/queries/applications';
import type { TrackedApplication } from '@/utils/tracker/application';

/** Renders its children with the application that the route's `id` names, or the reason that it cannot. */
export function ApplicationLoader({
  children,
}: {
  children: (application: TrackedApplication) => ReactNode;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationsQuery = useApplicationsQuery();
  const application = applicationsQuery.data?.find((candidate) => candidate.id === id);
  if (application) return children(application);

  return (
    <Screen exit="back">
      <QueryState query={applicationsQuery} skeleton={<Skeleton shapes={[60, 110, 'row', 'row']} />}>
        {() => (
          <EmptyState
            icon="albums"
            title="This application has gone"
            message="It was deleted, here or on another device."
          >
            <Button label="Go to your tracker" onPress={() => router.dismissTo('/tracker')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
