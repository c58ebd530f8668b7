import { useLiveUpdates } from '@/lib/live/useLiveUpdates';
import { useNotifications } from '@/lib/notifications/useNotifications';
import { useOfflineContent } from '@/lib/offline/useOfflineContent';
import { useOfflineHistory } from '@/lib/offline/useOfflineHistory';
import { usePaymentRecovery } from '@/lib/orders/usePendingOrder';
import { useOutboxDelivery } from '@/lib/outbox/useOutboxDelivery';
import { usePickerRecovery } from '@/lib/photos/usePickerRecovery';
import { useChangeSync } from '@/lib/plans/useChangeSync';
import { useReminderSync } from '@/lib/plans/useReminderSync';

/** Hosts the hooks that run for as long as the app does, whichever screen is open. */
export function BackgroundTasks() {
  useLiveUpdates();
  useNotifications();
  useOfflineContent();
  useOfflineHistory();
  useOutboxDelivery();
  usePaymentRecovery();
  usePickerRecovery();
  useChangeSync();
  useReminderSync();
  return null;
}
