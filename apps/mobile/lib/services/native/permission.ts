import type { PermissionResponse } from 'expo';

import { createPersistedStore } from '@/lib/storage/persistedStore';

import type { Permission, PermissionState } from '../types';

type PermissionName = 'camera' | 'microphone' | 'notifications';
type PermissionCall = () => Promise<PermissionResponse>;

/**
 * Whether the user refused the latest prompt. Android's `denied` status does not tell: it also
 * follows an expired one-time grant or an automatic reset, and precedes the notification prompt.
 */
const useRefusalStore = createPersistedStore<Partial<Record<PermissionName, boolean>>>({
  name: 'permissionRefusals',
  scope: 'device',
  version: 1,
  initialState: {},
});

/** Adapts the pair of permission functions that each Expo module exports. */
export function createPermission(
  name: PermissionName,
  getResponse: PermissionCall,
  showPrompt: PermissionCall,
): Permission {
  return {
    async get(): Promise<PermissionState> {
      const { granted, canAskAgain } = await getResponse();
      if (granted) {
        useRefusalStore.setState({ [name]: false });
        return 'granted';
      }
      return canAskAgain && !useRefusalStore.getState()[name] ? 'undetermined' : 'denied';
    },
    async request(): Promise<PermissionState> {
      const { granted } = await showPrompt();
      useRefusalStore.setState({ [name]: !granted });
      return granted ? 'granted' : 'denied';
    },
  };
}
