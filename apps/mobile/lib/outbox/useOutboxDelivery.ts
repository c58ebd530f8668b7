import { useBackgroundRetry } from '@/lib/query/useBackgroundRetry';
import { getServices } from '@/lib/services';
import { registerUserDataResetter } from '@/lib/session/resetters';

import { retryOutbox } from './delivery';

registerUserDataResetter(() => getServices().pendingFiles.clear());

export function useOutboxDelivery(): void {
  useBackgroundRetry(retryOutbox);
}
