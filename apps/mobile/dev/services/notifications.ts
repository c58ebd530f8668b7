import { randomUUID } from 'expo-crypto';

import type { LocalNotification, Notifications } from '@/lib/services/types';

import { PUSH_TOKEN_KEY, SCHEDULED_NOTIFICATIONS_KEY, TAPPED_PATH_KEY } from '../storageKeys';
import { createPermission } from './permission';

type StoredNotification = Omit<LocalNotification, 'date'> & { date: string };

function loadScheduled(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY) ?? '[]');
}

function replaceScheduled(id: string, replacements: LocalNotification[]): void {
  const others = loadScheduled().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify([...others, ...replacements]));
}

// A browser cannot schedule notifications, so the schedule is only recorded. Tests read it.
export const notifications: Notifications = {
  permission: createPermission('notifications'),
  listScheduledIds: async () => loadScheduled().map(({ id }) => id),
  schedule: async (notification) => replaceScheduled(notification.id, [notification]),
  cancel: async (id) => replaceScheduled(id, []),
  dismissAll: async () => {},
  isPushSupported: true,
  async getPushTarget() {
    const pushToken = localStorage.getItem(PUSH_TOKEN_KEY) ?? `ExponentPushToken[${randomUUID()}]`;
    localStorage.setItem(PUSH_TOKEN_KEY, pushToken);
    return { pushToken, platform: 'android' };
  },
  subscribeToTaps(listener) {
    function reportTap() {
      const path = localStorage.getItem(TAPPED_PATH_KEY);
      localStorage.removeItem(TAPPED_PATH_KEY);
      if (path !== null) listener(path);
    }

    reportTap();
    window.addEventListener('focus', reportTap);
    return () => window.removeEventListener('focus', reportTap);
  },
};
