import type { SyncRecord } from '@baby-tracker/domain';

import type { LogAccess } from './read-records';
import type { Database } from '../database/database';

interface UpsertResult {
  /** Null if every record was written, which is the usual case. */
  writtenIds: string[] | null;
  /** The owner and the caregivers of the log. */
  memberIds: string[];
  /** The log's version after the push. */
  syncVersion: number;
  restoreGeneration: string;
}

// $1 is the owner, $2 the caller, $3 the record count and $4 the records as JSON.
const UPSERT_RECORDS = {
  name: 'upsert_records',
  text: `
    WITH log_caregivers AS (
      -- The lock orders this push before or after the removal of a caregiver.
      SELECT caregiver_id AS id FROM caregivers
      WHERE owner_id = $1 AND caregiver_id IS NOT NULL FOR KEY SHARE
    ), members AS (
      SELECT array(SELECT id FROM log_caregivers) || $1::uuid AS ids
    ), counter AS (
      UPDATE sync_counters SET sync_version = sync_version + $3 FROM members
      WHERE owner_id = $1 AND $2::uuid = ANY (members.ids)
      RETURNING sync_version - $3 AS previous_version, members.ids AS member_ids
    ), caller AS (
      -- After a restore, a caregiver's phone returns the records of every member, in any order.
      SELECT $1 = $2 OR EXISTS (
        SELECT FROM restore_state WHERE restored_at > now() - interval '30 days'
      ) AS is_trusted
    ), written AS (
      INSERT INTO records AS stored (owner_id, id, type, baby_id, occurred_at, payload, created_by,
        created_at, updated_at, updated_by_client_id, deleted_at, sync_version)
      SELECT $1, id, type, "babyId", "occurredAt", payload,
        CASE WHEN NOT (SELECT is_trusted FROM caller) THEN $2
          WHEN "createdBy" = ANY (member_ids) THEN "createdBy" END,
        "createdAt", "updatedAt", "updatedByClientId", "deletedAt", previous_version + row_number() OVER ()
      FROM counter, json_to_recordset($4) AS pushed (id uuid, type text, "babyId" uuid,
        "occurredAt" bigint, payload json, "createdBy" uuid, "createdAt" bigint, "updatedAt" bigint,
        "updatedByClientId" uuid, "deletedAt" bigint)
      ON CONFLICT (owner_id, id) DO UPDATE SET
        baby_id = excluded.baby_id, occurred_at = excluded.occurred_at, payload = excluded.payload,
        created_by = CASE WHEN excluded.created_at = stored.created_at
          THEN stored.created_by ELSE excluded.created_by END,
        created_at = excluded.created_at, updated_at = excluded.updated_at,
        updated_by_client_id = excluded.updated_by_client_id, deleted_at = excluded.deleted_at,
        sync_version = excluded.sync_version
      -- The earlier creation wins, then the later update, then the greater client ID.
      WHERE (-excluded.created_at, excluded.updated_at, excluded.updated_by_client_id)
          > (-stored.created_at, stored.updated_at, stored.updated_by_client_id)
        AND excluded.type = stored.type
        -- A caregiver cannot overwrite the parent's own records, delete or restore a baby, or
        -- backdate a baby, which would win over its later deletion.
        AND ($1 = $2 OR (stored.baby_id IS NOT NULL AND (stored.type <> 'baby'
          OR (coalesce(stored.deleted_at, excluded.deleted_at) IS NULL
            AND excluded.created_at = stored.created_at))))
        -- Nor can a caregiver hide an entry by moving it to a missing or deleted baby.
        AND ((SELECT is_trusted FROM caller) OR excluded.baby_id = stored.baby_id OR (
          SELECT type = 'baby' AND deleted_at IS NULL FROM records
          WHERE owner_id = $1 AND id = excluded.baby_id))
      RETURNING id
    )
    SELECT json_build_object(
      'writtenIds', CASE WHEN (SELECT count(*) FROM written) < $3 THEN array(SELECT id FROM written) END,
      'memberIds', member_ids, 'syncVersion', previous_version + $3,
      'restoreGeneration', (SELECT restore_generation FROM restore_state))
    FROM counter`,
  rowMode: 'array' as const,
};

/**
 * Writes each of `records` that wins over its stored version, in one statement.
 * Returns null, having written nothing, if the account is not a member of the log.
 */
export async function upsertRecords(
  database: Database,
  { ownerId, accountId }: LogAccess,
  records: SyncRecord[],
): Promise<UpsertResult | null> {
  const values = [ownerId, accountId, records.length, JSON.stringify(records)];
  const { rows } = await database.$client.query<[UpsertResult]>(UPSERT_RECORDS, values);
  return rows[0]?.[0] ?? null;
}
