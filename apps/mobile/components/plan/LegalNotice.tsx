import type { Plan } from '@cranny/api-client';

import { Notice } from '@/components/ui';

export function LegalNotice({ plan: { legalTitle, legalNotice } }: { plan: Plan }) {
  if (!legalNotice) return null;
  return (
    <Notice
      tone="legal"
      title={legalTitle ?? undefined}
      message={legalNotice}
      testID="legal-notice"
    />
  );
}
