import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function EmptyCart() {
  const { t } = useTranslation('cart');
  return (
    <EmptyState
      illustration="bag"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.dismissTo('/shop') }}
    />
  );
}
