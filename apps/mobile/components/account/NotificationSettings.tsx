import { useTranslation } from 'react-i18next';

import { ListCard, Notice, OpenSettingsButton, Section, SwitchRow } from '@/components/ui';
import { useHasDeviceSyncFailed } from '@/lib/notifications/deviceSync';
import { PUSH_TOPICS } from '@/lib/notifications/store';
import { usePushSettings } from '@/lib/notifications/usePushSettings';

const TOPIC_ICONS = { notifyOrders: 'cube-outline', notifyAppointments: 'alarm-outline' } as const;

export function NotificationSettings() {
  const { t } = useTranslation('notifications');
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
          <OpenSettingsButton />
        </Notice>
      )}
      {hasSyncFailed && !isDenied && <Notice icon="cloud-offline" message={t('unsaved')} />}
    </Section>
  );
}
