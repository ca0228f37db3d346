import { useAccount } from './use-account';
import { useLocalQuery } from './use-local-query';
import { countUnsyncedRecords, type UnsyncedCounts } from '../../database/sync-repository';

export function useUnsyncedCounts(): UnsyncedCounts | undefined {
  const { store } = useAccount();
  return useLocalQuery(['unsynced-counts'], () => countUnsyncedRecords(store.reader), {
    topic: 'sync-state',
  });
}
