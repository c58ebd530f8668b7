import type { Order } from '@cranny/api-client';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useCartStore } from '@/lib/cart/store';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { useOrderQuery } from './queries';
import { useConfirmationStore } from './settlement';

/** The unpaid order that was made from the cart. Fetching it as paid settles the cart. */
export function usePendingOrder(): Order | undefined {
  return useOrderQuery(useCartStore((state) => state.pendingOrder?.id)).data;
}

/** Learns of a payment that ended while its screen, or the whole app, was closed. */
export function usePaymentRecovery(): void {
  const pathname = usePathname();
  usePendingOrder();
  useEffect(
    () =>
      useConfirmationStore.subscribe(({ order }) => {
        if (!order || pathname === `/order/${order.id}`) return;
        showToast(i18n.t('orders:confirmation.toast', { number: order.number }), {
          label: i18n.t('orders:confirmation.view'),
          onPress: () => router.navigate(`/order/${order.id}`),
        });
      }),
    [pathname],
  );
}
