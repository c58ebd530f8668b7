import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from '../types';

type PermissionCall = () => Promise<PermissionResponse>;

function toPermissionState({ granted, status }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'undetermined';
}

/** Adapts the pair of permission functions that each Expo module exports. */
export function createPermission(get: PermissionCall, request: PermissionCall): Permission {
  return {
    get: async () => toPermissionState(await get()),
    request: async () => toPermissionState(await request()),
  };
}
