import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, tones } from '@/constants/theme';

import { Button } from './Button';
import { ListScreen, type ListScreenProps } from './ListScreen';
import { QueryState } from './QueryState';

type PagedListScreenProps<Item> = Omit<ListScreenProps<Item>, 'list' | 'onRefresh'> & {
  query: UseInfiniteQueryResult<Item[]>;
  skeleton: ReactNode;
  empty: ReactNode;
  /** The list is one section, below other content. */
  isSection?: boolean;
  list: Omit<ListScreenProps<Item>['list'], 'data'>;
};

/** A ListScreen over a paged query, with its states, pull to refresh and endless scroll. */
export function PagedListScreen<Item>({
  query,
  skeleton,
  empty,
  isSection,
  list,
  ...screen
}: PagedListScreenProps<Item>) {
  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <ListScreen
      {...screen}
      onRefresh={query.refetch}
      list={{
        data: query.data,
        onEndReached: fetchNextPage,
        ListEmptyComponent: (
          <QueryState query={query} skeleton={skeleton} empty={empty} isSection={isSection}>
            {() => null}
          </QueryState>
        ),
        ListFooterComponent: query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={tones.accent} style={styles.footer} />
        ) : query.hasNextPage ? (
          <Button variant="link" label="Show more" onPress={fetchNextPage} style={styles.footer} />
        ) : null,
        ...list,
      }}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
