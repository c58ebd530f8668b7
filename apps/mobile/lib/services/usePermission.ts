import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/lib/query/client';

import type { Permission, PermissionState } from './types';

/** Tracks a permission, and reads it again when the app returns from the system settings. */
export function usePermission(name: string, permission: Permission) {
  const queryKey = ['permissions', name];
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => permission.get(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });

  async function request(): Promise<PermissionState> {
    const result = await permission.request();
    queryClient.setQueryData(queryKey, result);
    return result;
  }

  return { state, request };
}
