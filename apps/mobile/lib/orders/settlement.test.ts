import type { OrderStatus } from '@cranny/api-client';

import { useCartStore } from '@/lib/cart/store';
import { provideTestServices } from '@/tests/services';
import { createCartLine, createOrder } from '@/tests/shop';

import { settleOrder } from './settlement';

function getQuantity() {
  return useCartStore.getState().lines[0]?.quantity;
}

beforeEach(() => {
  provideTestServices();
  const pendingOrder = { id: 'order-1', requestKey: '{}' };
  useCartStore.setState({ lines: [createCartLine(5)], pendingOrder });
});

test.each<[OrderStatus, number]>([
  ['pending_payment', 5],
  ['payment_failed', 5],
  ['cancelled', 5],
  ['paid', 3],
  ['shipped', 3],
  ['delivered', 3],
])('an order of 2 with status %s leaves %i of 5 in the cart', (status, expectedQuantity) => {
  settleOrder(createOrder({ status }));
  expect(getQuantity()).toBe(expectedQuantity);
});

test('a paid order that is seen twice is subtracted once', () => {
  settleOrder(createOrder({ status: 'paid' }));
  settleOrder(createOrder({ status: 'paid' }));
  expect(getQuantity()).toBe(3);
});

test('an order that was not made from this cart leaves it unchanged', () => {
  settleOrder(createOrder({ id: 'order-2', status: 'paid' }));
  expect(getQuantity()).toBe(5);
});
