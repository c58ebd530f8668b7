import type { Product } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Icon,
  ListCard,
  ListSkeleton,
  Notice,
  Text,
  Thumbnail,
  Touchable,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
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
  const { t } = useTranslation(['shop', 'common']);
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
  if (!error || isFetching) return <ListSkeleton rowCount={productIds.length} />;
  return (
    <Notice tone="warning" message={getErrorMessage(error)}>
      <Button variant="outline" size="small" label={t('common:retry')} onPress={() => refetch()} />
    </Notice>
  );
}

function ProductRow({ product }: { product: Product }) {
  const { t } = useTranslation('shop');
  const variant = selectVariant(product);
  return (
    <Touchable onPress={() => router.push(`/product/${product.id}`)} style={styles.container}>
      <View style={styles.row}>
        <Thumbnail url={product.images[0]} size={72} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{hyphenateName(product.name)}</Text>
          <Text variant="caption" color="textMuted">
            {variant.sizeLabel}
          </Text>
          <Price variant={variant} />
          {variant.stock === 0 && <Badge label={t('soldOut')} style={styles.badge} />}
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <BiocideNotice text={product.biocideNotice} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  badge: { alignSelf: 'flex-start' },
});
