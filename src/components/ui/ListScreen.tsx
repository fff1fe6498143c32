import { useIsLargeText } from '@/hooks/useIsLargeText';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing, tones } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Column } from './Layout';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenHeaderProps } from './ScreenHeader';

export type ListScreenProps<Item> = ScreenHeaderProps & {
  /** Stays below the header while the list scrolls, such as a search field. With large text, it scrolls too. */
  toolbar?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** A new value scrolls the list back to the top, for example when a filter changes. */
  contentKey?: string;
  list: Omit<FlashListProps<Item>, 'ListHeaderComponent'> & { ListHeaderComponent?: ReactNode };
};

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A screen whose content is one virtualised list. */
export function ListScreen<Item>({ toolbar, onRefresh, contentKey, list, ...header }: ListScreenProps<Item>) {
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  const toolbarColumn = toolbar ? (
    <Column gap="sm" style={styles.toolbar}>
      {toolbar}
    </Column>
  ) : null;

  return (
    <ScreenFrame {...header}>
      {!isLargeText && <View style={styles.gutters}>{toolbarColumn}</View>}
      <FlashList
        ref={listRef}
        tabIndex={0}
        ItemSeparatorComponent={RowSeparator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={onRefresh && <RefreshControl tintColor={tones.accent} {...pullToRefresh} />}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: bottomInset }}
        {...list}
        ListHeaderComponent={
          <>
            {isLargeText && toolbarColumn}
            {list.ListHeaderComponent}
          </>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  toolbar: { paddingBottom: spacing.sm },
  separator: { height: spacing.md },
});
