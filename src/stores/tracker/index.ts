import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { fetchApplicationChanges, sendApplicationChanges } from '@/api/applications';
import type { TrackedApplication } from '@/utils/tracker/application';
import { listApplications } from '@/utils/tracker/selectors';
import { TrackerStorage } from './storage';
import { TrackerClient, type TrackerState } from './TrackerClient';
import { buildAccountKey } from '@/utils/accountStorage';

import { getSession } from '../session';
import { showStorageErrorToast, showToast } from '../toast';

export function createTrackerClient(userId: string): TrackerClient {
  return new TrackerClient({
    storage: new TrackerStorage(AsyncStorage, buildAccountKey(userId, 'tracker:v1')),
    sendChanges: sendApplicationChanges,
    fetchChanges: fetchApplicationChanges,
    isActive: () => getSession()?.user.id === userId,
    generateId: randomUUID,
    getTime: () => Date.now(),
    onRejected: (change, message) =>
      showToast({
        kind: 'error',
        message: `Your change to ${change.company || 'an application'} wasn't saved. ${message}`,
      }),
    onStorageError: showStorageErrorToast,
  });
}

export const TrackerContext = createContext<TrackerClient | null>(null);

export function useTracker(): TrackerClient {
  const tracker = use(TrackerContext);
  if (!tracker) throw new Error('useTracker was called outside TrackerProvider.');
  return tracker;
}

export function useTrackerState<Value>(selector: (state: TrackerState) => Value): Value {
  return useStore(useTracker().store, selector);
}

export function useApplications(): TrackedApplication[] {
  const synced = useTrackerState((state) => state.synced);
  const pending = useTrackerState((state) => state.pending);
  return useMemo(() => listApplications({ synced, pending }), [synced, pending]);
}

export function usePendingChangeCount(): number {
  return useTrackerState((state) => Object.keys(state.pending).length);
}
