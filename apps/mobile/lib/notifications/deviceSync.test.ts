import type { Notifications, PermissionState } from '@/lib/services/types';
import { switchUser, upgradeSession } from '@/lib/session/session';
import { mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';

import { syncDevice, useHasDeviceSyncFailed } from './deviceSync';
import { usePushStore } from './store';

const PUSH_TARGET = { pushToken: 'ExponentPushToken[test]', platform: 'ios' };

let permissionState: PermissionState;
let registration: unknown;

function provideNotifications({ isPushSupported = true } = {}) {
  const notifications = {
    isPushSupported,
    permission: { get: async () => permissionState },
    getPushTarget: async () => PUSH_TARGET,
  };
  provideTestServices({ notifications: notifications as Notifications });
}

function mockDeviceApi({ losesResponse = false } = {}) {
  return mockApi({
    'POST /auth/merge': () => ({}),
    'PUT /device': async (request) => {
      registration = await request.json();
      if (losesResponse) throw new TypeError('Network request failed');
      return {};
    },
    'DELETE /device': () => {
      registration = null;
      return {};
    },
  });
}

beforeEach(async () => {
  permissionState = 'granted';
  registration = null;
  provideNotifications();
  await switchUser(`token of ${expect.getState().currentTestName}`);
  usePushStore.setState({ notifyOrders: true });
});

test('the registration holds the push token and both toggles', async () => {
  mockDeviceApi();
  await syncDevice();
  expect(registration).toEqual({ ...PUSH_TARGET, notifyOrders: true, notifyAppointments: false });
});

test('an unchanged registration is sent once', async () => {
  const requests = mockDeviceApi();
  await Promise.all([syncDevice(), syncDevice()]);
  expect(requests.filter((key) => key === 'PUT /device')).toHaveLength(1);
});

test('a sign-in registers the phone again', async () => {
  const requests = mockDeviceApi();
  await syncDevice();
  await upgradeSession('account-token');
  await syncDevice();
  expect(requests.filter((key) => key === 'PUT /device')).toHaveLength(2);
});

test('a revoked permission removes the registration', async () => {
  mockDeviceApi();
  await syncDevice();
  permissionState = 'denied';
  await syncDevice();
  expect(registration).toBeNull();
});

test('switching off removes a registration whose response was lost', async () => {
  mockDeviceApi({ losesResponse: true });
  await syncDevice();
  expect(useHasDeviceSyncFailed.getState()).toBe(true);
  usePushStore.setState({ notifyOrders: false });
  await syncDevice();
  expect(registration).toBeNull();
});

test('a build without push support sends nothing', async () => {
  provideNotifications({ isPushSupported: false });
  const requests = mockDeviceApi();
  await syncDevice();
  expect(requests).toEqual([]);
});
