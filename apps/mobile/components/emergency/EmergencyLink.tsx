import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { EmergencySheet } from './EmergencySheet';

export function EmergencyLink() {
  const { t } = useTranslation('emergency');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        size="small"
        icon="call-outline"
        label={t('title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EmergencySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
