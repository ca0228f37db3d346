import { PULL_PAGE_SIZE, type RecordPage, type SyncRecord } from '@baby-tracker/domain';

import type { Database } from '../database/database';

/** A log and the account that reads or writes it. They differ for a caregiver. */
export interface LogAccess {
  ownerId: string;
  accountId: string;
}

// float8 holds epoch milliseconds exactly, and node-postgres parses it as a number, unlike bigint.
// A caregiver ($2 differs from $1) reads only records that have a baby.
const SELECT_READABLE_RECORDS = `
  SELECT owner_id AS "ownerId", id, type, baby_id AS "babyId", occurred_at::float8 AS "occurredAt",
    payload, created_by AS "createdBy", created_at::float8 AS "createdAt",
    updated_at::float8 AS "updatedAt", updated_by_client_id AS "updatedByClientId",
    deleted_at::float8 AS "deletedAt", sync_version::float8 AS "syncVersion"
  FROM records
  WHERE owner_id = $1 AND (owner_id = $2 OR baby_id IS NOT NULL)`;

type VersionedRecord = SyncRecord & { syncVersion: number };

export async function readRecordPage(
  database: Database,
  { ownerId, accountId }: LogAccess,
  afterVersion: number,
): Promise<RecordPage> {
  const { rows } = await database.$client.query<VersionedRecord>({
    name: 'select_record_page',
    text: `${SELECT_READABLE_RECORDS} AND sync_version > $3 ORDER BY sync_version LIMIT ${PULL_PAGE_SIZE}`,
    values: [ownerId, accountId, afterVersion],
  });
  return {
    records: rows,
    syncVersion: rows.at(-1)?.syncVersion ?? afterVersion,
    hasMore: rows.length === PULL_PAGE_SIZE,
  };
}

export async function readRecordsById(
  database: Database,
  { ownerId, accountId }: LogAccess,
  ids: string[],
): Promise<Map<string, SyncRecord>> {
  if (ids.length === 0) {
    return new Map();
  }
  const { rows } = await database.$client.query<VersionedRecord>(
    `${SELECT_READABLE_RECORDS} AND id = ANY($3)`,
    [ownerId, accountId, ids],
  );
  return new Map(rows.map((record) => [record.id, record]));
}
