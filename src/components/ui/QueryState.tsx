import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigateBack } from '@/utils/navigation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorBanner } from './ErrorBanner';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shown when the data is null or an empty array. */
  empty?: ReactNode;
  /** For one section among others: a failure shows as a banner, and leaves the rest in view. */
  isSection?: boolean;
  children: (data: NonNullable<Data>) => ReactNode;
};

const OFFLINE_DETAIL = 'This will load as soon as you reconnect.';

export function OfflineState({ message = OFFLINE_DETAIL }: { message?: string }) {
  return <EmptyState icon="cloud-offline" tone="gold" title="You're offline" message={message} />;
}

/** Chooses between content, empty, offline, error and loading. Cached content wins over a failed refetch. */
export function QueryState<Data>({ query, skeleton, empty, isSection, children }: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (data === null || (empty && Array.isArray(data) && data.length === 0)) return empty;
  if (data !== undefined) return children(data);
  if (!isOnline && !query.isFetching)
    return isSection ? <OfflineBanner detail={OFFLINE_DETAIL} /> : <OfflineState />;
  if (!error) return skeleton;
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState icon="compass" title="This isn't here any more" message={getErrorMessage(error)}>
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }
  const retryButton = (
    <Button
      label="Retry"
      variant={isSection ? 'link' : 'secondary'}
      icon="refresh"
      isLoading={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
  if (isSection) {
    return (
      <Column gap="xs">
        <ErrorBanner error={error} />
        {retryButton}
      </Column>
    );
  }
  return (
    <EmptyState icon="alert-circle" tone="red" title="That didn't load" message={getErrorMessage(error)}>
      {retryButton}
    </EmptyState>
  );
}
