import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, type QueryKey } from '@tanstack/react-query';

import { registerUserDataResetter } from '@/lib/session/resetters';

import { createBoundedStorage } from './boundedStorage';
import { contentKeys, queryClient } from './client';

const KEY_PREFIX = 'cranny.query';

/** Increment it when a cached response changes incompatibly; older entries are then discarded. */
const CACHE_VERSION = '1';

function getStorageKey(queryKey: QueryKey): string {
  return `${KEY_PREFIX}-${hashKey(queryKey)}`;
}

// Android cannot read a value above 2 MB, and limits the whole database to 6 MB.
const storage = createBoundedStorage({
  keyPrefix: KEY_PREFIX,
  maxValueBytes: 1_500_000,
  maxTotalBytes: 4_000_000,
  pinnedKeys: Object.values(contentKeys).map(getStorageKey),
});

const persister = experimental_createQueryPersister({
  storage,
  prefix: KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
});

/** Loads the stored queries, then stores each query under its own key whenever its data changes. */
export async function startQueryPersistence(): Promise<void> {
  await persister.restoreQueries(queryClient);
  queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (event.type === 'removed') {
      void storage.removeItem(getStorageKey(query.queryKey));
    } else if (event.type === 'updated' && event.action.type === 'success') {
      if (query.meta?.persist !== false) void persister.persistQuery(query);
    }
  });
}

registerUserDataResetter(storage.clear);
