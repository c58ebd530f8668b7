import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccountQuery } from '@/lib/account/queries';
import { getDictationSupport, useCapabilitiesQuery } from '@/lib/advisor/capabilities';
import { appendDraftText, updateDraft } from '@/lib/conversations/drafts';
import { useIsOnline } from '@/lib/query/connectivity';
import { getServices } from '@/lib/services';
import { usePermission } from '@/lib/services/usePermission';
import { useSettings } from '@/lib/settings';

import { createDictation, type RecordingMode } from './dictation';

/** Why a recording did not start. */
type DictationBlocker = 'offline' | 'unsupported' | 'needsConsent';

/** Dictation into a conversation's draft, with the checks that precede a recording. */
export function useDictation(conversationId: string) {
  const { microphone } = getServices();
  const recorder = microphone.useRecorder();
  const permission = usePermission('microphone', microphone.permission);
  const capabilitiesQuery = useCapabilitiesQuery();
  const accountQuery = useAccountQuery();
  const { language } = useSettings();
  const isOnline = useIsOnline();
  const [blocker, setBlocker] = useState<DictationBlocker | null>(null);

  const dictation = useMemo(
    () =>
      createDictation(recorder, (text) => {
        appendDraftText(conversationId, text);
        updateDraft(conversationId, { audioTranscript: true });
      }),
    [recorder, conversationId],
  );

  useFocusEffect(useCallback(() => () => void dictation.cancelRecording(), [dictation]));

  // The system mutes the microphone in the background, so what was said so far is transcribed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void dictation.finishRecording();
    });
    return () => subscription.remove();
  }, [dictation]);

  function findBlocker(): DictationBlocker | null {
    if (!isOnline) return 'offline';
    if (!capabilitiesQuery.data) return null;
    const hasConsent = accountQuery.data?.hasHostedConsent ?? false;
    const support = getDictationSupport(capabilitiesQuery.data, language, hasConsent);
    return support === 'supported' ? null : support;
  }

  async function beginRecording(mode: RecordingMode): Promise<void> {
    const foundBlocker = findBlocker();
    setBlocker(foundBlocker);
    if (foundBlocker) return;
    if (permission.state === 'granted') dictation.startRecording(mode);
    // The system prompt ends the touch, so this recording cannot be held.
    else if ((await permission.request()) === 'granted') dictation.startRecording('tap');
  }

  return {
    dictation,
    state: useStore(dictation.store),
    beginRecording,
    blocker,
    clearBlocker: () => setBlocker(null),
    isDenied: permission.state === 'denied',
    /** Everything that `beginRecording` checks has loaded. */
    isReady:
      permission.state !== undefined && !capabilitiesQuery.isLoading && !accountQuery.isLoading,
  };
}

export type VoiceInput = ReturnType<typeof useDictation>;
