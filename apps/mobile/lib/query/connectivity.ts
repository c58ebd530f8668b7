import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/lib/services';

/** Reports the network and foreground state to react-query, which otherwise assumes both. */
export async function startConnectivityTracking(): Promise<void> {
  const { network } = getServices();
  onlineManager.setOnline(await network.getIsOnline());
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
