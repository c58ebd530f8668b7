import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { signOut } from '@/lib/account/authentication';
import { useOutboxStore } from '@/lib/outbox/store';
import { useChangeQueueStore } from '@/lib/plans/changeQueue';

import { EndSessionDialog } from './EndSessionDialog';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentMessages = useOutboxStore(({ entries }) => entries.length > 0);
  const hasUnsentChanges = useChangeQueueStore(({ changes }) => changes.length > 0);
  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <EndSessionDialog
          title={t('signOut.title')}
          message={t(
            hasUnsentMessages || hasUnsentChanges ? 'signOut.unsentMessage' : 'signOut.message',
          )}
          confirmLabel={t('signOut.action')}
          successMessage={t('signOut.done')}
          endSession={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
