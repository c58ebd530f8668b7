import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  ErrorNotice,
  ListCard,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenScroll,
  StackHeader,
  SwitchRow,
  Text,
  type IconName,
} from '@/components/ui';
import { useAccountQuery } from '@/lib/account/queries';
import { goBack } from '@/lib/navigation';
import {
  HOUSEHOLD_FLAGS,
  useUpdateHouseholdMutation,
  type HouseholdFlag,
} from '@/lib/plans/household';
import type { Household } from '@/lib/plans/types';
import { showToast } from '@/lib/toast';

const FLAG_ICONS: Record<HouseholdFlag, IconName> = {
  hasCats: 'paw-outline',
  hasDogs: 'paw-outline',
  hasAquarium: 'fish-outline',
  hasSmallChildren: 'happy-outline',
  hasStingAllergy: 'medkit-outline',
  isRenting: 'key-outline',
};

export function HouseholdScreen() {
  const { t } = useTranslation(['household', 'common']);
  const accountQuery = useAccountQuery();
  const mutation = useUpdateHouseholdMutation();
  const [changes, setChanges] = useState<Household>({});
  const household = { ...accountQuery.data?.household, ...changes };

  function saveHousehold() {
    mutation.mutate(household, {
      onSuccess() {
        showToast(t('saved'));
        goBack();
      },
    });
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScroll>
        <QueryState
          query={accountQuery}
          skeleton={<ListSkeleton rowCount={HOUSEHOLD_FLAGS.length} />}
        >
          {() => (
            <>
              <Text color="textMuted">{t('introduction')}</Text>
              <ListCard>
                {HOUSEHOLD_FLAGS.map((flag) => (
                  <SwitchRow
                    key={flag}
                    icon={FLAG_ICONS[flag]}
                    title={t(`flags.${flag}.title`)}
                    subtitle={t(`flags.${flag}.detail`)}
                    value={household[flag] ?? false}
                    onValueChange={(value) => setChanges({ ...changes, [flag]: value })}
                  />
                ))}
              </ListCard>
              <Text variant="caption" color="textMuted">
                {t('privacy')}
              </Text>
            </>
          )}
        </QueryState>
      </ScreenScroll>
      {accountQuery.data && (
        <ActionBar isStacked>
          <ErrorNotice error={mutation.error} />
          <Button label={t('common:save')} isLoading={mutation.isPending} onPress={saveHousehold} />
        </ActionBar>
      )}
    </Screen>
  );
}
