import type { SavedAddress } from '@cranny/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';

export const addressKeys = { all: ['addresses'] as const };

/** The user's saved addresses, the last saved first. */
export function useAddressesQuery() {
  return useQuery({
    queryKey: addressKeys.all,
    queryFn: () => callApi((api) => api.GET('/addresses')),
    select: ({ items }) => items,
  });
}

/** Creates or replaces an address. The caller generates the id of a new one. */
export function useSaveAddressMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: SavedAddress) =>
      callApi((api) =>
        api.PUT('/addresses/{address_id}', { params: { path: { address_id: id } }, body }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressKeys.all }),
  });
}

export function useDeleteAddressMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      callApi((api) =>
        api.DELETE('/addresses/{address_id}', { params: { path: { address_id: id } } }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: addressKeys.all }),
  });
}
