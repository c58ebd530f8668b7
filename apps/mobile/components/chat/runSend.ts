import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** Gives feedback for an outbox action. It rejects only when the message could not be stored. */
export function runSend(delivery: Promise<void>): void {
  getServices().haptics.playTap();
  delivery.catch(() => showToast(i18n.t('chat:delivery.saveFailed')));
}
