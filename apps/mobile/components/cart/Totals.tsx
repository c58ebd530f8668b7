import type { Quote } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { spacing } from '@/lib/theme';

type TotalsProps = {
  totals: Pick<Quote, 'subtotalCents' | 'shippingCents' | 'totalCents'> & { vatCents?: number };
  /** A line above the amounts. */
  caption?: string;
  /** The amounts belong to an earlier state of the cart. */
  isStale?: boolean;
};

export function Totals({ totals, caption, isStale = false }: TotalsProps) {
  const { t } = useTranslation('cart');
  const color = isStale ? 'textMuted' : 'text';
  const vatNote =
    totals.vatCents === undefined
      ? t('totals.vat')
      : t('totals.vatAmount', { amount: formatMoney(totals.vatCents) });
  return (
    <Card isPadded style={styles.card} testID="totals">
      {caption ? (
        <Text variant="captionStrong" color="warning">
          {caption}
        </Text>
      ) : null}
      <View accessible style={styles.row}>
        <Text color="textMuted">{t('totals.subtotal')}</Text>
        <Text color={color} style={styles.amount}>
          {formatMoney(totals.subtotalCents)}
        </Text>
      </View>
      <View accessible style={styles.row}>
        <Text color="textMuted">{t('totals.shipping')}</Text>
        <Text color={color} style={styles.amount}>
          {formatMoney(totals.shippingCents)}
        </Text>
      </View>
      <Divider />
      <View accessible style={styles.row}>
        <View>
          <Text variant="bodyLargeStrong">{t('totals.total')}</Text>
          <Text variant="caption" color="textMuted">
            {vatNote}
          </Text>
        </View>
        <Text variant="heading" color={color} style={styles.amount}>
          {formatMoney(totals.totalCents)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  amount: { marginLeft: 'auto' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    columnGap: spacing.md,
  },
});
