import type { Product } from '@cranny/api-client';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { staleTimes } from '@/lib/query/client';
import { flattenPages, pagingOptions, type Page, type PagedData } from '@/lib/query/paging';

const PAGE_SIZE = 24;
const MAX_OFFER_COUNT = 6;

export type ProductFilter = { search?: string; pestId?: string; onSale?: boolean };

const productKeys = {
  all: ['products'] as const,
  pages: ['products', 'pages'] as const,
  selections: ['products', 'selection'] as const,
  detail: (id: string) => ['products', 'detail', id] as const,
};

function fetchProducts(query: ProductFilter & { ids?: string; cursor?: string; limit?: number }) {
  return callApi((api) => api.GET('/products', { params: { query } }));
}

export function useProductsQuery(filter: ProductFilter) {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: [...productKeys.pages, filter],
    queryFn: ({ pageParam: cursor }) => fetchProducts({ ...filter, cursor, limit: PAGE_SIZE }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Search results would fill the offline cache with one entry per search term.
    ...(filter.search && { gcTime: staleTimes.records, meta: { persist: false } }),
  });
}

export function useOffersQuery() {
  return useQuery({
    queryKey: [...productKeys.selections, 'offers'],
    queryFn: () => fetchProducts({ onSale: true, limit: MAX_OFFER_COUNT }),
    select: ({ items }) => items,
  });
}

/** The products with these ids, in the same order. Unknown ids are left out. */
export function useProductsByIdQuery(productIds: string[]) {
  return useQuery({
    queryKey: [...productKeys.selections, productIds],
    queryFn: () => fetchProducts({ ids: productIds.join(',') }),
    select: ({ items }) => productIds.flatMap((id) => items.find((item) => item.id === id) ?? []),
    enabled: productIds.length > 0,
  });
}

function findCachedProduct(client: QueryClient, id: string): Product | undefined {
  const listPages = client
    .getQueriesData<PagedData<Product>>({ queryKey: productKeys.pages })
    .flatMap(([, data]) => data?.pages ?? []);
  const selections = client
    .getQueriesData<Page<Product>>({ queryKey: productKeys.selections })
    .flatMap(([, page]) => page ?? []);
  return [...listPages, ...selections].flatMap(({ items }) => items).find((item) => item.id === id);
}

export function useProductQuery(id: string) {
  const client = useQueryClient();
  return useQuery({
    queryKey: productKeys.detail(id),
    queryFn: () =>
      callApi((api) => api.GET('/products/{product_id}', { params: { path: { product_id: id } } })),
    initialData: () => findCachedProduct(client, id),
    staleTime: 0,
  });
}

export function useShippingQuery() {
  return useQuery({
    queryKey: ['shipping'],
    queryFn: () => callApi((api) => api.GET('/shipping')),
  });
}
