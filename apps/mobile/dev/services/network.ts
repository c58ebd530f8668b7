import type { Network } from '@/lib/services/types';

export const network: Network = {
  getIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), controller);
    }
    return () => controller.abort();
  },
};
