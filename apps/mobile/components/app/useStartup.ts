import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { startApp } from '@/lib/startup';
import { fontFiles } from '@/lib/theme';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the local state are loaded. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    startApp().then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);

  // The system font is an acceptable fallback.
  const isReady = outcome !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (outcome?.error) throw outcome.error;
  return isReady;
}
