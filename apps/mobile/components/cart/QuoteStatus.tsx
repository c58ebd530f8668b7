import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { useIsOnline } from '@/lib/query/connectivity';

/** Says why there is no current quote, and therefore no checkout. */
export function QuoteStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation(['cart', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline" message={t('offline')} />;
  if (!error) return null;
  return (
    <Notice tone="danger" message={getErrorMessage(error)}>
      <Button variant="outline" size="small" label={t('common:retry')} onPress={() => onRetry()} />
    </Notice>
  );
}
