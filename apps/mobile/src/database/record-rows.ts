import type {
  LocalRecord,
  RecordKey,
  RecordType,
  SyncRecord,
  SyncState,
} from '@baby-tracker/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { Executor } from './local-database';

// Records cross between JavaScript and SQLite as JSON: one value a row when read, and one
// parameter a batch when written. Column by column, a large batch is several times slower on Hermes.

const SELECT_RECORD_JSON = sql.raw(`
  SELECT json_object('ownerId', owner_id, 'id', id, 'type', type, 'babyId', baby_id,
    'occurredAt', occurred_at, 'payload', json(payload), 'createdBy', created_by,
    'createdAt', created_at, 'updatedAt', updated_at, 'updatedByClientId', updated_by_client_id,
    'deletedAt', deleted_at, 'syncState', sync_state)
  FROM records`);

/** `clauses` begins with WHERE, and must select only records of `Type`. */
export async function selectRecords<Type extends RecordType>(
  executor: Executor,
  clauses: SQL,
): Promise<LocalRecord<Type>[]> {
  const rows = await executor.values<[string]>(sql`${SELECT_RECORD_JSON} ${clauses}`);
  return rows.map(([json]) => JSON.parse(json) as LocalRecord<Type>);
}

/** Includes deleted records. */
export function selectRecordsByKey<Type extends RecordType>(
  executor: Executor,
  keys: readonly RecordKey[],
): Promise<LocalRecord<Type>[]> {
  const keysJson = JSON.stringify(keys.map(({ ownerId, id }) => [ownerId, id]));
  return selectRecords(
    executor,
    sql`WHERE (owner_id, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${keysJson}))`,
  );
}

/**
 * Inserts `newRecords`, and replaces a stored record where `replaceCondition` holds.
 * Returns the number of rows written.
 */
export async function upsertRecords(
  transaction: Executor,
  newRecords: readonly SyncRecord[],
  syncState: SyncState,
  replaceCondition: SQL = sql`true`,
): Promise<number> {
  if (newRecords.length === 0) {
    return 0;
  }
  const writtenRows = await transaction.values(sql`
    INSERT INTO records (owner_id, id, type, baby_id, occurred_at, payload, created_by, created_at,
      updated_at, updated_by_client_id, deleted_at, sync_state)
    SELECT value ->> 'ownerId', value ->> 'id', value ->> 'type', value ->> 'babyId',
      value ->> 'occurredAt', value -> 'payload', value ->> 'createdBy', value ->> 'createdAt',
      value ->> 'updatedAt', value ->> 'updatedByClientId', value ->> 'deletedAt', ${syncState}
    FROM json_each(${JSON.stringify(newRecords)}) WHERE true
    ON CONFLICT (owner_id, id) DO UPDATE SET
      type = excluded.type, baby_id = excluded.baby_id, occurred_at = excluded.occurred_at,
      payload = excluded.payload, created_by = excluded.created_by, created_at = excluded.created_at,
      updated_at = excluded.updated_at, updated_by_client_id = excluded.updated_by_client_id,
      deleted_at = excluded.deleted_at, sync_state = excluded.sync_state
    WHERE ${replaceCondition}
    RETURNING 1`);
  return writtenRows.length;
}
