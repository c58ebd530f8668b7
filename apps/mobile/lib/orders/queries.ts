import type { Order } from '@cranny/api-client';
import { skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { queryClient } from '@/lib/query/client';
import { flattenPages, pagingOptions, type PagedData } from '@/lib/query/paging';

import { settleOrder } from './settlement';

const PAYMENT_POLL_INTERVAL_MS = 5000;

export const orderKeys = {
  all: ['orders'] as const,
  list: ['orders', 'list'] as const,
  detail: (id: string | undefined) => ['orders', 'detail', id] as const,
};

export function getOrderParams(id: string) {
  return { params: { path: { order_id: id } } };
}

function findListedOrder(id: string | undefined): Order | undefined {
  const list = queryClient.getQueryData<PagedData<Order>>(orderKeys.list);
  return list && flattenPages(list).find((order) => order.id === id);
}

function receiveOrder(order: Order): Order {
  settleOrder(order);
  if (findListedOrder(order.id)?.status !== order.status) {
    void queryClient.invalidateQueries({ queryKey: orderKeys.list });
  }
  return order;
}

/** Caches an order that a mutation returned. */
export function storeOrder(order: Order): Order {
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  return receiveOrder(order);
}

export function invalidateOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: orderKeys.all });
}

export async function fetchOrder(id: string): Promise<Order> {
  return receiveOrder(await callApi((api) => api.GET('/orders/{order_id}', getOrderParams(id))));
}

export async function cancelOrder(id: string): Promise<Order> {
  return storeOrder(
    await callApi((api) => api.POST('/orders/{order_id}/cancel', getOrderParams(id))),
  );
}

/** The user's orders, newest first. */
export function useOrdersQuery() {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: orderKeys.list,
    queryFn: async ({ pageParam: cursor }) => {
      const page = await callApi((api) => api.GET('/orders', { params: { query: { cursor } } }));
      page.items.forEach(settleOrder);
      return page;
    },
    select: flattenPages,
    staleTime: 0,
  });
}

/** Polls while a payment is open, since the provider reports its outcome to the server. */
export function useOrderQuery(id: string | undefined) {
  return useQuery({
    queryKey: orderKeys.detail(id),
    queryFn: id ? () => fetchOrder(id) : skipToken,
    initialData: () => findListedOrder(id),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending_payment' && PAYMENT_POLL_INTERVAL_MS,
  });
}

export function useCancelOrderMutation() {
  return useMutation({ mutationFn: cancelOrder, onError: () => void invalidateOrders() });
}
