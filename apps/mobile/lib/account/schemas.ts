import { z } from 'zod';

import { i18n } from '@/lib/i18n';

export const CODE_LENGTH = 6;
const MAX_NAME_LENGTH = 100;

/** A pasted code can contain spaces or the text around it. */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function createCodeSchema() {
  const message = i18n.t('account:signIn.codeIncomplete');
  return z.object({ code: z.string().length(CODE_LENGTH, message) });
}

export function createProfileSchema() {
  const message = i18n.t('account:profile.nameTooLong', { count: MAX_NAME_LENGTH });
  return z.object({ displayName: z.string().trim().max(MAX_NAME_LENGTH, message) });
}
