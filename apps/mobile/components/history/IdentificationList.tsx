import { useTranslation } from 'react-i18next';

import { ResultRow } from '@/components/plan/ResultRow';
import { Card, EmptyState, PagedList } from '@/components/ui';
import { openNewChat } from '@/lib/navigation';
import { useResultsQuery } from '@/lib/plans/queries';

export function IdentificationList() {
  const { t } = useTranslation('history');
  return (
    <PagedList
      query={useResultsQuery()}
      renderItem={(result) => (
        <Card>
          <ResultRow result={result} />
        </Card>
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('noIdentifications.title')}
          message={t('noIdentifications.message')}
          action={{ label: t('askAdvisor'), onPress: openNewChat }}
        />
      }
    />
  );
}
