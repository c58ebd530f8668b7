import { createPersistedStore } from '@/lib/storage/persistedStore';

/** Which one-time prompts of the chat the user has already dealt with. */
export const usePromptStore = createPersistedStore({
  name: 'prompts',
  scope: 'user',
  version: 1,
  initialState: { hasSeenPhotoTips: false, hasAnsweredHostedConsent: false },
});
