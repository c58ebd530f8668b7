import { router } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { recoverInterruptedPicker } from './attachments';

/** Reopens the chat with its photo when Android restarted the app during the picker. */
export function usePickerRecovery(): void {
  useEffect(() => {
    recoverInterruptedPicker().then(
      (conversationId) => conversationId && router.navigate(`/chat/${conversationId}`),
      () => showToast(i18n.t('chat:photos.failed')),
    );
  }, []);
}
