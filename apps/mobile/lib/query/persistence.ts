import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import { registerUserDataResetter } from '@/lib/session/resetters';

import { createBoundedStorage } from './boundedStorage';
import { queryClient } from './client';

const KEY_PREFIX = 'cranny.query';

/** Increment it when a cached response changes incompatibly; older entries are then discarded. */
const CACHE_VERSION = '1';

// Android cannot read a value above 2 MB, and limits the whole database to 6 MB.
const storage = createBoundedStorage({
  keyPrefix: KEY_PREFIX,
  maxValueBytes: 1_500_000,
  maxTotalBytes: 4_000_000,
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
      void storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      if (query.meta?.persist !== false) void persister.persistQuery(query);
    }
  });
}

registerUserDataResetter(storage.clear);
