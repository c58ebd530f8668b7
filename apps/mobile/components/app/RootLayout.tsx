import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { EmergencySheetHost } from '@/components/emergency';
import { ToastHost } from '@/components/ui';
import { queryClient } from '@/lib/query/client';
import { useTheme } from '@/lib/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { useStartup } from './useStartup';

export function RootLayout() {
  const { scheme, colors } = useTheme();
  const isReady = useStartup();
  const animation = useReducedMotion() ? 'fade' : 'default';
  if (!isReady) return null;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.border,
    },
  };

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <ThemeProvider value={navigationTheme}>
            <BottomSheetModalProvider>
              <Stack screenOptions={{ headerShown: false, animation }} />
              <EmergencySheetHost />
              <BackgroundTasks />
            </BottomSheetModalProvider>
            <ToastHost />
            <StatusBar style="auto" />
          </ThemeProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
