import type { Permission, PermissionState } from '@/lib/services/types';

import { getPermissionKey, type PermissionName } from '../storageKeys';

export function createPermission(name: PermissionName): Permission {
  const key = getPermissionKey(name);

  async function get(): Promise<PermissionState> {
    return (localStorage.getItem(key) as PermissionState | null) ?? 'undetermined';
  }

  async function request(): Promise<PermissionState> {
    if ((await get()) === 'undetermined') localStorage.setItem(key, 'granted');
    return get();
  }

  return { get, request };
}
