import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ApiError } from '@/lib/api/errors';
import { getServices } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';

/** `fileName` is the name in `pendingFiles`; `url` is set once the server has the photo. */
export type OutboxPhoto =
  { fileName: string; url: null } | { fileName: string | null; url: string };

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

export function getConversationEntries(conversationId: string): OutboxEntry[] {
  return useOutboxStore
    .getState()
    .entries.filter((entry) => entry.conversationId === conversationId);
}

export function useConversationEntries(conversationId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.conversationId === conversationId)),
  );
}

export function getFileNames(entry: OutboxEntry): string[] {
  return entry.photos.flatMap(({ fileName }) => fileName ?? []);
}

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
  const fileNames = entries.filter(isMatch).flatMap(getFileNames);
  await useOutboxStore.setState({ entries: entries.filter((entry) => !isMatch(entry)) });
  await Promise.all(fileNames.map((fileName) => getServices().pendingFiles.remove(fileName)));
}
