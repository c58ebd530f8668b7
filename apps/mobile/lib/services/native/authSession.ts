import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthSession } from '../types';

// The server's return page links to this scheme. In Expo Go, `createURL` would yield `exp://`.
const APP_URL_PREFIX = 'cranny://';

export const authSession: AuthSession = {
  async open(url, returnPath) {
    // Without an ephemeral session, iOS first asks whether the app may "sign in" on the page.
    await openAuthSessionAsync(url, `${APP_URL_PREFIX}${returnPath}`, {
      preferEphemeralSession: true,
    });
  },
};
