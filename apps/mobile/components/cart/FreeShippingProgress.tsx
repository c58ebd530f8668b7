import type { Quote } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { spacing } from '@/lib/theme';

export function FreeShippingProgress({ quote }: { quote: Quote }) {
  const { t } = useTranslation('cart');
  const isFree = quote.centsToFreeShipping === 0;

  return (
    <View style={styles.container}>
      <View style={styles.label} aria-live="polite">
        <Icon name={isFree ? 'checkmark-circle' : 'cube-outline'} size={20} color="link" />
        <Text variant="bodyStrong" style={styles.text}>
          {isFree
            ? t('freeShipping')
            : t('toFreeShipping', { amount: formatMoney(quote.centsToFreeShipping) })}
        </Text>
      </View>
      <ProgressBar fraction={1 - quote.centsToFreeShipping / quote.freeShippingThresholdCents} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
