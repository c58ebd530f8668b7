import type { ReactNode } from 'react';
import {
  RefreshControl,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/lib/theme';

// The space kept between the focused field and the keyboard: an ActionBar and an error line.
const KEYBOARD_CLEARANCE = 112;

/** The root of a screen. Its children are a header, the content, and optionally an `ActionBar`. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

type ScreenScrollProps = {
  children: ReactNode;
  /** The result of `usePullToRefresh`. */
  refresh?: { refreshing: boolean; onRefresh: () => void };
  /** Removes the margins, for content that starts with an edge-to-edge picture. */
  isFullBleed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
};

/** Scrolling content with the screen margins. It keeps the focused field above the keyboard. */
export function ScreenScroll({
  children,
  refresh,
  isFullBleed,
  contentStyle,
  onScroll,
}: ScreenScrollProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={[
        styles.content,
        !isFullBleed && styles.margins,
        { paddingBottom: spacing.xl + insets.bottom },
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's primary action above the home indicator and the keyboard. */
export function ActionBar({ children, isStacked }: { children: ReactNode; isStacked?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.actionBar,
          !isStacked && styles.row,
          { paddingBottom: spacing.md + insets.bottom },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg },
  margins: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  actionBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
