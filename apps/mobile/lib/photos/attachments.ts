import { randomUUID } from 'expo-crypto';

import { getDraft, updateDraft } from '@/lib/conversations/drafts';
import { getServices } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';

import { MAX_PHOTO_COUNT } from './limits';

export type PhotoSource = 'camera' | 'gallery';

/** Names the conversation whose picker is open, since Android can restart the app meanwhile. */
const usePickerStore = createPersistedStore<{ conversationId: string | null }>({
  name: 'picker',
  scope: 'user',
  version: 1,
  initialState: { conversationId: null },
});

/** Opens the camera or the gallery and adds the result to the draft. */
export async function attachPhotos(conversationId: string, source: PhotoSource): Promise<void> {
  const { photos } = getServices();
  const freeSlotCount = getFreeSlotCount(conversationId);
  if (freeSlotCount === 0) return;
  await usePickerStore.setState({ conversationId });
  try {
    const uris = await (source === 'camera'
      ? photos.takePhoto()
      : photos.pickPhotos(freeSlotCount));
    await addToDraft(conversationId, uris);
  } finally {
    usePickerStore.setState({ conversationId: null });
  }
}

/** Adds the photos of a picker that a restart interrupted, and returns their conversation's id. */
export async function recoverInterruptedPicker(): Promise<string | null> {
  const { conversationId } = usePickerStore.getState();
  if (conversationId === null) return null;
  usePickerStore.setState({ conversationId: null });
  const uris = await getServices().photos.getPendingPhotos();
  await addToDraft(conversationId, uris);
  return uris.length > 0 ? conversationId : null;
}

function getFreeSlotCount(conversationId: string): number {
  return MAX_PHOTO_COUNT - getDraft(conversationId).photoNames.length;
}

/** Keeps every readable photo, then throws if one was unreadable. */
async function addToDraft(conversationId: string, uris: string[]): Promise<void> {
  const { photos, pendingFiles } = getServices();
  const errors: unknown[] = [];
  // One at a time: a decoded camera photo takes about 50 MB.
  for (const uri of uris.slice(0, getFreeSlotCount(conversationId))) {
    try {
      const name = `${randomUUID()}.jpg`;
      await pendingFiles.save(name, await photos.encodeForUpload(uri));
      updateDraft(conversationId, { photoNames: [...getDraft(conversationId).photoNames, name] });
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
