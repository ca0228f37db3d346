import { getHelplineEndpoint, type Call, type EndpointResponse } from '@baby-tracker/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '../../api/api-client';
import { useAccount } from '../account/use-account';
import { getServerQueryKey, useServerQuery } from '../account/use-server-query';

type Helpline = EndpointResponse<typeof getHelplineEndpoint>;

export function useHelpline(): UseQueryResult<Helpline, ApiError> {
  return useServerQuery(getHelplineEndpoint, {}, { refetchOn: ['helpline_changed'] });
}

/** Returns a function that shows a response's call at once, without waiting for the socket. */
export function useSetLatestCall(): (latestCall: Call) => Promise<void> {
  const { store } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = getServerQueryKey(getHelplineEndpoint);
  return async (latestCall) => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Helpline>(queryKey, (helpline) => ({
      isConsultantOnline: helpline?.isConsultantOnline ?? false,
      serverTime: store.getServerTime(),
      latestCall,
    }));
    // The cancelled request may have held a later status than `latestCall`.
    void queryClient.invalidateQueries({ queryKey });
  };
}
