import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { CartButton } from './CartButton';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a tab: a large title, Cart and Account. */
export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <Text variant="display" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <CartButton />
      <IconButton
        icon="person-outline"
        label={t('account')}
        onPress={() => router.push('/account')}
      />
    </View>
  );
}

type StackHeaderProps = {
  title?: string;
  /** An `IconButton` or a `CartButton`. */
  action?: ReactNode;
  /** Lays the buttons over the content. Render a floating header after that content. */
  isFloating?: boolean;
  onBack?: () => void;
};

/** The header of a pushed screen: Back, a centred title and one action. */
export function StackHeader({ title, action, isFloating, onBack = goBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        isFloating && styles.floating,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <IconButton icon="chevron-back" label={t('back')} onPress={() => onBack()} />
      {title ? (
        <Text
          variant="bodyLargeStrong"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  title: { flex: 1 },
  action: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
});
