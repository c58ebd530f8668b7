import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  MediaRow,
  Section,
  Text,
} from '@/components/ui';
import { formatDayAndMonth, formatRelativeDay } from '@/lib/format';
import { deleteCount, enqueueChange, useQueuedChanges } from '@/lib/plans/changeQueue';
import { findNextCheckTime, isCheckDue } from '@/lib/plans/nextTask';
import type { Count, FollowUp } from '@/lib/plans/types';
import { radius, spacing, useTheme } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import { ReminderSwitch } from './ReminderSwitch';
import { TrendChart } from './TrendChart';

const VERDICTS = {
  too_early: { icon: 'hourglass-outline', color: 'neutral', fill: 'neutralFill' },
  falling: { icon: 'trending-down', color: 'success', fill: 'successFill' },
  gone: { icon: 'checkmark-done', color: 'success', fill: 'successFill' },
  not_improving: { icon: 'alert', color: 'warning', fill: 'warningFill' },
} as const;

type FollowUpSectionProps = { planId: string; followUp: FollowUp; onLogCount: () => void };

export function FollowUpSection({ planId, followUp, onLogCount }: FollowUpSectionProps) {
  const { t } = useTranslation('plan');
  const now = new Date();
  const nextCheckTime = isCheckDue(followUp, now) ? undefined : findNextCheckTime(followUp, now);
  const lastCount = followUp.counts.at(-1);
  const [firstCheckTime] = followUp.checkTimes;
  return (
    <Section title={t('followUp.title')}>
      <ListCard>
        <View style={styles.summary}>
          <TrendVerdict followUp={followUp} />
          {followUp.periods.length > 0 && <TrendChart periods={followUp.periods} />}
          <Button
            variant="secondary"
            icon="add"
            label={t(`followUp.log.${followUp.countMethod}`)}
            onPress={onLogCount}
          />
        </View>
        {lastCount && <LastCountRow planId={planId} count={lastCount} />}
        {nextCheckTime && (
          <ListRow
            icon="calendar-outline"
            title={t('followUp.nextCheck', { date: formatDayAndMonth(nextCheckTime) })}
            subtitle={followUp.instruction}
          />
        )}
        {firstCheckTime && <ReminderSwitch planId={planId} checkTime={firstCheckTime} />}
      </ListCard>
    </Section>
  );
}

function TrendVerdict({ followUp }: { followUp: FollowUp }) {
  const { colors } = useTheme();
  const { icon, color, fill } = VERDICTS[followUp.verdict];
  return (
    <View accessible aria-live="polite">
      <MediaRow
        leading={
          <View style={[styles.verdictIcon, { backgroundColor: colors[fill] }]}>
            <Icon name={icon} color={color} />
          </View>
        }
        style={styles.verdict}
      >
        <Text variant="bodyLargeStrong">{followUp.verdictTitle}</Text>
        <Text color="textMuted">{followUp.verdictText}</Text>
      </MediaRow>
    </View>
  );
}

function LastCountRow({ planId, count }: { planId: string; count: Count }) {
  const { t } = useTranslation('plan');
  const isTrendPending = useQueuedChanges(planId).some(({ kind }) => kind !== 'setStep');

  function removeCount() {
    deleteCount(planId, count.id);
    showToast(t('followUp.countRemoved'), {
      label: t('followUp.undo'),
      onPress: () => enqueueChange(planId, { kind: 'addCount', count }),
    });
  }

  return (
    <ListRow
      icon="create-outline"
      title={t('followUp.lastCount', { count: count.count })}
      subtitle={isTrendPending ? t('followUp.trendPending') : formatRelativeDay(count.countedAt)}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('followUp.removeCount')}
          onPress={removeCount}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: spacing.lg },
  verdict: { alignItems: 'flex-start' },
  verdictIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
