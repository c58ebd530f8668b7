import type { Order } from '@cranny/api-client';
import { create } from 'zustand';

import { completePendingOrder } from '@/lib/cart/actions';
import { useCartStore } from '@/lib/cart/store';
import { getServices } from '@/lib/services';
import { registerUserDataResetter } from '@/lib/session/resetters';

/** The paid order whose confirmation the user has not closed yet. */
export const useConfirmationStore = create<{ order: Order | null }>(() => ({ order: null }));

export function dismissConfirmation(): void {
  useConfirmationStore.setState({ order: null });
}

registerUserDataResetter(dismissConfirmation);

export function isPaid({ status }: Order): boolean {
  return status === 'paid' || status === 'shipped' || status === 'delivered';
}

/** Applies an order's outcome to the cart, once. Every order from the server passes through it. */
export function settleOrder(order: Order): void {
  if (useCartStore.getState().pendingOrder?.id !== order.id) return;
  if (order.status === 'cancelled') {
    useCartStore.setState({ pendingOrder: null });
  } else if (isPaid(order)) {
    completePendingOrder(order);
    useConfirmationStore.setState({ order });
    getServices().haptics.playSuccess();
  }
}
