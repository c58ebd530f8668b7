import type { Variant } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { formatMoney, formatPercent } from '@/lib/format';
import { formatBasePrices } from '@/lib/shop/labels';
import { spacing } from '@/lib/theme';

type PriceProps = { variant: Variant; isLarge?: boolean };

/** A price with what the law requires beside it: the base price, and a sale's reference price. */
export function Price({ variant, isLarge = false }: PriceProps) {
  const { t } = useTranslation('shop');
  const { isOnSale, discountPercent, referencePriceCents } = variant;
  const basePriceLines = listBasePriceLines(variant, isLarge);
  return (
    <View style={isLarge && styles.large}>
      <View style={styles.row}>
        <Text variant={isLarge ? 'display' : 'heading'} color={isOnSale ? 'danger' : 'text'}>
          {formatMoney(variant.effectivePriceCents)}
        </Text>
        {isLarge && isOnSale && <Badge tone="sale" label={t('sale')} />}
        {isOnSale && discountPercent ? (
          <Text variant="captionStrong" color="danger">
            {t('discount', { percent: formatPercent(discountPercent / 100) })}
          </Text>
        ) : null}
      </View>
      {basePriceLines.map((line) => (
        <Text key={line} variant="caption" color="textMuted">
          {line}
        </Text>
      ))}
      {isOnSale && referencePriceCents !== null && (
        <Text variant="caption" color="textMuted">
          {t(isLarge ? 'lowestPrice' : 'lowestPriceShort')}{' '}
          <Text variant="caption" color="textMuted" style={styles.reference}>
            {formatMoney(referencePriceCents)}
          </Text>
        </Text>
      )}
    </View>
  );
}

function listBasePriceLines({ basePrices, effectivePriceCents }: Variant, isLarge: boolean) {
  // A single piece's base price would repeat its price.
  const distinctPrices = basePrices.filter(
    ({ unit, priceCents }) => unit !== 'piece' || priceCents !== effectivePriceCents,
  );
  if (isLarge && distinctPrices.length > 0) return [formatBasePrices(distinctPrices)];
  return distinctPrices.map((basePrice) => formatBasePrices([basePrice]));
}

const styles = StyleSheet.create({
  large: { gap: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reference: { textDecorationLine: 'line-through' },
});
