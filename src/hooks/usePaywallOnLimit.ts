import { router } from 'expo-router';
import { useEffect } from 'react';

import { setReachedCounter, useUsageStore } from '@/stores/usage';

export function usePaywallOnLimit(): void {
  const reachedCounter = useUsageStore((state) => state.reachedCounter);
  useEffect(() => {
    if (!reachedCounter) return;
    router.navigate({ pathname: '/paywall', params: { counter: reachedCounter } });
    setReachedCounter(null);
  }, [reachedCounter]);
}
