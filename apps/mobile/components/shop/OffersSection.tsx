import type { Product } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section, useGridRows } from '@/components/ui';
import { useOffersQuery } from '@/lib/shop/queries';
import { spacing } from '@/lib/theme';

import { ProductCardRow } from './ProductCard';
import { VatNote } from './VatNote';

const NO_OFFERS: Product[] = [];

export function OffersSection() {
  const { t } = useTranslation(['shop', 'common']);
  const rows = useGridRows(useOffersQuery().data ?? NO_OFFERS);
  if (rows.length === 0) return null;
  return (
    <Section
      title={t('filters.offers')}
      action={{ label: t('common:tabs.shop'), onPress: () => router.navigate('/shop') }}
    >
      <View testID="offers">
        {rows.map((products, index) => (
          <ProductCardRow key={index} products={products} />
        ))}
        <View style={styles.note}>
          <VatNote />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { marginVertical: -spacing.md } });
