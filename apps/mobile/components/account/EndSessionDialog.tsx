import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { ConfirmDialog } from '@/components/ui';
import { showToast } from '@/lib/toast';

type EndSessionDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  endSession: () => Promise<void>;
  onClose: () => void;
};

/** Confirms a sign-out or a deletion, then returns to Home. */
export function EndSessionDialog({
  successMessage,
  endSession,
  onClose,
  ...texts
}: EndSessionDialogProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: endSession,
    // Unlike a callback passed to `mutate`, this one also runs after the dialog has unmounted.
    onSuccess() {
      onClose();
      showToast(successMessage);
      router.dismissTo('/');
    },
  });
  return (
    <ConfirmDialog
      {...texts}
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={mutate}
      onCancel={onClose}
    />
  );
}
