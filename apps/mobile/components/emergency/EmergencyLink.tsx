import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from '@/components/ui';

import { EmergencySheet } from './EmergencySheet';

const useIsOpen = create(() => false);

export function openEmergencySheet(): void {
  useIsOpen.setState(true);
}

export function EmergencyLink() {
  const { t } = useTranslation('emergency');
  return (
    <Button
      variant="link"
      size="small"
      icon="call-outline"
      label={t('title')}
      onPress={openEmergencySheet}
    />
  );
}

/** Lives in the root layout, so the sheet stays open when the notice that held the link goes. */
export function EmergencySheetHost() {
  return useIsOpen() && <EmergencySheet onClose={() => useIsOpen.setState(false)} />;
}
