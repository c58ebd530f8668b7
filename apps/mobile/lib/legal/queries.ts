import type { LegalPage } from '@cranny/api-client';
import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { getSettings } from '@/lib/settings';

export const LEGAL_PAGE_IDS: LegalPage['id'][] = ['terms', 'withdrawal', 'privacy', 'imprint'];

export function useLegalPagesQuery() {
  return useQuery({
    queryKey: ['legalPages'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/legal-pages', { params: { query: { locale: getSettings().language } } }),
      ),
    select: ({ items }) => items,
  });
}
