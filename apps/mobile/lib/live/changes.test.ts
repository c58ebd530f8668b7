import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { orderKeys } from '@/lib/orders/queries';
import { queryClient } from '@/lib/query/client';
import { provideTestServices } from '@/tests/services';

import { applyChange } from './changes';

test('a change during the first fetch of a query is fetched afterwards', async () => {
  provideTestServices();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const observer = new QueryObserver(queryClient, {
    queryKey: orderKeys.all,
    queryFn,
    meta: { persist: false },
  });
  const unsubscribe = observer.subscribe(() => {});

  applyChange({ resource: 'order', id: 'order-1' });

  await waitFor(() => expect(queryClient.getQueryData(orderKeys.all)).toBe('after'));
  unsubscribe();
  queryClient.clear();
});
