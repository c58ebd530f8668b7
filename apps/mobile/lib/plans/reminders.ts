import type { Result } from '@cranny/api-client';

import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import type { LocalNotification } from '@/lib/services/types';
import { registerUserDataResetter } from '@/lib/session/resetters';
import { createPersistedStore } from '@/lib/storage/persistedStore';

const REMINDER_HOUR = 18;
const ID_PREFIX = 'check-';
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

/** The plans for which the user switched reminders on, on this phone. */
export const useReminderStore = createPersistedStore<{ planIds: string[] }>({
  name: 'reminders',
  scope: 'user',
  version: 1,
  initialState: { planIds: [] },
});

export function setRemindersEnabled(planId: string, isEnabled: boolean): void {
  useReminderStore.setState(({ planIds }) => {
    const otherIds = planIds.filter((id) => id !== planId);
    return { planIds: isEnabled ? [...otherIds, planId] : otherIds };
  });
}

/** REMINDER_HOUR on the check's day, or its next occurrence when that time has passed. */
export function getReminderDate(checkTime: string, now: Date): Date {
  const date = new Date(Math.max(Date.parse(checkTime), now.getTime()));
  date.setHours(REMINDER_HOUR, 0, 0, 0);
  if (date <= now) date.setDate(date.getDate() + 1);
  return date;
}

/** The text shows on the lock screen, so it never names the pest. */
export function buildReminders(results: Result[], now: Date): LocalNotification[] {
  const reminders = results.flatMap(({ id, plan }) => {
    const checkTimes = plan.followUp?.checkTimes ?? [];
    const timestamps = new Set(checkTimes.map((time) => getReminderDate(time, now).getTime()));
    return [...timestamps].map((timestamp) => ({
      id: `${ID_PREFIX}${plan.id}-${timestamp}`,
      title: i18n.t('plan:reminders.notificationTitle'),
      body: i18n.t('plan:reminders.notificationBody'),
      date: new Date(timestamp),
      path: `/result/${id}`,
    }));
  });
  return reminders.sort((a, b) => a.date.getTime() - b.date.getTime()).slice(0, MAX_REMINDER_COUNT);
}

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Makes `reminders` the whole schedule. Calls run in order, so the latest one wins. */
export function replaceReminders(reminders: LocalNotification[]): Promise<void> {
  const replacement = lastReplacement.then(async () => {
    const { notifications } = getServices();
    const expectedIds = new Set(reminders.map(({ id }) => id));
    for (const id of await notifications.listScheduledIds()) {
      if (id.startsWith(ID_PREFIX) && !expectedIds.has(id)) await notifications.cancel(id);
    }
    for (const reminder of reminders) await notifications.schedule(reminder);
  });
  lastReplacement = Promise.allSettled([replacement]);
  return replacement;
}

registerUserDataResetter(() => replaceReminders([]));
