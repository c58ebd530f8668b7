import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '@/lib/theme';
import { hideToast, useToastStore } from '@/lib/toast';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
/** Clears an ActionBar, the composer and the tab bar at the default font scale. */
const BOTTOM_OFFSET = 88;

/** Shows the message of `showToast` in thumb reach, above the main action and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET * Math.max(fontScale, 1) }]}
    >
      <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Text variant="bodyStrong" color="onHero" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center' },
}));
