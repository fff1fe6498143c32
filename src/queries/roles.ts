import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchMatches, fetchRole, type MatchFilters } from '@/api/roles';

import { buildPagedOptions } from './pagination';

const roleKeys = {
  matches: (filters: MatchFilters) => ['roles', 'matches', filters],
  detail: (id: string) => ['roles', 'detail', id],
} as const;

export function useMatches(filters: MatchFilters) {
  return useInfiniteQuery({
    queryKey: roleKeys.matches(filters),
    ...buildPagedOptions((cursor) => fetchMatches(filters, cursor)),
    // The list stays in place while the user types.
    placeholderData: keepPreviousData,
  });
}

export function useRole(id: string) {
  return useQuery({ queryKey: roleKeys.detail(id), queryFn: () => fetchRole(id) });
}
