import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton, EmptyState, QueryState, Screen, StackHeader } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useResultQuery } from '@/lib/plans/queries';

import { ResultView } from './ResultView';

export function ResultScreen() {
  const { t } = useTranslation('plan');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useResultQuery(id);
  const isDeleted = hasErrorCode(query.error, 'not_found');

  if (query.data && !isDeleted) {
    return <ResultView key={id} result={query.data} refetch={query.refetch} />;
  }
  return (
    <Screen>
      <StackHeader />

      {isDeleted ? (
        <EmptyState
          illustration="search"
          title={t('deleted.title')}
          message={t('deleted.message')}
          action={{ label: t('deleted.action'), onPress: () => router.dismissTo('/history') }}
        />
      ) : (
        <QueryState query={query} skeleton={<DetailSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
