import type { Product } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Chevron,
  ErrorNotice,
  ListCard,
  ListSkeleton,
  LoadingRegion,
  MediaRow,
  Notice,
  Text,
  Thumbnail,
  Touchable,
} from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { useIsOnline } from '@/lib/query/connectivity';
import { useProductsByIdQuery } from '@/lib/shop/queries';
import { selectVariant } from '@/lib/shop/variants';
import { spacing } from '@/lib/theme';

import { BiocideNotice } from './BiocideNotice';
import { Price } from './Price';
import { VatNote } from './VatNote';

/** The products that a plan or a pest sheet recommends. */
export function ProductRows({ productIds }: { productIds: string[] }) {
  const { t } = useTranslation('shop');
  const isOnline = useIsOnline();
  const { data: products, error, isFetching, refetch } = useProductsByIdQuery(productIds);
  if (productIds.length === 0 || products?.length === 0) return null;
  if (products) {
    return (
      <View>
        <ListCard>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </ListCard>
        <VatNote />
      </View>
    );
  }
  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('productsOffline')} />;
  if (!error || isFetching) {
    return (
      <LoadingRegion>
        <ListSkeleton rowCount={productIds.length} />
      </LoadingRegion>
    );
  }
  return <ErrorNotice error={error} onRetry={refetch} />;
}

function ProductRow({ product }: { product: Product }) {
  const { t } = useTranslation('shop');
  const variant = selectVariant(product);
  return (
    <Touchable onPress={() => router.push(`/product/${product.id}`)} style={styles.container}>
      <MediaRow leading={<Thumbnail url={product.images[0]} size={72} />} trailing={<Chevron />}>
        <Text variant="bodyStrong">{hyphenateName(product.name)}</Text>
        <Text variant="caption" color="textMuted">
          {variant.sizeLabel}
        </Text>
        <Price variant={variant} />
        {variant.stock === 0 && <Badge label={t('soldOut')} style={styles.badge} />}
      </MediaRow>
      <BiocideNotice text={product.biocideNotice} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  badge: { alignSelf: 'flex-start' },
});
