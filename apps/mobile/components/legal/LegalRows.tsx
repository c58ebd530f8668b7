import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { LEGAL_PAGE_IDS } from '@/lib/legal/queries';

/** Links to the withdrawal function and to every legal page. */
export function LegalRows() {
  const { t } = useTranslation(['legal', 'orders']);
  return (
    <ListCard>
      <ListRow title={t('orders:withdrawal.action')} onPress={() => router.push('/withdraw')} />
      {LEGAL_PAGE_IDS.map((id) => (
        <ListRow key={id} title={t(`pages.${id}`)} onPress={() => router.push(`/legal/${id}`)} />
      ))}
    </ListCard>
  );
}
