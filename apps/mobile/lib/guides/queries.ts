import type { Article } from '@cranny/api-client';
import { useQuery } from '@tanstack/react-query';

import { fetchTaggedList, selectItems } from '@/lib/api/conditional';
import { contentKeys, staleTimes } from '@/lib/query/client';

/** Every article and e-book with its text, newest first. */
export function useArticlesQuery() {
  return useQuery({
    queryKey: contentKeys.articles,
    queryFn: ({ client, queryKey }) =>
      fetchTaggedList<Article>(client.getQueryData(queryKey), (api, headers) =>
        api.GET('/articles', { headers }),
      ),
    select: selectItems<Article>,
    staleTime: staleTimes.content,
  });
}
