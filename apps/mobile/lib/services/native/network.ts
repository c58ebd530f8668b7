import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '../types';

// The reachability probe would contact a third party; failed API requests give the same answer.
NetInfo.configure({ reachabilityShouldRun: () => false });

function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  getIsOnline: async () => isOnline(await NetInfo.fetch()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
};
