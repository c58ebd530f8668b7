import type { Order } from '@cranny/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { useCancelOrderMutation } from '@/lib/orders/queries';
import { isPaid } from '@/lib/orders/settlement';

/** Stays mounted when the order can no longer be cancelled, so that a refusal remains visible. */
export function CancelOrderButton({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useCancelOrderMutation();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      {order.canCancel && (
        <Button
          variant="outline"
          label={t('cancel.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('cancel.title')}
          message={t(isPaid(order) ? 'cancel.paidMessage' : 'cancel.unpaidMessage')}
          confirmLabel={t('cancel.action')}
          cancelLabel={t('cancel.keep')}
          isLoading={isPending}
          error={error}
          onConfirm={() => mutate(order.id, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
