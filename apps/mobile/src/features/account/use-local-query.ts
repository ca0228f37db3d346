import type { RecordType } from '@baby-tracker/domain';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

import type { StoreTopic } from '../../database/store-writer';

/** The writes after which a query runs again. */
interface LocalQueryScope {
  topic?: StoreTopic;
  /** Must hold every record type that the query reads. The default is all types. */
  types?: readonly RecordType[];
}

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

export function invalidateLocalQueries(
  queryClient: QueryClient,
  topic: StoreTopic,
  changedTypes: ReadonlySet<string>,
): void {
  const filters: QueryFilters = {
    queryKey: getLocalQueryKey([], topic),
    predicate: ({ meta }) => meta?.types?.some((type) => changedTypes.has(type)) ?? true,
  };
  // Invalidation alone would let a query's first fetch finish with what it read before the write.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}

/**
 * Reads from the phone's database, and again after each write within its scope. Returns undefined
 * only until the first read: when `key` changes, the previous result stays until the next arrives.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: () => Promise<Data>,
  { topic, types }: LocalQueryScope = {},
): Data | undefined {
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(key, topic),
    queryFn: readData,
    meta: { types },
    placeholderData: keepPreviousData,
  }).data;
}
