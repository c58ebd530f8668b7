import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { queryClient } from '@/lib/query/client';

/** The root error boundary. It renders outside the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  function restartApp() {
    // A persisted response can be the cause. Offline, the cache stays, since nothing can refill it.
    if (onlineManager.isOnline()) queryClient.removeQueries();
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: restartApp }}
      />
    </Screen>
  );
}
