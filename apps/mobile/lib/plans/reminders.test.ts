import type { LocalNotification, Notifications } from '@/lib/services/types';
import { switchUser } from '@/lib/session/session';
import { createFollowUp, createPlan, createResult } from '@/tests/plans';
import { provideTestServices } from '@/tests/services';

import { buildReminders, getReminderDate, replaceReminders } from './reminders';

const NOW = createMarchDate(8, 9);
const scheduled = new Map<string, LocalNotification>();

function createMarchDate(day: number, hour: number): Date {
  return new Date(2027, 2, day, hour);
}

function buildRemindersForDays(days: number[]): LocalNotification[] {
  const checkTimes = days.map((day) => createMarchDate(day, 3).toISOString());
  const plan = createPlan({ followUp: createFollowUp({ checkTimes }) });
  return buildReminders([createResult({ plan })], NOW);
}

beforeEach(() => {
  scheduled.clear();
  const notifications: Partial<Notifications> = {
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
  };
  provideTestServices({ notifications: notifications as Notifications });
});

test.each([
  ['a check at night', createMarchDate(15, 3), NOW, createMarchDate(15, 18)],
  [
    'a check after the change to summer time',
    createMarchDate(30, 23),
    NOW,
    createMarchDate(30, 18),
  ],
  ['an overdue check', createMarchDate(1, 3), NOW, createMarchDate(8, 18)],
  ['a check due tonight', createMarchDate(8, 22), createMarchDate(8, 20), createMarchDate(9, 18)],
])('the reminder for %s is at 18:00', (_name, checkDate, now, expectedDate) => {
  expect(getReminderDate(checkDate.toISOString(), now)).toEqual(expectedDate);
});

test('a reminder does not name the pest', () => {
  const [reminder] = buildRemindersForDays([15]);
  expect(reminder).toMatchObject({ title: 'Time for a quick check', path: '/result/result-1' });
  expect(JSON.stringify(reminder)).not.toMatch(/moth|Tineola|trap/i);
});

test('several overdue checks share one reminder', () => {
  expect(buildRemindersForDays([1, 4])).toHaveLength(1);
});

test('a long schedule keeps the 60 earliest reminders', () => {
  const reminders = buildRemindersForDays(Array.from({ length: 80 }, (_, index) => 88 - index));
  expect(reminders).toHaveLength(60);
  expect(reminders[0]?.date).toEqual(createMarchDate(9, 18));
});

test('a changed plan cancels the reminders that it no longer has', async () => {
  void replaceReminders(buildRemindersForDays([15, 22]));
  await replaceReminders(buildRemindersForDays([22]));
  expect([...scheduled.values()].map(({ date }) => date)).toEqual([createMarchDate(22, 18)]);
});

test('signing out cancels every reminder', async () => {
  await replaceReminders(buildRemindersForDays([15, 22]));
  await switchUser(null);
  expect(scheduled.size).toBe(0);
});
