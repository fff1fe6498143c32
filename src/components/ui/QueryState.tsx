import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigateBack } from '@/utils/navigation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shown when the data is null or an empty array. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
};

export function OfflineState({ message = 'This will load as soon as you reconnect.' }: { message?: string }) {
  return <EmptyState icon="cloud-offline" tone="gold" title="You're offline" message={message} />;
}

/** Chooses between content, empty, offline, error and loading. Cached content wins over a failed refetch. */
export function QueryState<Data>({ query, skeleton, empty, children }: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (data === null || (empty && Array.isArray(data) && data.length === 0)) return empty;
  if (data !== undefined) return children(data);
  if (!isOnline && !query.isFetching) return <OfflineState />;
  if (!error) return skeleton;
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState icon="compass" title="This isn't here any more" message={getErrorMessage(error)}>
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="alert-circle" tone="red" title="That didn't load" message={getErrorMessage(error)}>
      <Button
        label="Retry"
        variant="secondary"
        icon="refresh"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
