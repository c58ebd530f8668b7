import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const RETRY_INTERVAL_MS = 60_000;

/** Calls `retry` at launch, on reconnect, on return to the foreground, and once a minute. */
export function useBackgroundRetry(retry: () => Promise<void>): void {
  useEffect(() => {
    function retryInForeground() {
      if (focusManager.isFocused()) void retry();
    }

    void retry();
    const timer = setInterval(retryInForeground, RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(retryInForeground);
    const unsubscribeFromFocus = focusManager.subscribe(retryInForeground);
    return () => {
      clearInterval(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [retry]);
}
