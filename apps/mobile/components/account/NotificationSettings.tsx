import { useTranslation } from 'react-i18next';

import { Button, ListCard, Notice, Section, SwitchRow } from '@/components/ui';
import { useHasDeviceSyncFailed } from '@/lib/notifications/deviceSync';
import { PUSH_TOPICS } from '@/lib/notifications/store';
import { usePushSettings } from '@/lib/notifications/usePushSettings';
import { getServices } from '@/lib/services';

const TOPIC_ICONS = { notifyOrders: 'cube-outline', notifyAppointments: 'alarm-outline' } as const;

export function NotificationSettings() {
  const { t } = useTranslation(['notifications', 'common']);
  const { isSupported, isDenied, isEnabled, setEnabled } = usePushSettings();
  const hasSyncFailed = useHasDeviceSyncFailed();
  return (
    <Section title={t('title')}>
      <ListCard>
        {PUSH_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`${topic}.title`)}
            subtitle={t(`${topic}.detail`)}
            value={isEnabled(topic)}
            disabled={!isSupported || isDenied}
            onValueChange={(value) => setEnabled(topic, value)}
          />
        ))}
      </ListCard>
      {!isSupported && <Notice icon="notifications-off" message={t('unsupported')} />}
      {isSupported && isDenied && (
        <Notice tone="warning" icon="notifications-off" message={t('denied')}>
          <Button
            variant="outline"
            size="small"
            label={t('common:openSettings')}
            onPress={() => getServices().systemApps.openSettings()}
          />
        </Notice>
      )}
      {hasSyncFailed && !isDenied && <Notice icon="cloud-offline" message={t('unsaved')} />}
    </Section>
  );
}
