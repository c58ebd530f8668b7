import type { Schemas } from '@cranny/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/lib/api/client';
import { queryClient } from '@/lib/query/client';
import { useIsOnline } from '@/lib/query/connectivity';

import { useCartStore } from './store';

const QUOTE_KEY = 'cartQuote';

type RequestLine = Schemas['CartLineIn'];

export function selectRequestLines(lines: RequestLine[]): RequestLine[] {
  return lines.map(({ variantId, quantity }) => ({ variantId, quantity }));
}

export function invalidateQuote(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUOTE_KEY] });
}

/** The server's prices for the cart. Unless `isCurrent`, `quote` is the last one received. */
export function useQuote() {
  const lines = selectRequestLines(useCartStore((state) => state.lines));
  const lastQuote = useCartStore((state) => state.lastQuote);
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: [QUOTE_KEY, lines],
    queryFn: () => callApi((api) => api.POST('/cart/quote', { body: { lines } })),
    enabled: lines.length > 0,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  useEffect(() => {
    if (data) useCartStore.setState({ lastQuote: data });
  }, [data]);

  const isCurrent = isOnline && data !== undefined && !error;
  return { quote: data ?? lastQuote, isCurrent, error, refetch };
}
