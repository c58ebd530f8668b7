import type { QuoteLine } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BiocideNotice } from '@/components/shop/BiocideNotice';
import { QuantityStepper } from '@/components/shop/QuantityStepper';
import { Button, MediaRow, Notice, Text, Thumbnail, Touchable } from '@/components/ui';
import { getMaxQuantity, restoreLine, setQuantity } from '@/lib/cart/actions';
import type { CartLine } from '@/lib/cart/store';
import { formatMoney } from '@/lib/format';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { formatVariantSummary } from '@/lib/shop/labels';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';

type CartLineRowProps = { line: CartLine; quoteLine: QuoteLine | undefined };

export function CartLineRow({ line, quoteLine }: CartLineRowProps) {
  const { t } = useTranslation('cart');
  const { name, imageUrl, biocideNotice, variant } = quoteLine?.item ?? line.item;
  const previousPriceCents = line.item.variant.effectivePriceCents;
  // The total and the availability of a quote for another quantity do not apply to this line.
  const matchingLine = quoteLine?.quantity === line.quantity ? quoteLine : undefined;

  function removeLine() {
    setQuantity(line.variantId, 0);
    showToast(t('removed', { name }), { label: t('undo'), onPress: () => restoreLine(line) });
  }

  return (
    <View style={styles.line}>
      <Touchable onPress={() => router.push(`/product/${variant.productId}`)}>
        <MediaRow leading={<Thumbnail url={imageUrl} size={64} />}>
          <Text variant="bodyStrong">{hyphenateName(name)}</Text>
          <Text variant="caption" color="textMuted">
            {formatVariantSummary(variant)}
          </Text>
        </MediaRow>
      </Touchable>
      <BiocideNotice text={biocideNotice} />
      {variant.effectivePriceCents !== previousPriceCents && (
        <Notice
          icon="pricetag"
          message={t('priceChanged', {
            previous: formatMoney(previousPriceCents),
            current: formatMoney(variant.effectivePriceCents),
          })}
        />
      )}
      {matchingLine && <AvailabilityNotice quoteLine={matchingLine} />}
      <View style={styles.controls}>
        <QuantityStepper
          name={name}
          value={line.quantity}
          max={getMaxQuantity(variant)}
          onChange={(quantity) => setQuantity(line.variantId, quantity)}
          onRemove={removeLine}
        />
        {matchingLine?.availability === 'available' && (
          <Text variant="bodyLargeStrong">{formatMoney(matchingLine.lineTotalCents)}</Text>
        )}
      </View>
    </View>
  );
}

function AvailabilityNotice({ quoteLine }: { quoteLine: QuoteLine }) {
  const { t } = useTranslation('cart');
  const { variantId, availability, availableQuantity: count } = quoteLine;
  if (availability === 'available') return null;
  return (
    <Notice tone="danger" message={t(`availability.${availability}`, { count })}>
      <Button
        variant="outline"
        size="small"
        label={count > 0 ? t('reduce', { count }) : t('remove')}
        onPress={() => setQuantity(variantId, count)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, padding: spacing.md },
  controls: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
