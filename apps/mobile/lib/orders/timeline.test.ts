import type { OrderStatus } from '@cranny/api-client';

import { buildTimeline } from './timeline';

/** Lists the steps, with the upcoming ones in parentheses. */
function describeTimeline(statuses: OrderStatus[]): string {
  const timeline = statuses.map((status) => ({ status, changedAt: '2026-05-04T10:00:00Z' }));
  return buildTimeline({ status: statuses.at(-1)!, timeline })
    .map(({ status, changedAt }) => (changedAt ? status : `(${status})`))
    .join(' ');
}

test.each<[OrderStatus[], string]>([
  [['pending_payment'], 'pending_payment (paid) (shipped) (delivered)'],
  [['pending_payment', 'paid', 'shipped'], 'pending_payment paid shipped (delivered)'],
  [['pending_payment', 'paid', 'cancelled'], 'pending_payment paid cancelled'],
  [
    ['pending_payment', 'payment_failed', 'pending_payment', 'payment_failed'],
    'pending_payment payment_failed (paid) (shipped) (delivered)',
  ],
  [
    ['pending_payment', 'payment_failed', 'pending_payment', 'paid'],
    'pending_payment paid (shipped) (delivered)',
  ],
])('%j is shown as %s', (statuses, expectedSteps) => {
  expect(describeTimeline(statuses)).toBe(expectedSteps);
});
