import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getServices } from '@/lib/services';
import { usePermission } from '@/lib/services/usePermission';
import { showToast } from '@/lib/toast';

import { useOpenResultsQuery } from './queries';
import { buildReminders, replaceReminders, useReminderStore } from './reminders';

/** Keeps the phone's scheduled reminders equal to the checks of the open plans that have them on. */
export function useReminderSync(): void {
  const { t } = useTranslation('plan');
  const { data: openResults } = useOpenResultsQuery();
  const planIds = useReminderStore((state) => state.planIds);
  const permission = usePermission('notifications', getServices().notifications.permission);
  const isPermitted = permission.state === 'granted';

  useEffect(() => {
    if (!openResults || !isPermitted) return;
    const results = openResults.filter(({ plan }) => planIds.includes(plan.id));
    replaceReminders(buildReminders(results, new Date())).catch(() =>
      showToast(t('reminders.failed')),
    );
  }, [openResults, planIds, isPermitted, t]);
}
