import type { Plan } from '@cranny/api-client';

import { Notice } from '@/components/ui';

/** The legal box and the warnings, which come before any step. */
export function PlanNotices({ plan }: { plan: Plan }) {
  return (
    <>
      {plan.legalNotice && (
        <Notice
          tone="legal"
          title={plan.legalTitle ?? undefined}
          message={plan.legalNotice}
          testID="legal-notice"
        />
      )}
      {plan.warnings.map(({ id, title, text }) => (
        <Notice key={id} tone="warning" title={title} message={text} />
      ))}
    </>
  );
}
