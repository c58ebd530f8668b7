import AsyncStorage from '@react-native-async-storage/async-storage';

import { callApi } from '@/lib/api/client';
import { useCartStore } from '@/lib/cart/store';
import { queryClient } from '@/lib/query/client';
import { updateSettings } from '@/lib/settings';
import { loadPersistedStores } from '@/lib/storage/persistedStore';
import { createErrorResponse, mockApi } from '@/tests/api';
import { provideTestServices } from '@/tests/services';
import { createCartLine } from '@/tests/shop';

import { ensureToken, restoreSession, switchUser, upgradeSession } from './session';

const CART_LINES = [createCartLine()];

function getPests() {
  return callApi((api) => api.GET('/pests'));
}

beforeEach(async () => {
  provideTestServices();
  await switchUser(null);
});

test('concurrent first requests create one guest', async () => {
  const requests = mockApi({ 'GET /pests': () => ({ items: [] }) });
  await Promise.all([getPests(), getPests()]);
  expect(requests.filter((key) => key === 'POST /auth/guest')).toHaveLength(1);
});

test('a guest is created once the server becomes reachable', async () => {
  mockApi({ 'POST /auth/guest': () => Promise.reject(new TypeError('Network request failed')) });
  await expect(ensureToken()).rejects.toMatchObject({ code: 'unreachable' });
  mockApi({});
  await expect(ensureToken()).resolves.toBe('guest-token-1');
});

test('a changed language reaches the account before the next request', async () => {
  const requests = mockApi({ 'GET /pests': () => ({ items: [] }) });
  await getPests();
  requests.length = 0;
  updateSettings({ language: 'de' });
  await getPests();
  expect(requests).toEqual(['PATCH /account', 'GET /pests']);
});

test('a revoked token erases the previous user’s data', async () => {
  mockApi({ 'GET /pests': () => createErrorResponse(401, 'unauthorized') });
  useCartStore.setState({ lines: CART_LINES });
  queryClient.setQueryData(['account'], { email: 'ada@example.com' });
  await expect(getPests()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useCartStore.getState().lines).toEqual([]);
  expect(queryClient.getQueryData(['account'])).toBeUndefined();
});

test('switching user erases a store whose module is not loaded', async () => {
  await AsyncStorage.setItem('cranny.store.user.unloaded', '{"state":{},"version":1}');
  await loadPersistedStores();
  await switchUser('other-token');
  expect(await AsyncStorage.getItem('cranny.store.user.unloaded')).toBeNull();
});

test('signing in keeps the cart', async () => {
  useCartStore.setState({ lines: CART_LINES });
  await upgradeSession('account-token');
  expect(useCartStore.getState().lines).toEqual(CART_LINES);
});

test('a merge whose response was lost is repeated before the next request', async () => {
  const merge = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  const requests = mockApi({
    'POST /auth/merge': merge.mockResolvedValue({}),
    'GET /pests': () => ({ items: [] }),
  });
  await ensureToken();
  await upgradeSession('account-token');
  await expect(getPests()).rejects.toMatchObject({ code: 'unreachable' });
  await getPests();
  await getPests();
  expect(requests.filter((key) => key !== 'PATCH /account')).toEqual([
    'POST /auth/guest',
    'POST /auth/merge',
    'POST /auth/merge',
    'GET /pests',
    'GET /pests',
  ]);
});

test('a guest token rejected after signing in does not end the session', async () => {
  mockApi({
    async 'GET /pests'() {
      await upgradeSession('account-token');
      return createErrorResponse(401, 'unauthorized');
    },
  });
  await expect(getPests()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(ensureToken()).resolves.toBe('account-token');
});

test('stored user data is erased when its token cannot be read', async () => {
  await upgradeSession('account-token');
  useCartStore.setState({ lines: CART_LINES });
  const { secureStorage } = provideTestServices();
  secureStorage.getItem = () => Promise.reject(new Error('Decryption failed'));
  await restoreSession();
  expect(useCartStore.getState().lines).toEqual([]);
});
