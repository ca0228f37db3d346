import type {
  PushResult,
  RecordPage,
  SyncCursor,
  SyncRecord,
  SyncState,
} from '@baby-tracker/domain';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords, upsertRecords } from './record-rows';
import type { StoreWriter } from './store-writer';
import { records, syncCursors } from './tables';

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** SQLite uses the partial index `records_unsynced` only for a query that repeats its condition. */
const IS_UNSYNCED = sql`sync_state <> 'synced'`;

/** The server's conflict rule. */
const NEW_RECORD_WINS = sql`
  (-excluded.created_at, excluded.updated_at, excluded.updated_by_client_id)
  > (-records.created_at, records.updated_at, records.updated_by_client_id)`;

/**
 * Like `NEW_RECORD_WINS`, but an equal version is taken if it differs, as when the server has
 * cleaned its text or cleared its author. The echo of this phone's own push changes nothing.
 */
const PULLED_RECORD_WINS = sql`${NEW_RECORD_WINS} OR (
  (excluded.created_at, excluded.updated_at, excluded.updated_by_client_id)
    = (records.created_at, records.updated_at, records.updated_by_client_id)
  AND (excluded.payload, excluded.created_by, excluded.sync_state)
    IS NOT (records.payload, records.created_by, records.sync_state))`;

/** Matches the rows that were not edited after `sentRecords` were read. Every edit raises `updated_at`. */
function buildUnchangedCondition(sentRecords: readonly SyncRecord[]): SQL {
  const versions = JSON.stringify(
    sentRecords.map(({ ownerId, id, updatedAt }) => [ownerId, id, updatedAt]),
  );
  return sql`rowid IN (
    SELECT sent.rowid FROM json_each(${versions}) AS version CROSS JOIN records AS sent
    ON sent.owner_id = value ->> 0 AND sent.id = value ->> 1 AND sent.updated_at = value ->> 2)`;
}

export async function countUnsyncedRecords(executor: Executor): Promise<UnsyncedCounts> {
  const counts = new Map(
    await executor.values<[SyncState, number]>(
      sql`SELECT sync_state, count(*) FROM records WHERE ${IS_UNSYNCED} GROUP BY sync_state`,
    ),
  );
  return { pendingCount: counts.get('pending') ?? 0, rejectedCount: counts.get('rejected') ?? 0 };
}

export function listPendingRecords(
  executor: Executor,
  ownerId: string,
  { maxUpdatedAt, limit }: { maxUpdatedAt: number; limit: number },
): Promise<SyncRecord[]> {
  return selectRecords(
    executor,
    sql`WHERE ${IS_UNSYNCED} AND sync_state = 'pending' AND owner_id = ${ownerId}
      AND updated_at <= ${maxUpdatedAt} LIMIT ${limit}`,
  );
}

/**
 * Lowers the stamps of a clock that was ahead. The server has accepted no stamp later than
 * `maxUpdatedAt`, so an edit still wins over the version it was made from. Returns whether it
 * lowered any.
 */
export async function clampUpdatedAt(
  { transaction }: StoreWriter,
  maxUpdatedAt: number,
): Promise<boolean> {
  const rows = await transaction
    .update(records)
    .set({ updatedAt: maxUpdatedAt })
    .where(sql`${IS_UNSYNCED} AND updated_at > ${maxUpdatedAt}`)
    .returning({ id: records.id });
  return rows.length > 0;
}

/** Stores each of `newRecords` that wins over its stored version as pending, with its own stamps. */
export async function mergePendingRecords(
  writer: StoreWriter,
  newRecords: readonly SyncRecord[],
): Promise<void> {
  await upsertRecords(writer.transaction, newRecords, 'pending', NEW_RECORD_WINS);
  writer.markRecordsChanged();
  writer.changedTopics.add('local-edit');
}

/** Includes a log without a cursor, which a local write creates if it commits after `deleteLog`. */
export async function listLogOwnerIds(executor: Executor): Promise<string[]> {
  const rows = await executor.values<[string]>(sql`
    SELECT owner_id FROM sync_cursors
    UNION SELECT owner_id FROM records WHERE ${IS_UNSYNCED} AND sync_state = 'pending'`);
  return rows.map(([ownerId]) => ownerId);
}

export function listCursors(executor: Executor): Promise<SyncCursor[]> {
  return executor.select().from(syncCursors);
}

async function saveCursor(transaction: Executor, cursor: SyncCursor): Promise<void> {
  await transaction
    .insert(syncCursors)
    .values(cursor)
    .onConflictDoUpdate({ target: syncCursors.ownerId, set: cursor });
}

/** Makes the next sync push every record of the log and pull it from the start. */
export async function resetLog(
  { transaction, changedTopics }: StoreWriter,
  ownerId: string,
  restoreGeneration: string,
): Promise<SyncCursor> {
  const cursor = { ownerId, restoreGeneration, syncVersion: 0 };
  await transaction
    .update(records)
    .set({ syncState: 'pending' })
    .where(eq(records.ownerId, ownerId));
  await saveCursor(transaction, cursor);
  changedTopics.add('sync-state');
  return cursor;
}

export async function deleteLog(writer: StoreWriter, ownerId: string): Promise<void> {
  await writer.transaction.delete(records).where(eq(records.ownerId, ownerId));
  await writer.transaction.delete(syncCursors).where(eq(syncCursors.ownerId, ownerId));
  writer.markRecordsChanged();
}

/**
 * Returns the cursor after `page`. The page and its cursor share the writer's transaction, so a
 * crash loses neither alone.
 */
export async function savePulledPage(
  writer: StoreWriter,
  page: RecordPage,
  previousCursor: SyncCursor,
): Promise<SyncCursor> {
  const { transaction } = writer;
  const cursor = { ...previousCursor, syncVersion: page.syncVersion };
  const writtenCount = await upsertRecords(transaction, page.records, 'synced', PULLED_RECORD_WINS);
  await saveCursor(transaction, cursor);
  if (writtenCount > 0) {
    writer.markRecordsChanged(page.records);
  }
  return cursor;
}

/** Applies `results[index]` to `sentRecords[index]`. A record edited during the push stays pending. */
export async function savePushResults(
  writer: StoreWriter,
  sentRecords: readonly SyncRecord[],
  results: readonly PushResult[],
): Promise<void> {
  const { transaction, changedTopics } = writer;

  /** Returns the IDs of the updated records. */
  async function updateUnchanged(
    status: PushResult['status'],
    values: Partial<typeof records.$inferInsert>,
  ): Promise<Set<string>> {
    const matchingRecords = sentRecords.filter(
      (_record, index) => results[index]?.status === status,
    );
    if (matchingRecords.length === 0) {
      return new Set();
    }
    const rows = await transaction
      .update(records)
      .set(values)
      .where(buildUnchangedCondition(matchingRecords))
      .returning({ id: records.id });
    return new Set(rows.map(({ id }) => id));
  }

  await updateUnchanged('accepted', { syncState: 'synced' });
  await updateUnchanged('rejected', { syncState: 'rejected' });
  const losingIds = await updateUnchanged('superseded', { syncState: 'synced' });
  const winningRecords = results
    .filter((result) => result.status === 'superseded')
    .map(({ record }) => record)
    .filter(({ id }) => losingIds.has(id));
  await upsertRecords(transaction, winningRecords, 'synced');

  changedTopics.add('sync-state');
  if (results.some(({ status }) => status !== 'accepted')) {
    writer.markRecordsChanged();
  }
}
