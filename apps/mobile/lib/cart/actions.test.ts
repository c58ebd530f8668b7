import { createCartLine, createItem, createOrder } from '@/tests/shop';

import { addToCart, completePendingOrder, MAX_LINE_COUNT, setQuantity } from './actions';
import { useCartStore } from './store';

function getQuantities() {
  return Object.fromEntries(
    useCartStore.getState().lines.map(({ variantId, quantity }) => [variantId, quantity]),
  );
}

beforeEach(() => useCartStore.setState({ lines: [] }));

test('adding a variant twice makes one line', () => {
  addToCart(createItem(), 2);
  addToCart(createItem(), 3);
  expect(getQuantities()).toEqual({ 'moth-trap-2': 5 });
});

test.each([
  { stock: 100, inCart: 18, expectedCount: 2 },
  { stock: 100, inCart: 20, expectedCount: 0 },
  { stock: 4, inCart: 3, expectedCount: 1 },
  { stock: 2, inCart: 3, expectedCount: 0 },
])('with stock $stock and $inCart in the cart, adding 5 adds $expectedCount', (example) => {
  useCartStore.setState({ lines: [createCartLine(example.inCart)] });
  expect(addToCart(createItem({ stock: example.stock }), 5)).toBe(example.expectedCount);
  expect(getQuantities()).toEqual({ 'moth-trap-2': example.inCart + example.expectedCount });
});

test('a full cart takes no further line', () => {
  for (let index = 0; index < MAX_LINE_COUNT; index++)
    addToCart(createItem({ id: `v${index}` }), 1);
  expect(addToCart(createItem(), 1)).toBe(0);
});

test('a quantity of 0 removes the line', () => {
  addToCart(createItem(), 1);
  setQuantity('moth-trap-2', 0);
  expect(getQuantities()).toEqual({});
});

test('completing an order keeps what was added after ordering', () => {
  addToCart(createItem(), 3);
  addToCart(createItem({ id: 'jar-1' }), 1);
  completePendingOrder(createOrder());
  expect(getQuantities()).toEqual({ 'moth-trap-2': 1, 'jar-1': 1 });
});
