import { getServices } from '@/lib/services';
import { usePermission } from '@/lib/services/usePermission';

import { syncDevice } from './deviceSync';
import { usePushStore, type PushTopic } from './store';

export function usePushSettings() {
  const { permission, isPushSupported } = getServices().notifications;
  const { state, request } = usePermission('notifications', permission);
  const topics = usePushStore();

  function isEnabled(topic: PushTopic): boolean {
    return isPushSupported && state === 'granted' && topics[topic];
  }

  /** Asks for the permission when needed. Resolves to whether the topic is now on. */
  async function setEnabled(topic: PushTopic, shouldEnable: boolean): Promise<boolean> {
    const value = shouldEnable && (await request()) === 'granted';
    usePushStore.setState({ [topic]: value });
    void syncDevice();
    return value;
  }

  return { isSupported: isPushSupported, isDenied: state === 'denied', isEnabled, setEnabled };
}
