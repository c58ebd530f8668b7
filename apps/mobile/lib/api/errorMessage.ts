import { i18n } from '@/lib/i18n';

import { ApiError } from './errors';

/** The text that a user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const messages: Record<string, string> = i18n.t('errors:codes', { returnObjects: true });
  return (error instanceof ApiError && messages[error.code]) || i18n.t('errors:codes.unknown');
}
