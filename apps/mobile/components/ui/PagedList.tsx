import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadNextPage } from '@/lib/query/paging';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { spacing } from '@/lib/theme';

import { NextPageStatus } from './NextPageStatus';
import { QueryState } from './QueryState';
import { ScreenScroll } from './Screen';
import { ListSkeleton } from './Skeleton';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  /** Replaces the query's data. */
  items?: Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
};

/** A virtualised list of a paged query, with all its states. It fills the rest of the screen. */
export function PagedList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  emptyState,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refresh = usePullToRefresh(query.refetch);
  if (!items?.length) {
    return (
      <ScreenScroll refresh={refresh} contentStyle={styles.content}>
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {() => emptyState}
        </QueryState>
      </ScreenScroll>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={() => loadNextPage(query)}
      // A new item at the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom }}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  item: { paddingBottom: spacing.md },
});
