import { createPersistedStore } from '@/lib/storage/persistedStore';

export const PUSH_TOPICS = ['notifyOrders', 'notifyAppointments'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

export const usePushStore = createPersistedStore({
  name: 'push',
  scope: 'user',
  version: 1,
  initialState: {
    notifyOrders: false,
    notifyAppointments: false,
    hasAnsweredOffer: false,
    /** Whether the server can have a registration of this phone. */
    isRegistered: false,
  },
});
