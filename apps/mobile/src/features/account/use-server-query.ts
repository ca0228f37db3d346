import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
  RecordType,
  ServerMessage,
} from '@baby-tracker/domain';
import {
  useMutation,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from './use-account';
import { getDataOrThrow, type ApiError } from '../../api/api-client';
import { useServices } from '../../services/services';

const MAX_RETRY_COUNT = 2;

type MessageType = ServerMessage['type'];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** In a server query. */
      refetchOn?: MessageType[];
      /** In a local query. */
      types?: readonly RecordType[];
    };
  }
}

export function getServerQueryKey(endpoint: Endpoint, input: object = {}): QueryKey {
  return ['server', endpoint.path, input];
}

export function invalidateServerQueries(queryClient: QueryClient, messageType: MessageType): void {
  const filters = {
    predicate: (query: Query) => query.meta?.refetchOn?.includes(messageType) ?? false,
  };
  // A request that is already under way may have been answered before the announced change.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/** Fetches `endpoint`, and again whenever the socket reconnects or receives one of `refetchOn`. */
export function useServerQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { refetchOn = [], gcTime }: { refetchOn?: MessageType[]; gcTime?: number } = {},
): UseQueryResult<EndpointResponse<Definition>, ApiError> {
  const { api } = useAccount();
  const { networkStatus } = useServices();
  return useQuery<EndpointResponse<Definition>, ApiError>({
    queryKey: getServerQueryKey(endpoint, input),
    queryFn: async () => getDataOrThrow(await api.sendRequest(endpoint, input)),
    retry: (failureCount, { failure }) =>
      failure.status === 'unreachable' &&
      networkStatus.isOnline() &&
      failureCount < MAX_RETRY_COUNT,
    gcTime,
    meta: { refetchOn: ['authenticated', ...refetchOn] },
  });
}

/** Sends `endpoint` on `mutate`. The `error.message` of a failure is fit to show to the user. */
export function useServerMutation<Definition extends Endpoint>(
  endpoint: Definition,
  onSuccess?: (data: EndpointResponse<Definition>) => unknown,
): UseMutationResult<EndpointResponse<Definition>, ApiError, EndpointInput<Definition>> {
  const { api } = useAccount();
  return useMutation({
    mutationKey: [endpoint.path],
    mutationFn: async (input: EndpointInput<Definition>) =>
      getDataOrThrow(await api.sendRequest(endpoint, input)),
    onSuccess,
  });
}
