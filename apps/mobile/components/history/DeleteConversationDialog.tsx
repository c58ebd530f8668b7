import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { useDeleteConversationMutation } from '@/lib/conversations/queries';
import { getConversationTitle } from '@/lib/conversations/title';
import type { UnsentConversation } from '@/lib/outbox/useUnsentConversations';
import { showToast } from '@/lib/toast';

type DeleteConversationDialogProps = { conversation: UnsentConversation; onClose: () => void };

export function DeleteConversationDialog({ conversation, onClose }: DeleteConversationDialogProps) {
  const { t } = useTranslation(['history', 'common']);
  const { mutate: deleteConversation, isPending, error } = useDeleteConversationMutation();

  function finishDeletion() {
    showToast(t('deleted'));
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('confirmation.title')}
      message={t('confirmation.message', { title: getConversationTitle(conversation) })}
      confirmLabel={t('common:delete')}
      isLoading={isPending}
      error={error}
      onConfirm={() => deleteConversation(conversation.id, { onSuccess: finishDeletion })}
      onCancel={onClose}
    />
  );
}
