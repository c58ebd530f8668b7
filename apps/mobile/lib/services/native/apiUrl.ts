import Constants from 'expo-constants';

const API_PORT = 5050;

/** `EXPO_PUBLIC_API_URL`, or else the API port on the computer whose Metro serves this bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');
  return `http://${new URL(`http://${metroHost}`).hostname}:${API_PORT}`;
}
