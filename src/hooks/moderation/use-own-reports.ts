import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { LIST_OWN_REPORTS, type OwnReport, type PageCursor } from '@contracts/submissions';

import { useRuntime } from '../use-runtime';

export function useOwnReports(): UseInfiniteQueryResult<OwnReport[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: [LIST_OWN_REPORTS.path],
    queryFn: ({ pageParam }) => api.callEndpoint(LIST_OWN_REPORTS, { cursor: pageParam }),
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
