import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ActionBar, Button, ConfirmDialog, ErrorNotice } from '@/components/ui';
import { goBack } from '@/lib/navigation';

type SaveBarProps = {
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: () => void;
};

/** A form's Save button. It closes the screen after saving, and asks before changes are lost. */
export function SaveBar({ isDirty, mutation, onSave }: SaveBarProps) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { isPending, isSuccess, error } = mutation;
  usePreventRemove(isDirty && !isSuccess, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!isSuccess) return;
    AccessibilityInfo.announceForAccessibility(t('form.saved'));
    goBack();
  }, [isSuccess, t]);

  return (
    <ActionBar isStacked>
      <ErrorNotice error={error} />
      <Button label={t('common:save')} isLoading={isPending} onPress={() => onSave()} />
      {blockedAction && (
        <ConfirmDialog
          isDestructive
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </ActionBar>
  );
}
