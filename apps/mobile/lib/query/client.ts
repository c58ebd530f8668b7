import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/lib/api/errors';
import { registerUserDataResetter } from '@/lib/session/resetters';

const MINUTE_MS = 60_000;
const MAX_RETRY_COUNT = 2;

export const staleTimes = {
  /** A user's own records, and prices. */
  records: 5 * MINUTE_MS,
  /** Editorial content. */
  content: 24 * 60 * MINUTE_MS,
};

/** The queries that must work offline. The persisted cache never evicts them. */
export const contentKeys = { pests: ['pests'], articles: ['articles'] } as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Set it to false to keep a query out of the persisted cache. */
      persist?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: staleTimes.records,
      // Unused queries are what the app shows offline; the persisted cache has its own size limit.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // A mutation fails at once when offline. Only the outbox defers work.
    mutations: { networkMode: 'always' },
  },
});

export function refetchAllQueries(): void {
  void queryClient.invalidateQueries();
}

registerUserDataResetter(() => {
  queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().getAll()) {
    // Removing a query would detach the screens that observe it.
    if (query.getObserversCount() > 0) query.reset();
    else queryClient.getQueryCache().remove(query);
  }
});
