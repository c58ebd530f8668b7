import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errorMessage';

import { Button } from './Button';
import { Notice } from './Notice';

type ErrorNoticeProps = { error: unknown; onRetry?: () => unknown };

/** Says why a request failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" message={getErrorMessage(error)}>
      {onRetry && (
        <Button variant="outline" size="small" label={t('retry')} onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
