import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyLink } from '@/components/emergency';
import { Text } from '@/components/ui';
import { useIsOnline } from '@/lib/query/connectivity';
import { createThemedStyles, spacing } from '@/lib/theme';

/** While offline the advisor cannot warn of an emergency, so the banner offers the numbers. */
export function OfflineBanner() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View style={styles.banner}>
      <View role="status" aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong">{t('offline.title')}</Text>
        <Text variant="caption" color="neutral">
          {t('offline.message')}
        </Text>
      </View>
      <EmergencyLink />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.neutralFill,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
}));
