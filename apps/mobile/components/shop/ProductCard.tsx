import type { Product } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, CardSkeleton, GridRow, Picture, Text } from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { selectVariant } from '@/lib/shop/variants';
import { spacing, useIsLargeText } from '@/lib/theme';

import { BiocideNotice } from './BiocideNotice';
import { Price } from './Price';

const PICTURE_HEIGHT = 136;
const FULL_WIDTH_PICTURE_HEIGHT = 200;

function ProductCard({ product }: { product: Product }) {
  const { t } = useTranslation('shop');
  const variant = selectVariant(product);
  const pictureHeight = useIsLargeText() ? FULL_WIDTH_PICTURE_HEIGHT : PICTURE_HEIGHT;
  const isSoldOut = variant.stock === 0;
  return (
    <Card onPress={() => router.push(`/product/${product.id}`)} style={styles.card}>
      <Picture url={product.images[0]} scale={0.96} style={{ height: pictureHeight }} />
      <View style={styles.texts}>
        <View>
          <Text variant="bodyStrong">{hyphenateName(product.name)}</Text>
          <Text variant="caption" color="textMuted">
            {variant.sizeLabel}
          </Text>
        </View>
        <Price variant={variant} />
      </View>
      {isSoldOut && <Badge tone="neutral" label={t('soldOut')} style={styles.badge} />}
      {variant.isOnSale && !isSoldOut && (
        <Badge tone="sale" label={t('sale')} style={styles.badge} />
      )}
    </Card>
  );
}

/** A biocide's notice spans the row, because inside a card it would take five lines. */
export function ProductCardRow({ products }: { products: Product[] }) {
  return (
    <View>
      <GridRow
        cells={products.map((product, index) => (
          <ProductCard key={index} product={product} />
        ))}
      />
      {products
        .filter(({ biocideNotice }) => biocideNotice)
        .map(({ id, name, biocideNotice }) => (
          <View key={id} style={styles.notice}>
            <BiocideNotice productName={name} text={biocideNotice} />
          </View>
        ))}
    </View>
  );
}

export function ProductCardSkeleton() {
  return <CardSkeleton pictureHeight={PICTURE_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },

  texts: { gap: spacing.sm, padding: spacing.md },
  notice: { marginTop: -spacing.xs, marginBottom: spacing.md },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
