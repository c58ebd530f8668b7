import { createPersistedStore } from '@/lib/storage/persistedStore';

export const useCartStore = createPersistedStore<{
  lines: { variantId: string; quantity: number }[];
}>({ name: 'cart', scope: 'user', version: 1, initialState: { lines: [] } });

export function useCartCount(): number {
  return useCartStore(({ lines }) => lines.reduce((count, line) => count + line.quantity, 0));
}
