import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import { useAppointmentsQuery } from '@/lib/appointments/queries';
import { openNewChat } from '@/lib/navigation';

import { AppointmentCard } from './AppointmentCard';

export function AppointmentsScreen() {
  const { t } = useTranslation('appointments');
  // A notification names its appointment.
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <PagedList
        query={useAppointmentsQuery()}
        renderItem={(appointment) => (
          <AppointmentCard appointment={appointment} isHighlighted={appointment.id === id} />
        )}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openNewChat }}
          />
        }
      />
    </Screen>
  );
}
