import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDraft } from '@/lib/conversations/drafts';
import type { Photos } from '@/lib/services/types';
import { switchUser } from '@/lib/session/session';
import { loadPersistedStores } from '@/lib/storage/persistedStore';
import { createPendingFiles } from '@/tests/pendingFiles';
import { provideTestServices } from '@/tests/services';

import { attachPhotos, recoverInterruptedPicker } from './attachments';

const CHAT = 'chat-1';

async function providePhotos(photos: Partial<Photos>) {
  provideTestServices({
    pendingFiles: createPendingFiles(),
    photos: { encodeForUpload: async (uri) => uri, ...photos } as Photos,
  });
  await switchUser('token');
}

async function restartDuringPicker() {
  const storedValue = JSON.stringify({ version: 1, state: { conversationId: CHAT } });
  await AsyncStorage.setItem('cranny.store.user.picker', storedValue);
  await loadPersistedStores();
}

test('a draft takes three photos even when the picker returns more', async () => {
  await providePhotos({ pickPhotos: async () => ['a', 'b', 'c', 'd'] });
  await attachPhotos(CHAT, 'gallery');
  expect(getDraft(CHAT).photoNames).toHaveLength(3);
});

test('an unreadable photo is reported and the others are kept', async () => {
  await providePhotos({
    pickPhotos: async () => ['corrupt', 'valid'],
    encodeForUpload: (uri) =>
      uri === 'valid' ? Promise.resolve(uri) : Promise.reject(new Error('Cannot decode')),
  });
  await expect(attachPhotos(CHAT, 'gallery')).rejects.toThrow('Cannot decode');
  expect(getDraft(CHAT).photoNames).toHaveLength(1);
});

test('the conversation id is on disk before the camera opens', async () => {
  let storedValue: string | null = null;
  await providePhotos({
    async takePhoto() {
      storedValue = await AsyncStorage.getItem('cranny.store.user.picker');
      return [];
    },
  });
  await attachPhotos(CHAT, 'camera');
  expect(storedValue).toContain(CHAT);
});

test('a photo taken while Android restarted the app reaches its draft', async () => {
  await providePhotos({ getPendingPhotos: async () => ['a'] });
  await restartDuringPicker();
  await expect(recoverInterruptedPicker()).resolves.toBe(CHAT);
  expect(getDraft(CHAT).photoNames).toHaveLength(1);
});

test('a restart without a pending result opens no chat', async () => {
  await providePhotos({ getPendingPhotos: async () => [] });
  await restartDuringPicker();
  await expect(recoverInterruptedPicker()).resolves.toBeNull();
});
