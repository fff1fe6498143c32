import { router } from 'expo-router';

import type { MatchFilters } from '@/api/roles';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type MatchesEmptyStateProps = { filters: MatchFilters; onClearFilters: () => void };

export function MatchesEmptyState({ filters, onClearFilters }: MatchesEmptyStateProps) {
  if (filters.q || filters.location || filters.sponsorsOnly) {
    return (
      <EmptyState
        icon="search"
        title="No roles found"
        message="Try fewer words, or search without the filters."
      >
        <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="briefcase"
      title="No open roles yet"
      message="New roles appear here, ranked for you. Meanwhile, see which employers can sponsor a visa."
    >
      <Button label="Search visa sponsors" onPress={() => router.navigate('/sponsors')} />
    </EmptyState>
  );
}
