import { create } from 'zustand';

import type { ApiError } from '@/lib/api/errors';
import { getServices } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';

export type OutboxPhoto = {
  /** The name in `pendingFiles`. */
  fileName: string;
  /** The server's URL, once the upload has succeeded. */
  url: string | null;
};

export type OutboxFailure = {
  code: ApiError['code'] | 'missing_photo';
  /** Sending the same message again cannot succeed. */
  isFinal: boolean;
};

/** A user's message that the server has not acknowledged. `id` is the message's idempotency key. */
export type OutboxEntry = {
  id: string;
  conversationId: string;
  text: string;
  photos: OutboxPhoto[];
  audioTranscript: boolean;
  createdAt: string;
  failure: OutboxFailure | null;
};

/** Entries are in the order in which the user sent them. */
export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>({
  name: 'outbox',
  scope: 'user',
  version: 1,
  initialState: { entries: [] },
});

/** The uploaded fraction of each photo in transit, by file name. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function findEntry(id: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.id === id);
}

export async function updateEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
  await useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
  }));
}

/** Removes the matching entries and deletes their photo files. */
export async function removeEntries(isMatch: (entry: OutboxEntry) => boolean): Promise<void> {
  const { entries } = useOutboxStore.getState();
  const photos = entries.filter(isMatch).flatMap((entry) => entry.photos);
  await useOutboxStore.setState({ entries: entries.filter((entry) => !isMatch(entry)) });
  await Promise.all(photos.map(({ fileName }) => getServices().pendingFiles.remove(fileName)));
}
