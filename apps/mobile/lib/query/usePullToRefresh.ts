import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Props for a list's pull to refresh. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    try {
      // An offline refetch would stay paused until the connection returns.
      if (onlineManager.isOnline()) await refetch();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}
