import { router } from 'expo-router';
import { useState } from 'react';

import type { MatchFilters } from '@/api/roles';
import { describeRanking } from '@/components/matches/labels';
import { MatchesEmptyState } from '@/components/matches/MatchesEmptyState';
import { MatchFilterBar } from '@/components/matches/MatchFilterBar';
import { RoleCard } from '@/components/matches/RoleCard';
import { Chip } from '@/components/ui/Chip';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { OfflineState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMatches } from '@/queries/roles';
import { useUser } from '@/stores/session';

const NO_FILTERS: MatchFilters = { q: '', location: '', sponsorsOnly: false };

export default function MatchesScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = { ...filters, q: useDebouncedValue(filters.q.trim()) };
  const matchesQuery = useMatches(appliedFilters);
  const isOnline = useIsOnline();
  const header = {
    title: 'Matches',
    subtitle: describeRanking(useUser()?.profile),
    action: (
      <Chip
        label="Sponsors"
        icon="shield-checkmark"
        iconTone="green"
        onPress={() => router.navigate('/sponsors')}
      />
    ),
  };

  if (!isOnline) {
    return (
      <Screen {...header}>
        <OfflineState message="Your matches will be back as soon as you reconnect." />
      </Screen>
    );
  }
  return (
    <PagedListScreen
      {...header}
      query={matchesQuery}
      contentKey={JSON.stringify(appliedFilters)}
      toolbar={<MatchFilterBar filters={filters} onChange={setFilters} />}
      skeleton={<Skeleton shapes={[120, 120, 120, 120]} />}
      empty={<MatchesEmptyState filters={appliedFilters} onClearFilters={() => setFilters(NO_FILTERS)} />}
      list={{ keyExtractor: (role) => role.id, renderItem: ({ item }) => <RoleCard role={item} /> }}
    />
  );
}
