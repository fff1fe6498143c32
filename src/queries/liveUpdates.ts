import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSocket, subscribeToChanges } from '@/api/socket';
import { useIsOnline } from '@/hooks/useIsOnline';

import { accountKeys } from './account';
import { planKeys } from './plan';
import { usageKeys } from './usage';

/** Keeps the socket open while online, and refetches what its events name. */
export function useLiveConnection(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const unsubscribeFromUser = subscribeToChanges('user', () => {
      void queryClient.invalidateQueries({ queryKey: accountKeys.user });
      void queryClient.invalidateQueries({ queryKey: usageKeys.current });
    });
    const unsubscribeFromPlan = subscribeToChanges('plan', () => {
      void queryClient.invalidateQueries({ queryKey: planKeys.today });
    });
    getSocket().connect();
    return () => {
      unsubscribeFromUser();
      unsubscribeFromPlan();
      getSocket().disconnect();
    };
  }, [queryClient, isOnline]);
}
