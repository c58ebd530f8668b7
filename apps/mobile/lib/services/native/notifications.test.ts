import {
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => {
  const getLastResponse = jest.fn();
  return {
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    clearLastNotificationResponse: () => getLastResponse.mockReturnValue(null),
    getLastNotificationResponse: getLastResponse,
    getPermissionsAsync: jest.fn(),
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

test.each([
  { canAskAgain: true, expected: 'undetermined' },
  { canAskAgain: false, expected: 'denied' },
])('a denial with canAskAgain=$canAskAgain is $expected', async ({ canAskAgain, expected }) => {
  const response = { status: 'denied', granted: false, canAskAgain };
  jest.mocked(getPermissionsAsync).mockResolvedValue(response as NotificationPermissionsStatus);
  await expect(notifications.permission.get()).resolves.toBe(expected);
});
