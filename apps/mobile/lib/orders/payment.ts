import { create } from 'zustand';

import { callApi } from '@/lib/api/client';
import { invalidateQuote } from '@/lib/cart/quote';
import { getServices } from '@/lib/services';

import { getOrderParams, invalidateOrders, storeOrder } from './queries';

type PaymentState = { orderId: string | null; isRunning: boolean; error: unknown };

// A store, because checkout starts the payment and the order's screen shows its progress.
const usePaymentStore = create<PaymentState>(() => ({
  orderId: null,
  isRunning: false,
  error: null,
}));

export function usePaymentState(orderId: string): Omit<PaymentState, 'orderId'> {
  const state = usePaymentStore();
  return state.orderId === orderId ? state : { isRunning: false, error: null };
}

/** Shows the provider's page, then fetches the outcome. `usePaymentState` reports a failure. */
export async function payOrder(orderId: string): Promise<void> {
  const current = usePaymentStore.getState();
  if (current.isRunning && current.orderId === orderId) return;
  usePaymentStore.setState({ orderId, isRunning: true, error: null });
  try {
    const { order, paymentUrl } = await callApi((api) =>
      api.POST('/orders/{order_id}/pay', getOrderParams(orderId)),
    );
    storeOrder(order);
    if (paymentUrl) await getServices().authSession.open(paymentUrl, `order/${orderId}`);
  } catch (error) {
    usePaymentStore.setState({ error });
  }
  await invalidateOrders();
  usePaymentStore.setState({ isRunning: false });
  // An unpaid order reserves stock and a refused one releases it.
  void invalidateQuote();
}
