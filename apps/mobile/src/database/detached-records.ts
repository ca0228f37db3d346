import type { SyncRecord } from '@baby-tracker/domain';
import { sql } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords } from './record-rows';
import type { StoreWriter } from './store-writer';
import { deleteLog, mergePendingRecords } from './sync-repository';

// A detached record is one that a caregiver wrote to a log whose sharing may have been lost in a
// restore. This phone may hold the only copy. It is neither shown nor pushed until it is reattached.

export async function listDetachedRecords(executor: Executor): Promise<SyncRecord[]> {
  const rows = await executor.values<[string]>(sql`SELECT record_json FROM detached_records`);
  return rows.map(([json]) => JSON.parse(json) as SyncRecord);
}

export async function saveDetachedRecords(
  { transaction }: StoreWriter,
  records: readonly SyncRecord[],
): Promise<void> {
  await transaction.run(sql`
    INSERT OR REPLACE INTO detached_records (id, baby_id, record_json)
    SELECT value ->> 'id', value ->> 'babyId', value FROM json_each(${JSON.stringify(records)})`);
}

/** Deletes the log, except for the records that this account created or this phone last changed. */
export async function detachLog(writer: StoreWriter, ownerId: string): Promise<void> {
  const { accountId, clientId } = writer.stamp;
  const authoredRecords = await selectRecords(
    writer.transaction,
    sql`WHERE owner_id = ${ownerId} AND (created_by = ${accountId} OR updated_by_client_id = ${clientId})`,
  );
  await saveDetachedRecords(writer, authoredRecords);
  await deleteLog(writer, ownerId);
}

/**
 * Moves each detached record whose baby is on the phone again into that baby's log. The log has
 * another `ownerId` than before if the restore lost the inviter's account too.
 */
export async function reattachRecords(writer: StoreWriter): Promise<void> {
  const babies = sql`SELECT id, owner_id FROM records WHERE type = 'baby' AND deleted_at IS NULL`;
  const rows = await writer.transaction.values<[string, string]>(sql`
    DELETE FROM detached_records WHERE baby_id IN (SELECT id FROM (${babies}))
    RETURNING record_json,
      (SELECT owner_id FROM (${babies}) AS baby WHERE baby.id = detached_records.baby_id)`);
  if (rows.length > 0) {
    await mergePendingRecords(
      writer,
      rows.map(([json, ownerId]) => ({ ...(JSON.parse(json) as SyncRecord), ownerId })),
    );
  }
}
