import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { dismissHouseholdPrompt, useHouseholdPromptStore } from '@/lib/plans/household';

/** Asks for the household profile on a plan that it could change. */
export function HouseholdPrompt({ planId }: { planId: string }) {
  const { t } = useTranslation('household');
  const isDismissed = useHouseholdPromptStore((state) => state.dismissedPlanIds.includes(planId));
  if (isDismissed) return null;
  return (
    <Notice icon="paw" title={t('prompt.title')} message={t('prompt.message')}>
      <Button
        variant="outline"
        size="small"
        label={t('prompt.accept')}
        onPress={() => router.push('/household')}
      />
      <Button
        variant="link"
        size="small"
        label={t('prompt.dismiss')}
        onPress={() => dismissHouseholdPrompt(planId)}
      />
    </Notice>
  );
}
