import type { InfiniteData } from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>;

/** The `useInfiniteQuery` options that the API's cursor pagination needs. */
export const pagingOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A list's `onEndReached` handler. */
export function loadNextPage(query: {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}): void {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
