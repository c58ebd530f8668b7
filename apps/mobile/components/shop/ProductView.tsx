import type { Product } from '@cranny/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CartButton,
  HEADER_HEIGHT,
  HeroHeader,
  Screen,
  ScreenScroll,
  Section,
  Text,
} from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { selectVariant } from '@/lib/shop/variants';
import { spacing } from '@/lib/theme';

import { AddToCartBar } from './AddToCartBar';
import { BiocideNotice } from './BiocideNotice';
import { Price } from './Price';
import { GALLERY_HEIGHT, ProductGallery } from './ProductGallery';
import { TargetPests } from './TargetPests';
import { VariantPicker } from './VariantPicker';
import { VatNote } from './VatNote';

const LOW_STOCK_COUNT = 5;
const OPAQUE_HEADER_OFFSET = GALLERY_HEIGHT - HEADER_HEIGHT;

export function ProductView({ product }: { product: Product }) {
  const { t } = useTranslation('shop');
  const [variantId, setVariantId] = useState<string>();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const variant = selectVariant(product, variantId);
  const { safetyNotes, registrationNumber, manufacturerContact } = product;
  return (
    <Screen>
      <HeroHeader title={product.name} isOpaque={isHeaderOpaque} action={<CartButton />} />
      <ScreenScroll
        isFullBleed
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
      >
        <ProductGallery product={product} />
        <View style={styles.content} testID="product">
          <View style={styles.title}>
            <Text variant="title" role="heading">
              {hyphenateName(product.name)}
            </Text>
            <Text color="textMuted">{t(`methods.${product.method}`)}</Text>
          </View>
          <View style={styles.price} aria-live="polite">
            <Price variant={variant} isLarge />
            {variant.stock > 0 && variant.stock <= LOW_STOCK_COUNT && (
              <Text variant="captionStrong" color="warning">
                {t('lowStock', { count: variant.stock })}
              </Text>
            )}
            <VatNote />
          </View>
          <VariantPicker
            variants={product.variants}
            selectedId={variant.id}
            onSelect={setVariantId}
          />
          <BiocideNotice text={product.biocideNotice} />
          <TargetPests pestIds={product.pestIds} />
          <Section title={t('product.description')}>
            <Text>{product.description}</Text>
            {registrationNumber ? (
              <Text variant="caption" color="textMuted">
                {t('product.registrationNumber', { number: registrationNumber })}
              </Text>
            ) : null}
            {manufacturerContact ? (
              <Text variant="caption" color="textMuted">
                {t('product.manufacturer', { contact: manufacturerContact })}
              </Text>
            ) : null}
          </Section>
          {safetyNotes ? (
            <Section title={t('product.safety')}>
              <Text>{safetyNotes}</Text>
            </Section>
          ) : null}
        </View>
      </ScreenScroll>
      <AddToCartBar product={product} variant={variant} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  title: { gap: spacing.xxs },
  price: { marginBottom: -spacing.md },
});
