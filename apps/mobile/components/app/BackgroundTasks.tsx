import { useOutboxDelivery } from '@/lib/outbox/useOutboxDelivery';
import { usePickerRecovery } from '@/lib/photos/usePickerRecovery';

/** Hosts the hooks that run for as long as the app does, whichever screen is open. */
export function BackgroundTasks() {
  useOutboxDelivery();
  usePickerRecovery();
  return null;
}
