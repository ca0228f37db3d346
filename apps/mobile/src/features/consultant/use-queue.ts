import { getQueueEndpoint, type EndpointResponse } from '@baby-tracker/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';

import { openCall } from './use-accept-call';
import { getDataOrThrow, type ApiError } from '../../api/api-client';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';
import { getServerQueryKey } from '../account/use-server-query';

const ERROR_REFETCH_INTERVAL_MS = 5000;
const ALERT_VIBRATION_PATTERN_MS = [0, 400, 200, 400];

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

/** Reopens the call that was active at launch. A later one was accepted on purpose, on some phone. */
export function useRejoinAtLaunch(queue: Queue | undefined): void {
  const hasLoadedRef = useRef(false);
  useEffect(() => {
    if (queue === undefined || hasLoadedRef.current) {
      return;
    }
    hasLoadedRef.current = true;
    if (queue.activeCall !== null) {
      openCall(queue.activeCall.id);
    }
  }, [queue]);
}

export function useRequestAlert(isEnabled: boolean): void {
  const { socket } = useAccount();
  useEffect(
    () =>
      socket.subscribe(({ type }) => {
        if (isEnabled && type === 'call_requested') {
          Vibration.vibrate(ALERT_VIBRATION_PATTERN_MS);
          AccessibilityInfo.announceForAccessibility('A parent has joined the queue');
        }
      }),
    [isEnabled, socket],
  );
}
