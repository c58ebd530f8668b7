import type { Result } from '@cranny/api-client';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import {
  Chevron,
  ListCard,
  MediaRow,
  ProgressBar,
  Section,
  Text,
  Thumbnail,
  Touchable,
} from '@/components/ui';
import { formatDayAndMonth } from '@/lib/format';
import { useLocalPlan } from '@/lib/plans/changeQueue';
import {
  countProgress,
  findNextTask,
  isUrgentTask,
  sortByUrgency,
  type NextTask,
} from '@/lib/plans/nextTask';
import { useOpenResultsQuery } from '@/lib/plans/queries';
import { spacing } from '@/lib/theme';

const MAX_PLAN_COUNT = 3;

/** Home's list of open plans, each with its progress and the next thing due. */
export function ActivePlans() {
  const { t } = useTranslation('plan');
  const { data: results = [] } = useOpenResultsQuery();
  if (results.length === 0) return null;
  return (
    <Section title={t('active.title')}>
      <ListCard>
        {sortByUrgency(results, new Date())
          .slice(0, MAX_PLAN_COUNT)
          .map((result) => (
            <ActivePlanRow key={result.id} result={result} />
          ))}
      </ListCard>
    </Section>
  );
}

function describeTask(task: NextTask, t: TFunction<'plan'>): string {
  switch (task.kind) {
    case 'dueCheck':
      return t(`followUp.due.${task.countMethod}`);
    case 'professional':
      return t('active.professional');
    case 'step':
      return t('active.step', { title: task.step.title });
    case 'laterCheck':
      return t('followUp.nextCheck', { date: formatDayAndMonth(task.time) });
  }
}

function ActivePlanRow({ result }: { result: Result }) {
  const { t } = useTranslation('plan');
  const { pest } = result;
  const plan = useLocalPlan(result.plan);
  const task = findNextTask(plan, new Date());
  const isUrgent = isUrgentTask(task);
  const progress = countProgress(plan.steps);
  return (
    <Touchable onPress={() => router.push(`/result/${result.id}`)} style={styles.row}>
      <MediaRow leading={<Thumbnail size={64} {...getPlateProps(pest)} />} trailing={<Chevron />}>
        <Text variant="bodyStrong">{pest.name}</Text>
        {task && (
          <Text
            variant={isUrgent ? 'captionStrong' : 'caption'}
            color={isUrgent ? 'warning' : 'text'}
          >
            {describeTask(task, t)}
          </Text>
        )}
        <View style={styles.progress}>
          <ProgressBar fraction={progress.doneStepCount / progress.stepCount} style={styles.bar} />
          <Text variant="caption" color="textMuted">
            {t('sectionProgress', progress)}
          </Text>
        </View>
      </MediaRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  bar: { flex: 1, minWidth: 40 },
});
