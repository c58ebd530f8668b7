import type { Order, OrderStatus } from '@cranny/api-client';

export type TimelineStep = { status: OrderStatus; changedAt: string | null };

const DELIVERY_STATUSES: OrderStatus[] = ['paid', 'shipped', 'delivered'];

/** The steps so far, without superseded payment attempts, then the steps to come without a date. */
export function buildTimeline({ status, timeline }: Pick<Order, 'status' | 'timeline'>) {
  const pastSteps: TimelineStep[] = timeline.filter((change, index) => {
    if (change.status === 'pending_payment') return index === 0;
    return change.status !== 'payment_failed' || index === timeline.length - 1;
  });
  if (status === 'cancelled') return pastSteps;
  const upcomingStatuses = DELIVERY_STATUSES.slice(DELIVERY_STATUSES.indexOf(status) + 1);
  return [...pastSteps, ...upcomingStatuses.map((next) => ({ status: next, changedAt: null }))];
}
