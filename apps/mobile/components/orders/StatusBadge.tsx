import type { OrderStatus } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeTone, type IconName } from '@/components/ui';
import { spacing } from '@/lib/theme';

const APPEARANCES: Record<OrderStatus, { tone: BadgeTone; icon: IconName }> = {
  pending_payment: { tone: 'warning', icon: 'time' },
  payment_failed: { tone: 'danger', icon: 'alert-circle' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  shipped: { tone: 'success', icon: 'cube' },
  delivered: { tone: 'success', icon: 'home' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function StatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation('orders');
  return <Badge {...APPEARANCES[status]} label={t(`statuses.${status}`)} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xxs } });
