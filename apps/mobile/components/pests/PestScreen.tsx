import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton, EmptyState, QueryState, Screen, StackHeader } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';

import { PestSheet } from './PestSheet';

export function PestScreen() {
  const { t } = useTranslation('pests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const pestsQuery = usePestsQuery();
  const pest = pestsQuery.data?.find((candidate) => candidate.id === id);
  if (pest) return <PestSheet key={pest.id} pest={pest} />;
  return (
    <Screen>
      <StackHeader />
      <QueryState query={pestsQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            illustration="search"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/pests') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
