import { useInfiniteQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { flattenPages, pagingOptions } from '@/lib/query/paging';

export const appointmentKeys = { all: ['appointments'] as const };

/** The user's appointments, the latest start first. */
export function useAppointmentsQuery() {
  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: appointmentKeys.all,
    queryFn: ({ pageParam: cursor }) =>
      callApi((api) => api.GET('/appointments', { params: { query: { cursor } } })),
    select: flattenPages,
    staleTime: 0,
  });
}
