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

/** Without the status bar. */
export const HEADER_HEIGHT = spacing.md + MIN_TOUCH_SIZE + spacing.sm;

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
};

/** The header of a pushed screen: Back, a centred title and one action. */
export function StackHeader({ title, action }: StackHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />
      {title ? (
        <Text
          variant="navigationTitle"
          role="heading"
          align="center"
          numberOfLines={2}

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

  title: { flex: 1 },
  action: { flexDirection: 'row', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
});
