import {
  ENTRY_TYPES,
  type Entry,
  type EntryType,
  type ImportChange,
  type RecordKey,
  type TimeRange,
} from '@baby-tracker/domain';
import { sql } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords } from './record-rows';
import type { StoreWriter } from './store-writer';

/** The times and IDs that an import spans. Both IDs are inclusive. */
export interface ImportBounds extends TimeRange {
  minId: string;
  maxId: string;
}

/**
 * Lists a page of the entries, of every baby, whose time or ID is within `bounds`. The ID finds an
 * imported entry that was moved to another time.
 */
export function listEntriesInBounds(
  executor: Executor,
  { startTime, endTime, minId, maxId }: ImportBounds,
  { afterKey, limit }: { afterKey: RecordKey | undefined; limit: number },
): Promise<Entry[]> {
  // The unary plus excludes `records_by_time`, with which every page would sort all matches.
  return selectRecords<EntryType>(
    executor,
    sql`WHERE (owner_id, id) > (${afterKey?.ownerId ?? ''}, ${afterKey?.id ?? ''})
      AND deleted_at IS NULL AND +type IN ${ENTRY_TYPES}
      AND (occurred_at >= ${startTime} AND occurred_at < ${endTime} OR id BETWEEN ${minId} AND ${maxId})
      ORDER BY owner_id, id LIMIT ${limit}`,
  );
}

/** Has the effect of `writer.applyChanges`, but skips its read of each key where all are new. */
export async function insertImportedEntries(
  writer: StoreWriter,
  changes: readonly ImportChange[],
): Promise<void> {
  const { accountId, clientId, time } = writer.stamp;
  const rows = changes.map(({ key, babyId, content }) => [
    key.ownerId,
    key.id,
    content.type,
    babyId,
    content.occurredAt,
    content.payload,
  ]);
  await writer.transaction.run(sql`
    INSERT INTO records (owner_id, id, type, baby_id, occurred_at, payload, created_by, created_at,
      updated_at, updated_by_client_id, sync_state)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5,
      ${accountId}, ${time}, ${time}, ${clientId}, 'pending'
    FROM json_each(${JSON.stringify(rows)}) WHERE true
    ON CONFLICT DO NOTHING`);
  const [countRow] = await writer.transaction.values<[number]>(sql`SELECT changes()`);
  if (countRow?.[0] !== changes.length) {
    // An undone import leaves tombstones, which only a write with a later version replaces.
    await writer.applyChanges(changes);
  }
  writer.markRecordsChanged();
  writer.changedTopics.add('local-edit');
}

// `import_batches` holds the keys of the entries that the last import added, as one JSON array a
// batch. They are too many for a local value, which every launch reads.

export async function insertImportBatch(
  transaction: Executor,
  keys: readonly RecordKey[],
): Promise<void> {
  await transaction.run(
    sql`INSERT INTO import_batches (keys_json) VALUES (${JSON.stringify(keys)})`,
  );
}

export async function listImportBatches(executor: Executor): Promise<RecordKey[][]> {
  const rows = await executor.values<[string]>(sql`SELECT keys_json FROM import_batches`);
  return rows.map(([json]) => JSON.parse(json) as RecordKey[]);
}

export async function deleteImportBatches(transaction: Executor): Promise<void> {
  await transaction.run(sql`DELETE FROM import_batches`);
}
