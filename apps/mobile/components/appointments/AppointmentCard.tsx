import type { Appointment } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, MediaRow, Text, type BadgeTone, type IconName } from '@/components/ui';
import { formatDateTime, formatMonth, formatWeekday } from '@/lib/format';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

const STATUS_BADGES: Record<Appointment['status'], { tone: BadgeTone; icon: IconName }> = {
  scheduled: { tone: 'success', icon: 'calendar' },
  changed: { tone: 'warning', icon: 'swap-horizontal' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  done: { tone: 'neutral', icon: 'checkmark-circle' },
};

type AppointmentCardProps = { appointment: Appointment; isHighlighted: boolean };

export function AppointmentCard({ appointment, isHighlighted }: AppointmentCardProps) {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { startsAt, topic, status } = appointment;
  const isOpen = status === 'scheduled' || status === 'changed';
  const dateColor = isOpen ? 'onAccent' : 'textMuted';
  return (
    <Card style={isHighlighted && styles.highlighted}>
      <View accessible style={styles.row}>
        <MediaRow
          leading={
            <View aria-hidden style={[styles.date, isOpen && styles.openDate]}>
              <Text variant="captionStrong" color={dateColor}>
                {formatMonth(startsAt)}
              </Text>
              <Text variant="title" color={dateColor}>
                {new Date(startsAt).getDate()}
              </Text>
            </View>
          }
        >
          <Text variant="bodyStrong">{topic}</Text>
          <Text variant="caption" color="textMuted">
            {formatWeekday(startsAt)}, {formatDateTime(startsAt)}
          </Text>
          <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} style={styles.badge} />
        </MediaRow>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { borderWidth: 2, borderColor: colors.primary },
  row: { padding: spacing.md },
  date: {
    minWidth: 72,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  openDate: { backgroundColor: colors.accent },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xxs },
}));
