import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { fetchTiers, fetchUsage } from '@/api/usage';

import { sharedKeys } from './keys';

export function useUsage() {
  return useQuery({ queryKey: sharedKeys.usage, queryFn: fetchUsage });
}

/** This month's allowance for `counter`. Undefined while unknown and when the tier has no limit. */
export function useAllowance(
  counter: Schemas['UsageCounter'],
): { limit: number; remainingCount: number } | undefined {
  const { data: usage } = useUsage();
  const limit = usage?.limits[counter];
  if (!usage || typeof limit !== 'number') return undefined;
  return { limit, remainingCount: Math.max(0, limit - usage[counter]) };
}

export function useTiers() {
  return useQuery({ queryKey: ['tiers'], queryFn: fetchTiers });
}
