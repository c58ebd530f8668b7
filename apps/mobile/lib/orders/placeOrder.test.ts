import type { Order } from '@cranny/api-client';

import { useCartStore } from '@/lib/cart/store';
import { switchUser } from '@/lib/session/session';
import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';
import { ADDRESS, createCartLine, createOrder } from '@/tests/shop';

import { placeOrder, type OrderRequest } from './placeOrder';

const REQUEST: OrderRequest = {
  lines: [{ variantId: 'moth-trap-2', quantity: 2 }],
  address: ADDRESS,
  email: 'buyer@example.com',
  expectedTotalCents: 1695,
};

type Handlers = Parameters<typeof mockApi>[0];

/** Mocks the API with a `POST /orders` that echoes the id, and returns the requests received. */
function mockOrderApi(handlers: Handlers = {}) {
  return mockApi({
    'POST /orders': async (request) => createOrder({ id: (await request.json()).id }),
    ...handlers,
  });
}

/** Leaves `order-1` pending for `REQUEST`, as an earlier run of the app would. */
function mockPendingOrder(overrides: Partial<Order>) {
  useCartStore.setState({ pendingOrder: { id: 'order-1', requestKey: JSON.stringify(REQUEST) } });
  return mockOrderApi({
    'GET /orders/order-1': () => createOrder(overrides),
    'POST /orders/order-1/cancel': () => createOrder({ status: 'cancelled', canPay: false }),
  });
}

beforeEach(async () => {
  provideTestServices();
  await switchUser(null);
  useCartStore.setState({ lines: [createCartLine(2)] });
});

test('a double tap sends one request', async () => {
  const requests = mockOrderApi();
  await Promise.all([placeOrder(REQUEST), placeOrder(REQUEST)]);
  expect(requests.filter((key) => key === 'POST /orders')).toHaveLength(1);
});

test('a retry after a failed request sends the same id', async () => {
  mockOrderApi({ 'POST /orders': () => createErrorResponse(503, 'service_unavailable') });
  await expect(placeOrder(REQUEST)).rejects.toMatchObject({ status: 503 });
  const firstId = useCartStore.getState().pendingOrder?.id;
  mockOrderApi();
  expect((await placeOrder(REQUEST)).id).toBe(firstId);
});

test('an unchanged cart reuses its refused order', async () => {
  mockPendingOrder({ status: 'payment_failed' });
  expect((await placeOrder(REQUEST)).id).toBe('order-1');
});

test('a changed request cancels the unpaid order, then creates another', async () => {
  const requests = mockPendingOrder({ status: 'pending_payment' });
  const order = await placeOrder({ ...REQUEST, email: 'other@example.com' });
  expect(requests.slice(-2)).toEqual(['POST /orders/order-1/cancel', 'POST /orders']);
  expect(order.id).not.toBe('order-1');
});

test('an expired order is replaced', async () => {
  mockPendingOrder({ status: 'cancelled', canPay: false });
  expect((await placeOrder(REQUEST)).id).not.toBe('order-1');
});

test('an order that turns out to be paid is neither cancelled nor repeated', async () => {
  const requests = mockPendingOrder({ status: 'paid', canPay: false });
  const order = await placeOrder({ ...REQUEST, email: 'other@example.com' });
  expect(order).toMatchObject({ id: 'order-1', status: 'paid' });
  expect(requests.filter((key) => key.startsWith('POST /orders'))).toEqual([]);
});
