import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { usePushStore } from '@/lib/notifications/store';
import { usePushSettings } from '@/lib/notifications/usePushSettings';
import { showToast } from '@/lib/toast';

function markAnswered() {
  usePushStore.setState({ hasAnsweredOffer: true });
}

/** Offers order notifications, once. The system prompt appears only after the user accepts. */
export function PushOffer() {
  const { t } = useTranslation('notifications');
  const { isSupported, isDenied, isEnabled, setEnabled } = usePushSettings();
  const hasAnswered = usePushStore((state) => state.hasAnsweredOffer);
  if (hasAnswered || !isSupported || isDenied || isEnabled('notifyOrders')) return null;

  async function acceptOffer() {
    if (await setEnabled('notifyOrders', true)) showToast(t('offer.accepted'));
    markAnswered();
  }

  return (
    <Notice icon="notifications-outline" title={t('offer.title')} message={t('offer.message')}>
      <Button variant="outline" size="small" label={t('offer.accept')} onPress={acceptOffer} />
      <Button variant="link" size="small" label={t('offer.decline')} onPress={markAnswered} />
    </Notice>
  );
}
