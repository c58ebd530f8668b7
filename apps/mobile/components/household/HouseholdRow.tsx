import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useAccountQuery } from '@/lib/account/queries';
import { HOUSEHOLD_FLAGS } from '@/lib/plans/household';

/** Summarises the household profile and opens it for editing. */
export function HouseholdRow() {
  const { t } = useTranslation('household');
  const household = useAccountQuery().data?.household;
  const titles = HOUSEHOLD_FLAGS.filter((flag) => household?.[flag]).map((flag) =>
    t(`flags.${flag}.title`),
  );
  return (
    <ListRow
      icon="home-outline"
      title={t('title')}
      subtitle={household ? titles.join(', ') || t('none') : t('unset')}
      onPress={() => router.push('/household')}
    />
  );
}
