import { apiClient } from './client';
import type { Schemas } from './types';

export async function fetchUsage(): Promise<Schemas['UsageResponse']> {
  return (await apiClient.get<Schemas['UsageResponse']>('/usage')).data;
}

export async function fetchTiers(): Promise<Schemas['TierResponse'][]> {
  return (await apiClient.get<Schemas['TierListResponse']>('/tiers')).data.items;
}
