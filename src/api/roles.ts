import { apiClient } from './client';
import type { Schemas } from './types';

export type MatchFilters = { q: string; location: string; sponsorsOnly: boolean };

export async function fetchMatches(
  filters: MatchFilters,
  cursor?: string,
): Promise<Schemas['RolePageResponse']> {
  return (await apiClient.get<Schemas['RolePageResponse']>('/matches', { params: { ...filters, cursor } }))
    .data;
}

export async function fetchRole(id: string): Promise<Schemas['RoleDetailResponse']> {
  return (await apiClient.get<Schemas['RoleDetailResponse']>(`/roles/${encodeURIComponent(id)}`)).data;
}
