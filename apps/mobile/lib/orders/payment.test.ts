import { renderHook } from '@testing-library/react-native';

import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';
import { createOrder } from '@/tests/shop';

import { payOrder, usePaymentState } from './payment';

const PAYMENT_URL = 'https://pay.example/session';

function mockPayment(respond: () => unknown) {
  const open = jest.fn(async () => {});
  provideTestServices({ authSession: { open } });
  mockApi({ 'POST /orders/order-1/pay': respond });
  return open;
}

test('a double tap opens the provider’s page once, with the order as its return route', async () => {
  const open = mockPayment(() => ({ paymentUrl: PAYMENT_URL, order: createOrder() }));
  await Promise.all([payOrder('order-1'), payOrder('order-1')]);
  expect(open.mock.calls).toEqual([[PAYMENT_URL, 'order/order-1']]);
});

test('an order that is already paid opens no page', async () => {
  const open = mockPayment(() => ({ paymentUrl: null, order: createOrder({ status: 'paid' }) }));
  await payOrder('order-1');
  expect(open).not.toHaveBeenCalled();
});

test('a provider failure is reported and allows another try', async () => {
  mockPayment(() => createErrorResponse(503, 'payment_unavailable'));
  await payOrder('order-1');
  const { result } = renderHook(() => usePaymentState('order-1'));
  expect(result.current).toMatchObject({
    isRunning: false,
    error: { code: 'payment_unavailable' },
  });
});
