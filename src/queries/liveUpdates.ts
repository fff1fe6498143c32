import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSocket, subscribeToChanges } from '@/api/socket';
import { useIsOnline } from '@/hooks/useIsOnline';

import { sharedKeys } from './keys';

/** Keeps the socket open while online, and refetches what its events name. */
export function useLiveConnection(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const unsubscribeFromUser = subscribeToChanges('user', () => {
      void queryClient.invalidateQueries({ queryKey: sharedKeys.user });
      void queryClient.invalidateQueries({ queryKey: sharedKeys.usage });
    });
    const unsubscribeFromPlan = subscribeToChanges('plan', () => {
      void queryClient.invalidateQueries({ queryKey: sharedKeys.plan });
    });
    getSocket().connect();
    return () => {
      unsubscribeFromUser();
      unsubscribeFromPlan();
      getSocket().disconnect();
    };
  }, [queryClient, isOnline]);
}
