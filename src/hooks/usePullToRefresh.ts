import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Props for a RefreshControl. The spinner shows only for a pull, never for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): PullToRefresh {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch?.().finally(() => setIsRefreshing(false));
  }

  // A refetch is paused while offline, so its promise would keep the spinner on screen.
  return { refreshing: isRefreshing && isOnline, onRefresh: startRefresh };
}
