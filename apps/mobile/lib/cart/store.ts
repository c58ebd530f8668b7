import type { Quote, QuotedItem } from '@cranny/api-client';

import { createPersistedStore } from '@/lib/storage/persistedStore';

export type CartLine = {
  variantId: string;
  quantity: number;
  /** The item as the user saw it when adding it, for offline display and to detect a new price. */
  item: QuotedItem;
};

/** The order that was made from this cart and has not been seen as paid or cancelled. */
type PendingOrder = {
  id: string;
  /** The serialised request. An identical request reuses `id`. */
  requestKey: string;
};

type CartState = { lines: CartLine[]; lastQuote: Quote | null; pendingOrder: PendingOrder | null };

// One store, so that a single write removes a paid order's lines and clears `pendingOrder`.
export const useCartStore = createPersistedStore<CartState>({
  name: 'cart',
  scope: 'user',
  version: 1,
  initialState: { lines: [], lastQuote: null, pendingOrder: null },
});

export function useCartCount(): number {
  return useCartStore(({ lines }) => lines.reduce((count, line) => count + line.quantity, 0));
}
