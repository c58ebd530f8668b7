import type { Schemas } from '@cranny/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';

export const accountKeys = { user: ['account'] as const };

export function useAccountQuery() {
  return useQuery({
    queryKey: accountKeys.user,
    queryFn: () => callApi((api) => api.GET('/account')),
  });
}

/** Language and country are not set here: `updateSettings` stores and synchronises them. */
export function useUpdateAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Omit<Schemas['AccountIn'], 'locale' | 'country'>) =>
      callApi((api) => api.PATCH('/account', { body })),
    onSuccess: (user) => queryClient.setQueryData(accountKeys.user, user),
  });
}
