import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing, tones } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Column } from './Layout';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenHeaderProps } from './ScreenHeader';

export type ListScreenProps<Item> = ScreenHeaderProps & {
  /** Stays below the header while the list scrolls, such as a search field and filters. */
  toolbar?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  list: FlashListProps<Item>;
};

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A screen whose content is one virtualised list. */
export function ListScreen<Item>({ toolbar, onRefresh, list, ...header }: ListScreenProps<Item>) {
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...header}>
      {toolbar && (
        <Column gap="sm" style={styles.toolbar}>
          {toolbar}
        </Column>
      )}
      <FlashList
        tabIndex={0}
        ItemSeparatorComponent={RowSeparator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={onRefresh && <RefreshControl tintColor={tones.accent} {...pullToRefresh} />}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomInset }}
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  separator: { height: spacing.md },
});
