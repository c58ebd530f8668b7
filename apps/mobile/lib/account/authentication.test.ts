import { useCartStore } from '@/lib/cart/store';
import { ensureToken, switchUser } from '@/lib/session/session';
import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';
import { createCartLine } from '@/tests/shop';

import { deleteAccount, signIn, signOut } from './authentication';

beforeEach(async () => {
  provideTestServices();
  await switchUser('first-token');
  useCartStore.setState({ lines: [createCartLine()] });
});

test('a wrong code leaves the session unchanged', async () => {
  mockApi({ 'POST /auth/verify': () => createErrorResponse(422, 'invalid_code') });
  const attempt = signIn({ email: 'user@example.com', code: '000000' });
  await expect(attempt).rejects.toMatchObject({ code: 'invalid_code' });
  await expect(ensureToken()).resolves.toBe('first-token');
});

test('a sign-out erases the user’s data', async () => {
  mockApi({ 'POST /auth/sign-out': () => ({}) });
  await signOut();
  expect(useCartStore.getState().lines).toEqual([]);
});

test('a failed deletion erases nothing', async () => {
  mockApi({ 'DELETE /account': () => createErrorResponse(503, 'service_unavailable') });
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(useCartStore.getState().lines).toHaveLength(1);
});

test('a deletion repeated after a lost response completes', async () => {
  mockApi({ 'DELETE /account': () => createErrorResponse(401, 'unauthorized') });
  await deleteAccount();
  expect(useCartStore.getState().lines).toEqual([]);
});
