import { create } from 'zustand';

import type { Schemas } from '@/api/types';

/** The monthly limit that the server last reported as reached. Setting it opens the paywall. */
export const useUsageStore = create<{ reachedCounter: Schemas['UsageCounter'] | null }>(() => ({
  reachedCounter: null,
}));

export function setReachedCounter(reachedCounter: Schemas['UsageCounter'] | null): void {
  useUsageStore.setState({ reachedCounter });
}
