import { router } from 'expo-router';
import { useState } from 'react';

import { StageCounts } from '@/components/tracker/StageCounts';
import { SyncBanner } from '@/components/tracker/SyncBanner';
import { buildTrackerItems, renderTrackerItem } from '@/components/tracker/trackerItems';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useApplicationsQuery } from '@/queries/applications';
import { isInProgress } from '@/utils/tracker/application';
import { filterApplications } from '@/utils/tracker/selectors';
import { formatCount } from '@/utils/format';

function openNewApplication(): void {
  router.navigate('/applications/new');
}

export default function TrackerScreen() {
  const applicationsQuery = useApplicationsQuery();
  const [searchText, setSearchText] = useState('');
  const applications = applicationsQuery.data ?? [];
  const hasApplications = applications.length > 0;

  return (
    <ListScreen
      title="Tracker"
      subtitle={
        hasApplications
          ? `${formatCount(applications.filter(isInProgress).length, 'application')} in progress`
          : 'From saved to offer'
      }
      action={
        <IconButton icon="add" label="Add application" tone="accent" isFilled onPress={openNewApplication} />
      }
      onRefresh={applicationsQuery.refetch}
      list={{
        data: buildTrackerItems(filterApplications(applications, searchText)),
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: renderTrackerItem,
        ListHeaderComponent: applicationsQuery.data && (
          <Column style={{ paddingBottom: spacing.md }}>
            <SyncBanner />
            {hasApplications && <StageCounts applications={applications} />}
            {hasApplications && (
              <SearchField label="Search applications" value={searchText} onChangeText={setSearchText} />
            )}
          </Column>
        ),
        ListEmptyComponent: (
          <QueryState
            query={applicationsQuery}
            skeleton={<Skeleton shapes={[84, 'row', 'row', 'row']} />}
            empty={
              <EmptyState
                icon="albums"
                title="Keep every application in one place"
                message="Save a role from Matches, or add one you found elsewhere. It all works offline."
              >
                <Button label="Add an application" icon="add" onPress={openNewApplication} />
              </EmptyState>
            }
          >
            {() => (
              <EmptyState
                icon="search"
                title="No results"
                message="Try another company, title or word from your notes."
              >
                <Button variant="secondary" label="Show all applications" onPress={() => setSearchText('')} />
              </EmptyState>
            )}
          </QueryState>
        ),
      }}
    />
  );
}
