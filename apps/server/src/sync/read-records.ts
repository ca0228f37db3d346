import { PULL_PAGE_SIZE, type RecordPage, type SyncRecord } from '@baby-tracker/domain';

import type { Database } from '../database/database';
import { SerializedJson } from '../http/serialized-json';

/** A log and the account that reads or writes it. They differ for a caregiver. */
export interface LogAccess {
  ownerId: string;
  accountId: string;
}

// PostgreSQL writes each record's JSON, so that a page is neither parsed nor serialized here.
// `format` is faster than `row_to_json`, and no value needs escaping: a `type` is of a-z and _.
// A caregiver ($2 differs from $1) reads only records that have a baby.
const SELECT_READABLE_RECORDS = `
  SELECT format(
      '{"ownerId":"%s","id":"%s","type":"%s","babyId":%s,"occurredAt":%s,"payload":%s,"createdBy":%s,'
      '"createdAt":%s,"updatedAt":%s,"updatedByClientId":"%s","deletedAt":%s}',
      owner_id, id, type, coalesce('"' || baby_id || '"', 'null'), occurred_at, payload,
      coalesce('"' || created_by || '"', 'null'), created_at, updated_at, updated_by_client_id,
      coalesce(deleted_at::text, 'null')
    ) AS json, sync_version::float8 AS "syncVersion"
  FROM records
  WHERE owner_id = $1 AND (owner_id = $2 OR baby_id IS NOT NULL)`;

interface RecordRow {
  json: string;
  syncVersion: number;
}

export async function readRecordPage(
  database: Database,
  { ownerId, accountId }: LogAccess,
  afterVersion: number,
): Promise<Omit<RecordPage, 'records'> & { records: SerializedJson<SyncRecord[]> }> {
  const { rows } = await database.$client.query<RecordRow>({
    name: 'select_record_page',
    text: `${SELECT_READABLE_RECORDS} AND sync_version > $3 ORDER BY sync_version LIMIT ${PULL_PAGE_SIZE}`,
    values: [ownerId, accountId, afterVersion],
  });
  return {
    records: new SerializedJson(`[${rows.map(({ json }) => json).join()}]`),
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
  const { rows } = await database.$client.query<RecordRow>(
    `${SELECT_READABLE_RECORDS} AND id = ANY($3)`,
    [ownerId, accountId, ids],
  );
  const records = rows.map(({ json }) => JSON.parse(json) as SyncRecord);
  return new Map(records.map((record) => [record.id, record]));
}
