import { useTranslation } from 'react-i18next';

import { Button, Icon, ListCard, ListRow, Section, Sheet, Text } from '@/components/ui';
import { getEmergencyNumbers } from '@/lib/emergencyNumbers';
import { useSettings } from '@/lib/settings';

import { callNumber } from './callNumber';

/** The emergency numbers for the user's country. It needs no connection. */
export function EmergencySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('emergency');
  const { country } = useSettings();
  const { emergency, outOfHoursDoctor, poisonCentres } = getEmergencyNumbers(country);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Button
        variant="danger"
        icon="call"
        label={t('call', { number: emergency })}
        onPress={() => callNumber(emergency)}
      />
      <Text>{t('advice', { number: emergency })}</Text>
      {outOfHoursDoctor && (
        <ListCard>
          <NumberRow name={t('outOfHoursDoctor')} number={outOfHoursDoctor} />
        </ListCard>
      )}
      {poisonCentres.length > 0 && (
        <Section title={t('poisonCentres')}>
          <Text color="textMuted">{t('poisonAdvice')}</Text>
          <ListCard>
            {poisonCentres.map((centre) => (
              <NumberRow key={centre.number} {...centre} />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}

function NumberRow({ name, number }: { name: string; number: string }) {
  return (
    <ListRow
      title={name}
      subtitle={number}
      trailing={<Icon name="call-outline" color="link" />}
      onPress={() => callNumber(number)}
    />
  );
}
