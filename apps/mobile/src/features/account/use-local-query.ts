import { keepPreviousData, useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { StoreTopic } from '../../database/store-writer';

/** Local data changes only through the store, which invalidates it. A form never opens on a cached copy. */
export const LOCAL_QUERY_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  throwOnError: true,
} as const;

export function getLocalQueryKey(key: QueryKey, topic: StoreTopic = 'records'): QueryKey {
  return ['local', topic, ...key];
}

export function invalidateLocalQueries(queryClient: QueryClient, topic: StoreTopic): void {
  const queryKey = getLocalQueryKey([], topic);
  // Invalidation alone would let a query's first fetch finish with what it read before the write.
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

/**
 * Reads from the phone's database, and again after each write to `topic`. Returns undefined only
 * until the first read: when `key` changes, the previous result stays until the new one arrives.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: () => Promise<Data>,
  topic?: StoreTopic,
): Data | undefined {
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(key, topic),
    queryFn: readData,
    placeholderData: keepPreviousData,
  }).data;
}
