import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthSession } from '../types';

export const authSession: AuthSession = {
  async open(url, returnPath) {
    // Without an ephemeral session, iOS first asks whether the app may "sign in" on the page.
    await openAuthSessionAsync(url, createURL(returnPath), { preferEphemeralSession: true });
  },
};
