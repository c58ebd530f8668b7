import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './boundedStorage';

function createStorage() {
  return createBoundedStorage({
    keyPrefix: 'cache',
    maxValueBytes: 4,
    maxTotalBytes: 8,
    pinnedKeys: ['cache-pinned'],
  });
}

beforeEach(() => AsyncStorage.clear());

test('a value over the byte limit replaces its predecessor with nothing', async () => {
  const storage = createStorage();
  await storage.setItem('cache-a', 'aaa');
  await storage.setItem('cache-a', 'äää');
  expect(await storage.getItem('cache-a')).toBeNull();
});

test('the oldest write is evicted when the total exceeds the limit', async () => {
  const storage = createStorage();
  for (const key of ['cache-a', 'cache-b', 'cache-a', 'cache-c'])
    await storage.setItem(key, '1234');
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache-a', 'cache-c']);
});

test('a pinned value stays although it is the oldest', async () => {
  const storage = createStorage();
  for (const key of ['cache-pinned', 'cache-a', 'cache-b']) await storage.setItem(key, '1234');
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache-pinned', 'cache-b']);
});

test('clearing leaves keys with another prefix', async () => {
  const storage = createStorage();
  await AsyncStorage.setItem('outbox', 'kept');
  await storage.setItem('cache-a', '1');
  await storage.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox']);
});
