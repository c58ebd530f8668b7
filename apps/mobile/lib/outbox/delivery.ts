import type { Schemas, Turn } from '@cranny/api-client';
import { onlineManager } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { ApiError, hasErrorCode, isPermanentError } from '@/lib/api/errors';
import { uploadFile } from '@/lib/api/upload';
import { addTurnToCache, getNewestCachedMessage } from '@/lib/conversations/cache';
import { getServices } from '@/lib/services';

import {
  findEntry,
  getConversationEntries,
  removeEntries,
  updateEntry,
  useOutboxStore,
  useUploadProgressStore,
  type OutboxEntry,
  type OutboxFailure,
} from './store';

class MissingPhotoError extends Error {}

/** One running delivery loop for each conversation, which keeps its messages in order. */
const deliveries = new Map<string, Promise<void>>();

/** Sends what can be sent. Resolves when every conversation is empty, blocked or offline. */
export async function flushOutbox(): Promise<void> {
  for (const { conversationId } of useOutboxStore.getState().entries) {
    if (deliveries.has(conversationId) || !getNextEntry(conversationId)) continue;
    deliveries.set(conversationId, deliverConversation(conversationId));
  }
  await Promise.all(deliveries.values());
}

/** Sends again every entry whose failure was temporary. */
export async function retryOutbox(): Promise<void> {
  const retriableEntries = useOutboxStore
    .getState()
    .entries.filter(({ failure }) => failure && !failure.isFinal);
  await Promise.all(retriableEntries.map(({ id }) => updateEntry(id, { failure: null })));
  await flushOutbox();
}

/** Drops a conversation's entries and waits for its request in flight, which could recreate it. */
export async function discardConversationEntries(conversationId: string): Promise<void> {
  await removeEntries((entry) => entry.conversationId === conversationId);
  await deliveries.get(conversationId);
}

/** The conversation's oldest entry, unless it has failed and so blocks the later ones. */
function getNextEntry(conversationId: string): OutboxEntry | undefined {
  const [oldestEntry] = getConversationEntries(conversationId);
  return onlineManager.isOnline() && oldestEntry?.failure === null ? oldestEntry : undefined;
}

async function deliverConversation(conversationId: string): Promise<void> {
  try {
    for (let entry = getNextEntry(conversationId); entry; entry = getNextEntry(conversationId)) {
      await deliverEntry(entry);
    }
  } finally {
    deliveries.delete(conversationId);
  }
}

// The entry can disappear during any request, when the user deletes the conversation or signs out.
async function deliverEntry(entry: OutboxEntry): Promise<void> {
  try {
    const imageUrls = await uploadPhotos(entry);
    if (!findEntry(entry.id)) return;
    const turn = await postToConversation(entry, imageUrls);
    if (!findEntry(entry.id)) return;
    await addTurnToCache(turn);
    await removeEntries(({ id }) => id === entry.id);
  } catch (error) {
    await updateEntry(entry.id, { failure: toFailure(error) });
  }
}

/** Stores each URL as it arrives, so that a retry uploads only the remaining photos. */
async function uploadPhotos(entry: OutboxEntry): Promise<string[]> {
  const photos = [...entry.photos];
  for (const [index, { fileName, url }] of photos.entries()) {
    if (url !== null || !findEntry(entry.id)) continue;
    photos[index] = { fileName, url: await uploadPhoto(fileName) };
    await updateEntry(entry.id, { photos: [...photos] });
  }
  return photos.flatMap(({ url }) => url ?? []);
}

async function uploadPhoto(fileName: string): Promise<string> {
  const fileUri = await getServices().pendingFiles.getUri(fileName);
  if (fileUri === null) throw new MissingPhotoError(`Pending file ${fileName} does not exist.`);
  const setProgress = (fraction?: number) =>
    useUploadProgressStore.setState({ [fileName]: fraction });
  try {
    setProgress(0);
    const { url } = await uploadFile<Schemas['MediaOut']>('/media', {
      fileUri,
      mimeType: 'image/jpeg',
      onProgress: setProgress,
    });
    return url;
  } finally {
    setProgress(undefined);
  }
}

// Both requests are idempotent by id, so repeating them after a lost response stores nothing twice.
async function postToConversation(entry: OutboxEntry, imageUrls: string[]): Promise<Turn> {
  if (getNewestCachedMessage(entry.conversationId)) {
    try {
      return await postMessage(entry, imageUrls);
    } catch (error) {
      // Another phone can have deleted the conversation.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  await callApi((api) => api.POST('/conversations', { body: { id: entry.conversationId } }));
  return postMessage(entry, imageUrls);
}

function postMessage(entry: OutboxEntry, imageUrls: string[]): Promise<Turn> {
  const { id, conversationId, text, audioTranscript } = entry;
  return callApi((api) =>
    api.POST('/conversations/{conversation_id}/messages', {
      params: { path: { conversation_id: conversationId } },
      body: { id, text, imageUrls, audioTranscript },
    }),
  );
}

function toFailure(error: unknown): OutboxFailure {
  if (error instanceof MissingPhotoError) return { code: 'missing_photo', isFinal: true };
  if (!(error instanceof ApiError)) return { code: 'unknown', isFinal: false };
  return { code: error.code, isFinal: isPermanentError(error) };
}
