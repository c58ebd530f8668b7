import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '@/components/ui';
import { useIsOnline } from '@/lib/query/connectivity';

/** Says why there is no current quote, and therefore no checkout. */
export function QuoteStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation('cart');
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline" message={t('offline')} />;

  return <ErrorNotice error={error} onRetry={onRetry} />;
}
