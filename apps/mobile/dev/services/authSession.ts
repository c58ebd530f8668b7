import type { AuthSession } from '@/lib/services/types';

const CLOSE_POLL_INTERVAL_MS = 250;

// A browser cannot follow the app's return link, so closing the pop-up ends the session.
export const authSession: AuthSession = {
  async open(url) {
    const popup = window.open(url, '_blank', 'popup,width=390,height=720');
    if (!popup) throw new Error(`The browser blocked the pop-up for url=${url}.`);
    while (!popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
  },
};
