import { sendRequest } from '@/lib/api/transport';
import { getSettings } from '@/lib/settings';

let lastSync: { key: string; result: Promise<unknown> } | null = null;

/**
 * Stores the phone's language and country in the account, once for each token and setting.
 * The server localises its responses from the account, so every request waits for this.
 */
export async function syncSettings(token: string): Promise<void> {
  const { language, country } = getSettings();
  const key = [token, language, country].join(' ');
  if (lastSync?.key !== key) {
    const result = sendRequest(token, (api) =>
      api.PATCH('/account', { body: { locale: language, country } }),
    );
    lastSync = { key, result };
  }
  try {
    await lastSync.result;
  } catch (error) {
    lastSync = null;
    throw error;
  }
}
