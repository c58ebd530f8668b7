import { randomUUID } from 'expo-crypto';

import {
  appendDraftText,
  clearDraft,
  getDraft,
  markConversationStarted,
  updateDraft,
} from '@/lib/conversations/drafts';
import { MAX_PHOTO_COUNT } from '@/lib/photos/limits';
import { getServices } from '@/lib/services';

import { flushOutbox, retryOutbox } from './delivery';
import {
  getFileNames,
  removeEntries,
  updateEntry,
  useOutboxStore,
  type OutboxEntry,
} from './store';

type MessageContent = Pick<OutboxEntry, 'text' | 'photos' | 'audioTranscript'>;

/** Stores the message before sending it. Resolves when this delivery attempt has ended. */
async function enqueueMessage(conversationId: string, content: MessageContent): Promise<void> {
  const entry: OutboxEntry = {
    ...content,
    id: randomUUID(),
    conversationId,
    createdAt: new Date().toISOString(),
    failure: null,
  };
  markConversationStarted(conversationId);
  try {
    await useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  } finally {
    // The entry is in memory even when storage is full.
    await retryOutbox();
  }
}

export function sendDraft(conversationId: string): Promise<void> {
  const { text, photoNames, audioTranscript } = getDraft(conversationId);
  if (text.trim() === '' && photoNames.length === 0) return Promise.resolve();
  const delivery = enqueueMessage(conversationId, {
    text: text.trim(),
    photos: photoNames.map((fileName) => ({ fileName, url: null })),
    audioTranscript,
  });
  clearDraft(conversationId);
  return delivery;
}

/** Sends a quick reply, or an earlier message again, and leaves the draft alone. */
export function sendText(
  conversationId: string,
  text: string,
  imageUrls: string[] = [],
): Promise<void> {
  const photos = imageUrls.map((url) => ({ fileName: null, url }));
  return enqueueMessage(conversationId, { text, photos, audioTranscript: false });
}

/** Returns a rejected message to the composer, with those of its photos that exist and fit. */
export async function moveEntryToDraft(entry: OutboxEntry): Promise<void> {
  const { id, conversationId, text } = entry;
  const photoNames = [...getDraft(conversationId).photoNames];
  for (const fileName of getFileNames(entry)) {
    const exists = (await getServices().pendingFiles.getUri(fileName)) !== null;
    if (exists && photoNames.length < MAX_PHOTO_COUNT) photoNames.push(fileName);
  }
  appendDraftText(conversationId, text);
  updateDraft(conversationId, { photoNames });
  const unusedPhotos = entry.photos.filter(({ fileName }) => !photoNames.includes(fileName ?? ''));
  await updateEntry(id, { photos: unusedPhotos });
  await removeEntries((candidate) => candidate.id === id);
  await flushOutbox();
}
