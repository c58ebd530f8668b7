import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/lib/theme';

import { Button } from './Button';

type NextPageStatusProps = {
  query: { isFetchingNextPage: boolean; isFetchNextPageError: boolean; fetchNextPage(): unknown };
};

/** The end of a paged list: a spinner while a page loads, and a retry button after a failure. */
export function NextPageStatus({ query }: NextPageStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="outline" label={t('loadMore')} onPress={() => query.fetchNextPage()} />;
}
