import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { useAccountQuery, useUpdateAccountMutation } from '@/lib/account/queries';
import { useCapabilitiesQuery } from '@/lib/advisor/capabilities';
import { usePromptStore } from '@/lib/advisor/prompts';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { showToast } from '@/lib/toast';

// The server sends nothing to a hosted model until the account records this consent.

function markAnswered() {
  usePromptStore.setState({ hasAnsweredHostedConsent: true });
}

/** Asks once, without blocking the chat, when the server has a hosted model. */
export function ConsentCard() {
  const { t } = useTranslation('chat');
  const hasHostedModel = useCapabilitiesQuery().data?.hasHostedModel;
  const hasConsent = useAccountQuery().data?.hasHostedConsent;
  const hasAnswered = usePromptStore((state) => state.hasAnsweredHostedConsent);
  const { mutateAsync: updateAccount, isPending } = useUpdateAccountMutation();
  if (!hasHostedModel || hasConsent !== false || hasAnswered) return null;

  function giveConsent() {
    updateAccount({ hasHostedConsent: true }).then(markAnswered, (error: unknown) =>
      showToast(getErrorMessage(error)),
    );
  }

  return (
    <Notice icon="sparkles-outline" title={t('consent.title')} message={t('consent.message')}>
      <Button
        variant="outline"
        size="small"
        label={t('consent.allow')}
        isLoading={isPending}
        onPress={giveConsent}
      />
      <Button variant="outline" size="small" label={t('consent.decline')} onPress={markAnswered} />
    </Notice>
  );
}

/** Asks when dictation in the user's language is possible only with the hosted model. */
export function ConsentDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('chat');
  const { mutate: updateAccount, isPending, error } = useUpdateAccountMutation();

  function closeDialog() {
    markAnswered();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.allow')}
      cancelLabel={t('consent.decline')}
      isLoading={isPending}
      error={error}
      onConfirm={() => updateAccount({ hasHostedConsent: true }, { onSuccess: closeDialog })}
      onCancel={closeDialog}
    />
  );
}
