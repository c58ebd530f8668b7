import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/query/client';
import { mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { ProductGrid } from './ProductGrid';
import { ShopScreen } from './ShopScreen';

jest.mock('./ProductGrid', () => ({ ProductGrid: jest.fn(), ProductGridSkeleton: jest.fn() }));

test('a keystroke does not re-render the grid', async () => {
  provideTestServices();
  const emptyPage = { items: [], nextCursor: null };
  mockApi({ 'GET /products': () => emptyPage, 'GET /pests': () => emptyPage });
  render(
    <QueryClientProvider client={queryClient}>
      <ShopScreen />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(ProductGrid).toHaveBeenCalled(), { timeout: 20_000 });
  jest.mocked(ProductGrid).mockClear();
  fireEvent.changeText(screen.getByLabelText(i18n.t('shop:search.label')), 'moth');
  expect(screen.getByDisplayValue('moth')).toBeOnTheScreen();
  expect(ProductGrid).not.toHaveBeenCalled();
});
