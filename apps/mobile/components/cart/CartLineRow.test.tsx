import type { QuoteLine } from '@cranny/api-client';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { useCartStore } from '@/lib/cart/store';
import { provideTestServices } from '@/tests/services';
import { createCartLine, createItem } from '@/tests/shop';

import { CartLineRow } from './CartLineRow';

/** Renders a line of 3 items at €6.00 each, against a quote with `overrides`. */
function renderLine(overrides: Partial<QuoteLine>) {
  const line = createCartLine(3);
  const quoteLine: QuoteLine = {
    ...line,
    availability: 'available',
    availableQuantity: 3,
    unitPriceCents: 600,
    lineTotalCents: 1800,
    ...overrides,
  };
  provideTestServices();
  useCartStore.setState({ lines: [line] });
  render(<CartLineRow line={line} quoteLine={quoteLine} />);
}

test('a changed price is stated', () => {
  renderLine({ item: createItem({ effectivePriceCents: 750 }) });
  expect(screen.getByText('The price has changed from €6.00 to €7.50.')).toBeOnTheScreen();
});

test('short stock offers the available quantity', () => {
  renderLine({ availability: 'short_stock', availableQuantity: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Reduce to 2' }));
  expect(useCartStore.getState().lines).toMatchObject([{ quantity: 2 }]);
});

test('a product that left the catalogue keeps its name', () => {
  renderLine({ availability: 'unavailable', availableQuantity: 0, item: null });
  expect(screen.getByText('Moth trap')).toBeOnTheScreen();
  expect(screen.getByText('This is no longer sold.')).toBeOnTheScreen();
});

test('a total that was quoted for another quantity is not shown', () => {
  renderLine({ quantity: 2, lineTotalCents: 1200 });
  expect(screen.queryByText('€12.00')).toBeNull();
});
