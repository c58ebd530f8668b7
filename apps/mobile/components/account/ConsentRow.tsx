import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useUpdateAccountMutation } from '@/lib/account/queries';
import { usePromptStore } from '@/lib/advisor/prompts';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { showToast } from '@/lib/toast';

/** Gives or revokes the consent to the hosted model. */
export function ConsentRow({ hasConsent }: { hasConsent: boolean }) {
  const { t } = useTranslation('account');
  const { mutate: updateAccount, isPending, variables } = useUpdateAccountMutation();

  function changeConsent(hasHostedConsent: boolean) {
    usePromptStore.setState({ hasAnsweredHostedConsent: true });
    updateAccount({ hasHostedConsent }, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  return (
    <SwitchRow
      icon="sparkles-outline"
      title={t('consent.title')}
      subtitle={t('consent.detail')}
      value={isPending ? Boolean(variables.hasHostedConsent) : hasConsent}
      disabled={isPending}
      onValueChange={changeConsent}
    />
  );
}
