import type { PermissionResponse } from 'expo';

import { createPermission } from './permission';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true } as PermissionResponse;
const ASKABLE = { status: 'denied', granted: false, canAskAgain: true } as PermissionResponse;
const BLOCKED = { ...ASKABLE, canAskAgain: false };

/** Answers the prompt with `response`, and returns the mock that reports the later status. */
async function answerPrompt(response: PermissionResponse) {
  const getResponse = jest.fn(async () => response);
  const permission = createPermission('microphone', getResponse, async () => response);
  await permission.request();
  return { permission, getResponse };
}

test('a permission that was never requested is undetermined', async () => {
  const permission = createPermission('notifications', async () => ASKABLE, jest.fn());
  await expect(permission.get()).resolves.toBe('undetermined');
});

test('an expired one-time grant can be requested again', async () => {
  const { permission, getResponse } = await answerPrompt(GRANTED);
  getResponse.mockResolvedValue(ASKABLE);
  await expect(permission.get()).resolves.toBe('undetermined');
});

test('a refused prompt stays denied although Android would ask again', async () => {
  const { permission } = await answerPrompt(ASKABLE);
  await expect(permission.get()).resolves.toBe('denied');
});

test('a permission that the system blocks is denied', async () => {
  const { permission, getResponse } = await answerPrompt(GRANTED);
  getResponse.mockResolvedValue(BLOCKED);
  await expect(permission.get()).resolves.toBe('denied');
});

test('a grant in the settings overrides a refusal', async () => {
  const { permission, getResponse } = await answerPrompt(BLOCKED);
  getResponse.mockResolvedValue(GRANTED);
  await expect(permission.get()).resolves.toBe('granted');
});
