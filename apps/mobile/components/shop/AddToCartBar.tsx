import type { Product, Variant } from '@cranny/api-client';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, Button } from '@/components/ui';
import { addToCart, getMaxQuantity } from '@/lib/cart/actions';
import { formatMoney } from '@/lib/format';
import { getServices } from '@/lib/services';
import { spacing, useIsLargeText } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import { QuantityStepper } from './QuantityStepper';

export function AddToCartBar({ product, variant }: { product: Product; variant: Variant }) {
  const { t } = useTranslation('shop');
  const [requestedQuantity, setRequestedQuantity] = useState(1);
  const isLargeText = useIsLargeText();
  const maxQuantity = getMaxQuantity(variant);
  const quantity = Math.min(requestedQuantity, maxQuantity);

  function addSelection() {
    const { name, images, biocideNotice } = product;
    const item = { name, imageUrl: images[0] ?? null, biocideNotice, variant };
    const addedQuantity = addToCart(item, quantity);
    if (addedQuantity > 0) getServices().haptics.playSuccess();
    showToast(t(addedQuantity === quantity ? 'product.added' : 'product.limitReached'), {
      label: t('product.viewCart'),
      onPress: () => router.navigate('/cart'),
    });
  }

  if (maxQuantity === 0) {
    return (
      <ActionBar isStacked>
        <Button variant="secondary" label={t('soldOut')} disabled />
      </ActionBar>
    );
  }
  // Only the server multiplies prices, so the label names the price of a single item only.
  const price = formatMoney(variant.effectivePriceCents);
  const singleItemLabel = isLargeText ? t('product.add') : t('product.addOne', { price });
  const label = quantity === 1 ? singleItemLabel : t('product.addSeveral', { count: quantity });
  return (
    <ActionBar>
      <QuantityStepper
        name={product.name}
        value={quantity}
        max={maxQuantity}
        height={52}
        onChange={setRequestedQuantity}
      />
      <Button label={label} onPress={addSelection} style={styles.button} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.sm } });
