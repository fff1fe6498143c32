import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RegisterStatus } from '@/components/sponsors/RegisterStatus';
import { SponsorCard } from '@/components/sponsors/SponsorCard';
import { SponsorFilterBar } from '@/components/sponsors/SponsorFilterBar';
import { SponsorsEmptyState } from '@/components/sponsors/SponsorsEmptyState';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSponsorSearch } from '@/queries/sponsors';

export default function SponsorsScreen() {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [filters, setFilters] = useState({ q, town: '', route: '' });
  const appliedFilters = { ...filters, q: useDebouncedValue(filters.q.trim()) };
  const searchQuery = useSponsorSearch(appliedFilters);
  const isFiltered = Object.values(appliedFilters).some(Boolean);

  return (
    <PagedListScreen
      title="Visa sponsors"
      exit="back"
      query={searchQuery}
      contentKey={JSON.stringify(appliedFilters)}
      toolbar={
        <>
          <SponsorFilterBar filters={filters} onChange={setFilters} />
          <RegisterStatus
            resultCount={isFiltered ? searchQuery.data?.length : undefined}
            hasMoreResults={searchQuery.hasNextPage}
            isSearching={searchQuery.isPlaceholderData}
          />
        </>
      }
      skeleton={<Skeleton shapes={[110, 110, 110, 110]} />}
      empty={
        <SponsorsEmptyState filters={appliedFilters} onChange={setFilters} onRetry={searchQuery.refetch} />
      }
      list={{
        keyExtractor: (sponsor) => `${sponsor.name}, ${sponsor.town}`,
        renderItem: ({ item }) => <SponsorCard sponsor={item} />,
      }}
    />
  );
}
