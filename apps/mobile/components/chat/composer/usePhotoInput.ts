import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePromptStore } from '@/lib/advisor/prompts';
import { getDraft } from '@/lib/conversations/drafts';
import { attachPhotos, type PhotoSource } from '@/lib/photos/attachments';
import { MAX_PHOTO_COUNT } from '@/lib/photos/limits';
import { getServices } from '@/lib/services';
import { usePermission } from '@/lib/services/usePermission';
import { showToast } from '@/lib/toast';

export function usePhotoInput(conversationId: string) {
  const { t } = useTranslation('chat');
  const permission = usePermission('camera', getServices().photos.cameraPermission);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);

  function isDraftFull() {
    return getDraft(conversationId).photoNames.length >= MAX_PHOTO_COUNT;
  }

  function openSheet() {
    if (isDraftFull()) showToast(t('photos.limit', { count: MAX_PHOTO_COUNT }));
    else setIsSheetOpen(true);
  }

  async function attachFromSource(source: PhotoSource) {
    const needsPermission = source === 'camera' && permission.state !== 'granted';
    // After a refusal the sheet stays open and offers the gallery.
    if (needsPermission && (await permission.request()) !== 'granted') return;
    usePromptStore.setState({ hasSeenPhotoTips: true });
    setIsSheetOpen(false);
    setIsAttaching(true);
    try {
      await attachPhotos(conversationId, source);
    } catch {
      showToast(t('photos.failed'));
    } finally {
      setIsAttaching(false);
    }
  }

  /** Skips the sheet once the user has seen its tips and allowed the camera. */
  function openCamera() {
    const { hasSeenPhotoTips } = usePromptStore.getState();
    if (hasSeenPhotoTips && permission.state === 'granted' && !isDraftFull())
      void attachFromSource('camera');
    else openSheet();
  }

  return {
    isReady: permission.state !== undefined,
    isCameraDenied: permission.state === 'denied',
    isSheetOpen,
    isAttaching,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
    openCamera,
    attachFromSource,
  };
}

export type PhotoInput = ReturnType<typeof usePhotoInput>;
