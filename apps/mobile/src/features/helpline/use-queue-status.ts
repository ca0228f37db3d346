import { formatOrdinal, getElapsedSeconds, type Call } from '@baby-tracker/domain';
import { useStore } from 'zustand';

import { useAccount } from '../account/use-account';

interface QueueStatus {
  /** "2nd". */
  ordinalPosition: string;
  /** While false, the position may be stale and no consultant can accept the request. */
  isConnected: boolean;
  getWaitSeconds: () => number;
}

export function useQueueStatus({ queuePosition, createdAt }: Call): QueueStatus {
  const { socket, store } = useAccount();
  return {
    ordinalPosition: formatOrdinal(queuePosition ?? 1),
    isConnected: useStore(socket.status, (status) => status.isConnected),
    getWaitSeconds: () => getElapsedSeconds(createdAt, store.getServerTime()),
  };
}
