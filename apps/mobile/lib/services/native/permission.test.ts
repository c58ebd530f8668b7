import type { PermissionResponse } from 'expo';

import { createPermission } from './permission';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true } as PermissionResponse;
const ASKABLE = { status: 'denied', granted: false, canAskAgain: true } as PermissionResponse;
const BLOCKED = { ...ASKABLE, canAskAgain: false };

test('a permission that was never requested is undetermined', async () => {
  const permission = createPermission('notifications', async () => ASKABLE, jest.fn());
  await expect(permission.get()).resolves.toBe('undetermined');
});

test.each([
  { answer: GRANTED, status: ASKABLE, expected: 'undetermined', name: 'an expired one-time grant' },
  { answer: ASKABLE, status: ASKABLE, expected: 'denied', name: 'a refusal on Android' },
  { answer: GRANTED, status: BLOCKED, expected: 'denied', name: 'a block by the system' },
  { answer: BLOCKED, status: GRANTED, expected: 'granted', name: 'a grant in the settings' },
])('after $name, the permission is $expected', async ({ answer, status, expected }) => {
  const permission = createPermission(
    'microphone',
    async () => status,
    async () => answer,
  );
  await permission.request();
  await expect(permission.get()).resolves.toBe(expected);
});
