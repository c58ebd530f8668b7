import type { Order, Schemas } from '@cranny/api-client';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { invalidateQuote } from '@/lib/cart/quote';
import { useCartStore } from '@/lib/cart/store';

import { cancelOrder, fetchOrder, storeOrder } from './queries';
import { isPaid } from './settlement';

export type OrderRequest = Required<Omit<Schemas['OrderIn'], 'id'>>;

let activePlacement: Promise<Order> | null = null;

/** Resolves to null when there is no pending order, or when the server never created it. */
async function fetchPendingOrder(): Promise<Order | null> {
  const { pendingOrder } = useCartStore.getState();
  try {
    return pendingOrder && (await fetchOrder(pendingOrder.id));
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

async function createOrder(request: OrderRequest): Promise<Order> {
  const previousOrder = await fetchPendingOrder();
  // The cart that `request` describes still held the lines of this order.
  if (previousOrder && isPaid(previousOrder)) return previousOrder;

  const requestKey = JSON.stringify(request);
  let { pendingOrder } = useCartStore.getState();
  if (pendingOrder?.requestKey !== requestKey) {
    // An unpaid order holds stock, and its payment page would stay open.
    if (previousOrder?.canPay) await cancelOrder(previousOrder.id);
    pendingOrder = { id: randomUUID(), requestKey };
    useCartStore.setState({ pendingOrder });
  }
  const body = { id: pendingOrder.id, ...request };
  return storeOrder(await callApi((api) => api.POST('/orders', { body })));
}

/** Idempotent: a double tap, a retry and a repeat after a restart all resolve to one order. */
export function placeOrder(request: OrderRequest): Promise<Order> {
  activePlacement ??= createOrder(request).finally(() => {
    activePlacement = null;
  });
  return activePlacement;
}

export function usePlaceOrderMutation() {
  // A refusal usually means that a price or the stock has changed.
  return useMutation({ mutationFn: placeOrder, onError: () => void invalidateQuote() });
}
