import type { Pest } from '@cranny/api-client';
import { useQuery } from '@tanstack/react-query';

import { fetchTaggedList, selectItems } from '@/lib/api/conditional';
import { contentKeys, staleTimes } from '@/lib/query/client';

/** The whole catalogue, with every sheet's text. */
export function usePestsQuery() {
  return useQuery({
    queryKey: contentKeys.pests,
    queryFn: ({ client, queryKey }) =>
      fetchTaggedList<Pest>(client.getQueryData(queryKey), (api, headers) =>
        api.GET('/pests', { headers }),
      ),
    select: selectItems<Pest>,
    staleTime: staleTimes.content,
  });
}

/** The pests with these ids, in the same order. Unknown ids are left out. */
export function usePests(pestIds: readonly string[]): Pest[] {
  const { data: pests = [] } = usePestsQuery();
  return pestIds.flatMap((pestId) => pests.find(({ id }) => id === pestId) ?? []);
}
