import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SearchField, TabHeader } from '@/components/ui';
import { useDebouncedValue } from '@/lib/shop/useDebouncedValue';
import { spacing } from '@/lib/theme';

import { ShopResults } from './ShopResults';

const SEARCH_DELAY_MS = 250;

export function ShopScreen() {
  const { t } = useTranslation(['shop', 'common']);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <Screen>
      <TabHeader title={t('common:tabs.shop')} />
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ShopResults search={search} onSearchChange={setSearchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.screen } });
