import {
  getCallEndpoint,
  leaveCallEndpoint,
  reportCallConnectedEndpoint,
  SECOND_MS,
  type Call,
  type Endpoint,
} from '@baby-tracker/domain';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getDataOrThrow, type ApiError } from '../../api/api-client';
import { useAccount } from '../account/use-account';
import {
  getServerQueryKey,
  invalidateServerQueries,
  useServerQuery,
} from '../account/use-server-query';

const RETRY_DELAY_MS = 2 * SECOND_MS;

/** True if repeating the request cannot succeed. */
export function isPermanentError({ failure }: ApiError): boolean {
  return failure.status === 'refused' && failure.statusCode < 500 && failure.statusCode !== 429;
}

export function useCall(callId: string): UseQueryResult<Call, ApiError> {
  // A request keeps its ID after a failed join, so a cached status would close its next attempt.
  return useServerQuery(
    getCallEndpoint,
    { callId },
    { refetchOn: ['helpline_changed'], gcTime: 0 },
  );
}

/** Returns a function that sends `endpoint` until the server answers, even after an unmount. */
function useRetriedRequest(endpoint: Endpoint, callId: string): () => void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation<unknown, ApiError>({
    mutationKey: getServerQueryKey(endpoint, { callId }),
    mutationFn: async () => getDataOrThrow(await api.sendRequest(endpoint, { callId })),
    retry: (_failureCount, error) => !isPermanentError(error),
    retryDelay: RETRY_DELAY_MS,
    onSettled: () => invalidateServerQueries(queryClient, 'helpline_changed'),
  }).mutate;
}

/** `hasHungUp` outlives the screen, so reopening it never turns the devices back on. */
export function useHangUp(callId: string): { hasHungUp: boolean; hangUpCall: () => void } {
  const sendRequest = useRetriedRequest(leaveCallEndpoint, callId);
  const statuses = useMutationState({
    filters: { mutationKey: getServerQueryKey(leaveCallEndpoint, { callId }) },
    select: ({ state }) => state.status,
  });
  return {
    hasHungUp: statuses.some((status) => status !== 'error'),
    hangUpCall: () => sendRequest(),
  };
}

/** Clears the server's join timeout once media flows. */
export function useConnectionReport(call: Call, isConnected: boolean): void {
  const sendRequest = useRetriedRequest(reportCallConnectedEndpoint, call.id);
  const isReportDue = isConnected && call.connectedAt === null;
  useEffect(() => {
    if (isReportDue) {
      sendRequest();
    }
  }, [isReportDue, sendRequest]);
}
