import { useTranslation } from 'react-i18next';

import { getServices } from '@/lib/services';

import { Button } from './Button';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      size="small"
      label={t('openSettings')}
      onPress={() => getServices().systemApps.openSettings()}
    />
  );
}
