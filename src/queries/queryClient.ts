import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { ApiError, isTransientError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { showToast } from '@/stores/toast';
import { setReachedCounter } from '@/stores/usage';
import { buildAccountKey, removeAccountValues } from '@/utils/accountStorage';

import { sharedKeys } from './keys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `hasInlineError`: the screen shows the failure itself, so no toast is needed. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

const QUERY_CACHE_NAME = 'cache';

/** Queries whose key starts with one of these stay readable after a cold start with no network. */
const PERSISTED_KEY_PREFIXES = [sharedKeys.plan, sharedKeys.progress, sharedKeys.cvScans, sharedKeys.usage];

/** Changing it discards stored replies, which is needed when a persisted reply gains a required field. */
const CACHE_VERSION = '1';

const STALE_TIME_MS = 30_000;

function reportMutationError(error: Error, hasInlineError = false): void {
  if (error instanceof ApiError && error.reachedCounter) setReachedCounter(error.reachedCounter);
  else if (!hasInlineError) showToast({ kind: 'error', message: getErrorMessage(error) });
}

export function removeStoredReplies(userId: string): Promise<void> {
  return removeAccountValues(userId, QUERY_CACHE_NAME);
}

/** Each account gets its own client, so one account's data is never shown to the next. */
export function createQueryClient(userId: string | undefined): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
      },
      // A mutation fails at once while offline, instead of running unannounced on reconnect.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) =>
        reportMutationError(error, mutation.meta?.hasInlineError),
    }),
  });

  if (userId) {
    const { persisterFn } = experimental_createQueryPersister({
      storage: AsyncStorage,
      prefix: buildAccountKey(userId, QUERY_CACHE_NAME),
      buster: CACHE_VERSION,
      maxAge: Infinity,
      refetchOnRestore: 'always',
    });
    for (const keyPrefix of PERSISTED_KEY_PREFIXES) {
      queryClient.setQueryDefaults(keyPrefix, { persister: persisterFn });
    }
  }
  return queryClient;
}
