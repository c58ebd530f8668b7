import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getServices } from '@/lib/services';
import { registerUserDataResetter } from '@/lib/session/resetters';

import { retryOutbox } from './delivery';

const RETRY_INTERVAL_MS = 60_000;

registerUserDataResetter(() => getServices().pendingFiles.clear());

function retryInForeground() {
  if (focusManager.isFocused()) void retryOutbox();
}

/** Delivers the outbox at launch, on reconnect, on return to the foreground, and once a minute. */
export function useOutboxDelivery(): void {
  useEffect(() => {
    void retryOutbox();
    const timer = setInterval(retryInForeground, RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(retryInForeground);
    const unsubscribeFromFocus = focusManager.subscribe(retryInForeground);
    return () => {
      clearInterval(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, []);
}
