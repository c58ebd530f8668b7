import { randomUUID } from 'expo-crypto';

import { getServices } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';

export const MAX_MESSAGE_LENGTH = 2000;

type Draft = {
  text: string;
  /** Names in `pendingFiles`. */
  photoNames: string[];
  audioTranscript: boolean;
};

const EMPTY_DRAFT: Draft = { text: '', photoNames: [], audioTranscript: false };

const useDraftStore = createPersistedStore<{
  draftsByConversationId: Record<string, Draft>;
  /** Every new chat uses this id until a message is sent, so an abandoned draft reappears. */
  newConversationId: string | null;
}>({
  name: 'drafts',
  scope: 'user',
  version: 1,
  initialState: { draftsByConversationId: {}, newConversationId: null },
});

export function getNewConversationId(): string {
  const newConversationId = useDraftStore.getState().newConversationId ?? randomUUID();
  useDraftStore.setState({ newConversationId });
  return newConversationId;
}

export function markConversationStarted(conversationId: string): void {
  if (useDraftStore.getState().newConversationId === conversationId) {
    useDraftStore.setState({ newConversationId: null });
  }
}

export function getDraft(conversationId: string): Draft {
  return useDraftStore.getState().draftsByConversationId[conversationId] ?? EMPTY_DRAFT;
}

export function useDraft(conversationId: string): Draft {
  return useDraftStore((state) => state.draftsByConversationId[conversationId] ?? EMPTY_DRAFT);
}

export function useHasDraftPhotos(conversationId: string): boolean {
  return useDraftStore(
    (state) => (state.draftsByConversationId[conversationId] ?? EMPTY_DRAFT).photoNames.length > 0,
  );
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(conversationId), ...changes };
  useDraftStore.setState(({ draftsByConversationId }) => ({
    draftsByConversationId: { ...draftsByConversationId, [conversationId]: draft },
  }));
}

export function appendDraftText(conversationId: string, text: string): void {
  const currentText = getDraft(conversationId).text.trimEnd();
  updateDraft(conversationId, { text: currentText ? `${currentText} ${text}` : text });
}

export async function removeDraftPhoto(conversationId: string, photoName: string): Promise<void> {
  const photoNames = getDraft(conversationId).photoNames.filter((name) => name !== photoName);
  updateDraft(conversationId, { photoNames });
  await getServices().pendingFiles.remove(photoName);
}

/** Forgets the draft but keeps its photo files, which the outbox now owns. */
export function clearDraft(conversationId: string): void {
  const draftsByConversationId = { ...useDraftStore.getState().draftsByConversationId };
  delete draftsByConversationId[conversationId];
  useDraftStore.setState({ draftsByConversationId });
}

export async function discardDraft(conversationId: string): Promise<void> {
  const { photoNames } = getDraft(conversationId);
  clearDraft(conversationId);
  await Promise.all(photoNames.map((name) => getServices().pendingFiles.remove(name)));
}

/** Counts code points, as the server does. */
export function getMessageLength(text: string): number {
  return [...text.trim()].length;
}
