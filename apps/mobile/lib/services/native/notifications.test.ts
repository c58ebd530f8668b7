import {
  getLastNotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => {
  const getLastResponse = jest.fn();
  return {
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    AndroidImportance: { DEFAULT: 5 },
    clearLastNotificationResponse: () => getLastResponse.mockReturnValue(null),
    getLastNotificationResponse: getLastResponse,
    requestPermissionsAsync: jest.fn(),
    SchedulableTriggerInputTypes: { DATE: 'date' },
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

test('push is unsupported without an EAS project id', () => {
  expect(notifications.isPushSupported).toBe(false);
});

test('the notification that launched the app is reported once', () => {
  const response: unknown = {
    notification: { request: { content: { data: { path: '/order/1' } } } },
  };
  jest.mocked(getLastNotificationResponse).mockReturnValue(response as NotificationResponse);
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/order/1']]);
});

test('the Android channels exist before the permission prompt', async () => {
  const createChannel = jest.mocked(setNotificationChannelAsync).mockClear();
  let channelIds: string[] | undefined;
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    channelIds = createChannel.mock.calls.map(([id]) => id);
    return { granted: true } as NotificationPermissionsStatus;
  });
  await notifications.permission.request();
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['reminders', 'default'] : []);
});

test('a reminder is scheduled for its date, with the path that a tap opens', async () => {
  const date = new Date('2027-02-01T09:00:00Z');
  await notifications.schedule({ id: 'a', title: 'Traps', body: 'Count', date, path: '/result/1' });
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Traps', body: 'Count', data: { path: '/result/1' } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});
