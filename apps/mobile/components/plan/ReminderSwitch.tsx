import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, OpenSettingsButton, SwitchRow } from '@/components/ui';
import { formatTime } from '@/lib/format';
import { getReminderDate, setRemindersEnabled, useReminderStore } from '@/lib/plans/reminders';
import { getServices } from '@/lib/services';
import { usePermission } from '@/lib/services/usePermission';
import { spacing } from '@/lib/theme';

type ReminderSwitchProps = { planId: string; checkTime: string };

export function ReminderSwitch({ planId, checkTime }: ReminderSwitchProps) {
  const { t } = useTranslation('plan');
  const { notifications } = getServices();
  const permission = usePermission('notifications', notifications.permission);
  const isEnabled = useReminderStore(({ planIds }) => planIds.includes(planId));
  const [now] = useState(() => new Date());

  // The choice is kept after a denial, so reminders start once the user allows them in Settings.
  async function changeReminders(shouldEnable: boolean) {
    if (shouldEnable) await permission.request();
    setRemindersEnabled(planId, shouldEnable);
  }

  return (
    <View>
      <SwitchRow
        icon="notifications-outline"
        title={t('reminders.title')}
        subtitle={t('reminders.subtitle', {
          time: formatTime(getReminderDate(checkTime, now).toISOString()),
        })}
        value={isEnabled}
        onValueChange={changeReminders}
      />
      {isEnabled && permission.state && permission.state !== 'granted' && (
        <View style={styles.notice}>
          <Notice tone="warning" icon="notifications-off" message={t('reminders.denied')}>
            <OpenSettingsButton />
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.sm, paddingTop: 0 } });
