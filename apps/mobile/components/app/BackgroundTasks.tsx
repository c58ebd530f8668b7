import { useOutboxDelivery } from '@/lib/outbox/useOutboxDelivery';

/** Hosts the hooks that run for as long as the app does, whichever screen is open. */
export function BackgroundTasks() {
  useOutboxDelivery();
  return null;
}
