import { listCallHistoryEndpoint, type Call } from '@baby-tracker/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getDataOrThrow } from '../../api/api-client';
import { useAccount } from '../account/use-account';
import { getServerQueryKey } from '../account/use-server-query';

/** The account's ended calls, newest first. */
export function useCallHistory(): UseInfiniteQueryResult<Call[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: getServerQueryKey(listCallHistoryEndpoint),
    queryFn: async ({ pageParam }) =>
      getDataOrThrow(await api.sendRequest(listCallHistoryEndpoint, { cursor: pageParam })),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ calls }) => calls),
    retry: false,
    meta: { refetchOn: ['authenticated', 'helpline_changed'] },
  });
}
