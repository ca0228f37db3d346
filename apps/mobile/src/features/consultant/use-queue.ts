import { getQueueEndpoint, type EndpointResponse } from '@baby-tracker/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDataOrThrow, type ApiError } from '../../api/api-client';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';
import { getServerQueryKey } from '../account/use-server-query';

const ERROR_REFETCH_INTERVAL_MS = 5000;

export interface Queue extends EndpointResponse<typeof getQueueEndpoint> {
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

export function useQueue(): UseQueryResult<Queue, ApiError> {
  const { api, isExpired } = useAccount();
  const { clock } = useServices();
  return useQuery<Queue, ApiError>({
    queryKey: getServerQueryKey(getQueueEndpoint),
    queryFn: async () => {
      const queue = getDataOrThrow(await api.sendRequest(getQueueEndpoint, {}));
      return { ...queue, clockOffsetMs: queue.serverTime - clock.getNow() };
    },
    retry: false,
    // One failed request must not hide a waiting parent until the next socket message.
    refetchInterval: ({ state }) => state.error !== null && !isExpired && ERROR_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['authenticated', 'helpline_changed'] },
  });
}
