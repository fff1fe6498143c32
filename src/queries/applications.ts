import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToChanges } from '@/api/socket';
import { useApplications, useTracker, useTrackerState } from '@/stores/tracker';

import { useInvalidateActivity } from './activity';

const SYNC_QUERY_KEY = ['tracker-sync'];
const RETRY_INTERVAL_MS = 15_000;
// Covers other devices' changes when the socket is unavailable.
const POLL_INTERVAL_MS = 120_000;
// Joins the events of one batch into one sync.
const SYNC_DELAY_MS = 100;

/** The tracker store owns the applications. This query schedules its sync and reports how that went. */
export function useTrackerSync() {
  const tracker = useTracker();
  const invalidateActivity = useInvalidateActivity();
  return useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async () => {
      const hasPendingChanges = Object.keys(tracker.store.getState().pending).length > 0;
      await tracker.sync();
      // Applying completes a plan task, and the socket that would report it may be unavailable.
      if (hasPendingChanges) invalidateActivity();
      return null;
    },
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });
}

/** Loads the stored tracker, and syncs after each local edit and each live event. */
export function useTrackerSyncTriggers(): void {
  const tracker = useTracker();
  const queryClient = useQueryClient();
  useTrackerSync();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function startSync(): Promise<void> {
      if (!onlineManager.isOnline()) return;
      // A refetch would otherwise join a first sync that began before this change.
      await queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
      await queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY });
    }

    function scheduleSync(): void {
      clearTimeout(timer);
      timer = setTimeout(startSync, SYNC_DELAY_MS);
    }

    // A failed load is repeated, and reported, by the sync query.
    tracker.load().catch(() => undefined);
    const unsubscribeFromEvents = subscribeToChanges('application', scheduleSync);
    const unsubscribeFromEdits = tracker.store.subscribe((state, previous) => {
      const hasNewEdit = Object.values(state.pending).some(
        (change) => change !== previous.pending[change.id],
      );
      if (hasNewEdit && previous.isLoaded) scheduleSync();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromEvents();
      unsubscribeFromEdits();
    };
  }, [tracker, queryClient]);
}

/** The applications for QueryState. `data` is undefined until this device has something to show. */
export function useApplicationsQuery() {
  const { error, isFetching, refetch } = useTrackerSync();
  const applications = useApplications();
  const isLoaded = useTrackerState((state) => state.isLoaded);
  const hasSynced = useTrackerState((state) => state.revision !== null);
  const data = hasSynced || applications.length > 0 ? applications : undefined;
  return { data, error, isFetching: isFetching || (!isLoaded && !error), refetch };
}
