import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { shareApiDocument } from '@/lib/documents/exports';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

import { syncChanges } from './changeSync';

async function shareReport(identificationId: string): Promise<void> {
  // The server writes the report, so it needs the latest steps and counts first.
  await syncChanges();
  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  await shareApiDocument({
    path: `/identifications/${identificationId}/report?utcOffsetMinutes=${utcOffsetMinutes}`,
    name: i18n.t('plan:report.fileName'),
    mimeType: 'application/pdf',
  });
}

export function useShareReportMutation() {
  return useMutation({
    mutationFn: shareReport,
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
