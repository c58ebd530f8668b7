import type { Order } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FirstLineIcon, Text } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { buildTimeline, type TimelineStep } from '@/lib/orders/timeline';
import { createThemedStyles, spacing } from '@/lib/theme';

function getMark({ status, changedAt }: TimelineStep) {
  if (!changedAt) return { name: 'ellipse-outline', color: 'textMuted' } as const;
  if (status === 'payment_failed') return { name: 'alert-circle', color: 'danger' } as const;
  if (status === 'cancelled') return { name: 'close-circle', color: 'neutral' } as const;
  return { name: 'checkmark-circle', color: 'link' } as const;
}

export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const steps = buildTimeline(order);
  return (
    <Card isPadded style={styles.card} testID="timeline">
      {steps.map((step, index) => {
        const { status, changedAt } = step;
        const nextStep = steps[index + 1];
        const title = status === 'pending_payment' ? t('placed') : t(`statuses.${status}`);
        const date = changedAt && formatDateTime(changedAt);
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={`${title}, ${date ?? t('upcoming')}`}
            style={styles.step}
          >
            <View style={styles.rail}>
              <FirstLineIcon {...getMark(step)} size={24} />
              {nextStep && (
                <View style={[styles.line, nextStep.changedAt !== null && styles.completedLine]} />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.spaced]}>
              <Text variant={date ? 'bodyStrong' : 'body'} color={date ? 'text' : 'textMuted'}>
                {title}
              </Text>
              {date && (
                <Text variant="caption" color="textMuted">
                  {date}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  completedLine: { backgroundColor: colors.link },
  texts: { flex: 1, paddingTop: spacing.xxs },
  spaced: { paddingBottom: spacing.lg },
}));
