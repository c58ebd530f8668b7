import type { Result } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPlateProps } from '@/components/pests/plateProps';
import { ConfidenceBadge, ListRow, Thumbnail } from '@/components/ui';
import { formatRelativeDay } from '@/lib/format';
import { useLocalPlan } from '@/lib/plans/changeQueue';
import { countProgress } from '@/lib/plans/nextTask';

/** An identification in a list. It opens the result screen. */
export function ResultRow({ result }: { result: Result }) {
  const { t } = useTranslation('plan');
  const { id, pest, status, confidenceBand, createdAt } = result;
  const { steps, followUp } = useLocalPlan(result.plan);

  function describeState(): string {
    if (status !== 'current') return t(`status.${status}`);
    if (followUp?.verdict === 'gone') return followUp.verdictTitle;
    return t('sectionProgress', countProgress(steps));
  }

  return (
    <ListRow
      title={pest.name}
      subtitle={`${formatRelativeDay(createdAt)} · ${describeState()}`}
      leading={<Thumbnail {...getPlateProps(pest)} />}
      badge={status === 'current' ? <ConfidenceBadge band={confidenceBand} /> : undefined}
      onPress={() => router.push(`/result/${id}`)}
    />
  );
}
