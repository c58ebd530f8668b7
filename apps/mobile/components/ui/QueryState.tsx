import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/lib/query/connectivity';

import { ErrorState, OfflineState } from './EmptyState';
import { LoadingRegion } from './Skeleton';

type QueryStateProps<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  /** The loading state, shaped like the real layout. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even when stale. Without data: the offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState />;
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingRegion>{skeleton}</LoadingRegion>;
}
