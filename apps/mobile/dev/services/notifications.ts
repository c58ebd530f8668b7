import type { LocalNotification, Notifications } from '@/lib/services/types';

import { SCHEDULED_NOTIFICATIONS_KEY } from '../storageKeys';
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
};
