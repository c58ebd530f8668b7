import { create } from 'zustand';

import { callApi } from '@/lib/api/client';
import { getServices } from '@/lib/services';
import { ensureToken } from '@/lib/session/session';

import { usePushStore } from './store';

export const useHasDeviceSyncFailed = create(() => false);

let lastSync: Promise<void> = Promise.resolve();
/** Identifies the registration that the server confirmed in this run of the app. */
let confirmedKey: string | null = null;

/** Makes the server's push registration match the toggles. Calls run in order and never reject. */
export function syncDevice(): Promise<void> {
  lastSync = lastSync.then(updateRegistration).then(
    () => useHasDeviceSyncFailed.setState(false),
    () => useHasDeviceSyncFailed.setState(true),
  );
  return lastSync;
}

async function updateRegistration(): Promise<void> {
  const { notifications } = getServices();
  const { notifyOrders, notifyAppointments, isRegistered } = usePushStore.getState();
  const shouldRegister =
    notifications.isPushSupported &&
    (notifyOrders || notifyAppointments) &&
    (await notifications.permission.get()) === 'granted';
  if (shouldRegister) await registerDevice({ notifyOrders, notifyAppointments });
  else if (isRegistered) await unregisterDevice();
}

async function registerDevice(topics: {
  notifyOrders: boolean;
  notifyAppointments: boolean;
}): Promise<void> {
  const key = JSON.stringify([await ensureToken(), topics]);
  if (key === confirmedKey) return;
  const target = await getServices().notifications.getPushTarget();
  // The request can take effect even if its response is lost.
  confirmedKey = null;
  usePushStore.setState({ isRegistered: true });
  await callApi((api) => api.PUT('/device', { body: { ...target, ...topics } }));
  confirmedKey = key;
}

async function unregisterDevice(): Promise<void> {
  confirmedKey = null;
  await callApi((api) => api.DELETE('/device'));
  usePushStore.setState({ isRegistered: false });
}
