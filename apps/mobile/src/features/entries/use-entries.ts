import type {
  DateRange,
  Entry,
  EntryType,
  LocalRecord,
  RecordKey,
  RecordType,
} from '@baby-tracker/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  listEntries,
  listEntriesByDate,
  type EntryFilter,
  type EntrySource,
} from '../../database/entry-queries';
import { findRecord } from '../../database/record-queries';
import { useRegionSettings } from '../../services/use-clock';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useBabies } from '../babies/babies-provider';

// Each hook reads the active baby's entries unless it is given another baby.

export function useEntrySource(baby?: RecordKey): EntrySource {
  const { store } = useAccount();
  const { activeBaby } = useBabies();
  return { executor: store.reader, accountId: store.accountId, baby: baby ?? activeBaby };
}

/** Newest first. Bound the result with a limit or a time range. */
export function useEntries<Type extends EntryType>(
  filter: EntryFilter<Type>,
  baby?: RecordKey,
): Entry<Type>[] | undefined {
  const source = useEntrySource(baby);
  return useLocalQuery(['entries', source.baby.id, filter], () => listEntries(source, filter), {
    types: filter.types,
  });
}

/** Returns the entry with the latest start time, or null if there is none. */
export function useLatestEntry<Type extends EntryType>(
  types: readonly Type[],
  baby?: RecordKey,
): Entry<Type> | null | undefined {
  const entries = useEntries({ types, limit: 1 }, baby);
  return entries && (entries[0] ?? null);
}

/** Newest first. */
export function useEntriesByDate<Type extends EntryType>(
  types: readonly Type[],
  dateRange: DateRange,
  baby?: RecordKey,
): Entry<Type>[] | undefined {
  const source = useEntrySource(baby);
  const filter = { types, dateRange, timeZone: useRegionSettings().timeZone };
  return useLocalQuery(
    ['entries-by-date', source.baby.id, filter],
    () => listEntriesByDate(source, filter),
    { types },
  );
}

/**
 * Returns the record of `type` that the route's parameters name, or null if they name none.
 * The first result is kept, so a change from another phone does not disturb an open form.
 */
export function useRouteRecord<Type extends RecordType>(
  type: Type,
): LocalRecord<Type> | null | undefined {
  const { store } = useAccount();
  const { ownerId = '', id = '' } = useLocalSearchParams<{ ownerId?: string; id?: string }>();
  const storedRecord = useLocalQuery(
    ['record', type, ownerId, id],
    async () => (id === '' ? null : findRecord(store.reader, type, { ownerId, id })),
    { types: [type] },
  );
  const [record, setRecord] = useState(id === '' ? null : storedRecord);
  if (record === undefined && storedRecord !== undefined) {
    setRecord(storedRecord);
  }
  return record;
}
