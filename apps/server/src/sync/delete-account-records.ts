import { and, eq, ne, sql } from 'drizzle-orm';

import { records, syncCounters } from './tables';
import type { Transaction } from '../database/database';

/** Each changed record takes a new version, so that the owner's phones pull it. */
async function clearAuthor(
  transaction: Transaction,
  ownerId: string,
  authorId: string,
): Promise<void> {
  await transaction
    .select()
    .from(syncCounters)
    .where(eq(syncCounters.ownerId, ownerId))
    .for('update');
  await transaction.execute(sql`
    WITH authored AS (
      SELECT id, row_number() OVER () AS position FROM records
      WHERE owner_id = ${ownerId} AND created_by = ${authorId} AND created_by <> owner_id
    ), counter AS (
      UPDATE sync_counters SET sync_version = sync_version + (SELECT count(*) FROM authored)
      WHERE owner_id = ${ownerId} RETURNING sync_version
    )
    UPDATE records SET created_by = NULL, sync_version = counter.sync_version - authored.position + 1
    FROM authored, counter WHERE records.owner_id = ${ownerId} AND records.id = authored.id`);
}

/** Deletes the log of `accountId`. Its entries in other logs remain, without their author. */
export async function deleteAccountRecords(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  // A push writes only while it holds the counter row, so none can follow this deletion.
  await transaction.delete(syncCounters).where(eq(syncCounters.ownerId, accountId));
  await transaction.delete(records).where(eq(records.ownerId, accountId));

  const otherLogs = await transaction
    .selectDistinct({ ownerId: records.ownerId })
    .from(records)
    .where(and(eq(records.createdBy, accountId), ne(records.createdBy, records.ownerId)))
    .orderBy(records.ownerId);
  for (const { ownerId } of otherLogs) {
    await clearAuthor(transaction, ownerId, accountId);
  }
}
