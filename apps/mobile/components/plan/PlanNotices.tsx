import type { Plan } from '@cranny/api-client';

import { Notice } from '@/components/ui';

import { LegalNotice } from './LegalNotice';

/** The legal box and the warnings, which come before any step. */
export function PlanNotices({ plan }: { plan: Plan }) {
  return (
    <>
      <LegalNotice plan={plan} />
      {plan.warnings.map(({ id, title, text }) => (
        <Notice key={id} tone="warning" title={title} message={text} />
      ))}
    </>
  );
}
