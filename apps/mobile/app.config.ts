import type { ConfigContext } from 'expo/config';

/** Completes app.json with the values that come from the build's environment. */
export default function configureApp({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // A release build has no Metro host to fall back on, and both systems block its cleartext HTTP.
  if (profile && profile !== 'development' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL for profile=${profile}, but is ${apiUrl}.`,
    );
  }
  return {
    ...config,
    // Android obtains its push token from Firebase.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  };
}
