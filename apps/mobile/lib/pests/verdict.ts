import type { Pest } from '@cranny/api-client';

export type VerdictSource = Pick<Pest, 'verdict' | 'needsDistance'>;
export type DisplayedVerdict = Pest['verdict'] | 'leave_alone';

/** `harmless` means that no control is needed, and must not read as "safe to touch". */
export function getDisplayedVerdict({ verdict, needsDistance }: VerdictSource): DisplayedVerdict {
  return verdict === 'harmless' && needsDistance ? 'leave_alone' : verdict;
}
