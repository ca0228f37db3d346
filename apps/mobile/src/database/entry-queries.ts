import {
  DAY_MS,
  getEntryDate,
  getRecordScope,
  getTimeRange,
  type DateRange,
  type Entry,
  type EntryType,
  type RecordKey,
  type TimeRange,
} from '@baby-tracker/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords } from './record-rows';

/** The entries of `baby`, together with the pump sessions of `accountId`. */
export interface EntrySource {
  executor: Executor;
  accountId: string;
  baby: RecordKey;
}

export interface EntryFilter<Type extends EntryType> extends Partial<TimeRange> {
  types: readonly Type[];
  limit?: number;
}

/**
 * Each type is one range of `records_by_time`. SQLite merges the ranges in order and stops at
 * the limit, so the cost follows the size of the result, not of the history.
 */
function buildIndexQuery(
  { accountId, baby }: EntrySource,
  { types, startTime = 0, endTime = Number.MAX_SAFE_INTEGER, limit = -1 }: EntryFilter<EntryType>,
): SQL {
  const ranges = types.map((type) => {
    const { ownerId, babyId } = getRecordScope(type, baby, accountId);
    return sql`
      SELECT rowid AS row_id, occurred_at FROM records
      WHERE deleted_at IS NULL AND type = ${type} AND owner_id = ${ownerId} AND baby_id IS ${babyId}
        AND occurred_at >= ${startTime} AND occurred_at < ${endTime}`;
  });
  return sql`${sql.join(ranges, sql` UNION ALL `)} ORDER BY occurred_at DESC, row_id DESC LIMIT ${limit}`;
}

/** Returns the entries that started within the filter's range, newest first. */
export async function listEntries<Type extends EntryType>(
  source: EntrySource,
  filter: EntryFilter<Type>,
): Promise<Entry<Type>[]> {
  if (filter.types.length === 0) {
    return [];
  }
  return selectRecords<Type>(
    source.executor,
    sql`WHERE rowid IN (SELECT row_id FROM (${buildIndexQuery(source, filter)})) ORDER BY occurred_at DESC, rowid DESC`,
  );
}

/** Returns only start times, newest first. It reads the index alone. */
export async function listEntryTimes(
  source: EntrySource,
  filter: EntryFilter<EntryType>,
): Promise<number[]> {
  if (filter.types.length === 0) {
    return [];
  }
  // One JSON array crosses to JavaScript several times faster than a row for each time.
  const [row] = await source.executor.values<[string]>(
    sql`SELECT json_group_array(occurred_at) FROM (${buildIndexQuery(source, filter)})`,
  );
  return JSON.parse(row?.[0] ?? '[]') as number[];
}

/** Returns the entries that belong to the days of `dateRange`, newest first. */
export async function listEntriesByDate<Type extends EntryType>(
  source: EntrySource,
  {
    types,
    dateRange,
    timeZone,
  }: { types: readonly Type[]; dateRange: DateRange; timeZone: string },
): Promise<Entry<Type>[]> {
  const { startTime, endTime } = getTimeRange(dateRange, timeZone);
  const timedEntries = await listEntries(source, {
    types: types.filter((type) => type !== 'growth'),
    startTime,
    endTime,
  });
  // A measurement from another time zone can have an `occurredAt` outside its own date here.
  const nearbyMeasurements = await listEntries(source, {
    types: types.filter((type) => type === 'growth'),
    startTime: startTime - 2 * DAY_MS,
    endTime: endTime + 2 * DAY_MS,
  });
  const measurements = nearbyMeasurements.filter((entry) => {
    const date = getEntryDate(entry as Entry, timeZone);
    return date >= dateRange.firstDate && date <= dateRange.lastDate;
  });
  return [...timedEntries, ...measurements].sort(
    (first, second) => second.occurredAt - first.occurredAt,
  );
}
