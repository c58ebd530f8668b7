import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CheckRow,
  Divider,
  EmptyState,
  Screen,
  SearchField,
  StackHeader,
  Text,
} from '@/components/ui';
import { searchCountries } from '@/lib/account/countries';
import { goBack } from '@/lib/navigation';
import { updateSettings, useSettings } from '@/lib/settings';
import { spacing } from '@/lib/theme';

export function CountryScreen() {
  const { t } = useTranslation('account');
  const settings = useSettings();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');

  function selectCountry(country: string) {
    updateSettings({ country });
    goBack();
  }

  return (
    <Screen>
      <StackHeader title={t('country.title')} />
      <View style={styles.search}>
        <SearchField
          label={t('country.search')}
          placeholder={t('country.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <View role="radiogroup" aria-label={t('country.title')} style={styles.list}>
        <FlashList
          data={searchCountries(searchText, settings)}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => (
            <CheckRow
              kind="option"
              title={item.name}
              isChecked={item.code === settings.country}
              onPress={() => selectCountry(item.code)}
            />
          )}
          ListHeaderComponent={
            <Text color="textMuted" style={styles.explanation}>
              {t('country.explanation')}
            </Text>
          }
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              illustration="search"
              title={t('country.noMatch.title')}
              message={t('country.noMatch.message')}
            />
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.xs, paddingBottom: insets.bottom }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { flex: 1 },
});
