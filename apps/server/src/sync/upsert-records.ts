import type { SyncRecord } from '@baby-tracker/domain';
import type { QueryArrayConfig } from 'pg';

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

/** The SQL fragments that differ between the owner and a caregiver. */
interface WriterRules {
  lockClause: string;
  authorExpression: string;
  overwriteCondition: string;
}

const PUSHED_AUTHOR = `CASE WHEN "createdBy" = ANY (member_ids) THEN "createdBy" END`;
/** After a restore, a caregiver's phone returns the records of every member, in any order. */
const IS_AFTER_RESTORE = `EXISTS (
  SELECT FROM restore_state WHERE restored_at > now() - interval '30 days')`;

const OWNER_RULES: WriterRules = {
  lockClause: '',
  authorExpression: PUSHED_AUTHOR,
  overwriteCondition: 'true',
};

const CAREGIVER_RULES: WriterRules = {
  // The lock orders this push before or after the removal of the caregiver.
  lockClause: 'FOR KEY SHARE',
  authorExpression: `CASE WHEN ${IS_AFTER_RESTORE} THEN ${PUSHED_AUTHOR} ELSE $2 END`,
  overwriteCondition: `
    -- A caregiver cannot overwrite the parent's own records, delete or restore a baby, or
    -- backdate a baby, which would win over its later deletion.
    stored.baby_id IS NOT NULL AND (stored.type <> 'baby'
      OR (coalesce(stored.deleted_at, excluded.deleted_at) IS NULL
        AND excluded.created_at = stored.created_at))
    -- Nor can a caregiver hide an entry by moving it to a missing or deleted baby.
    AND (excluded.baby_id = stored.baby_id OR ${IS_AFTER_RESTORE} OR (
      SELECT type = 'baby' AND deleted_at IS NULL FROM records
      WHERE owner_id = $1 AND id = excluded.baby_id))`,
};

/** $1 is the owner, $2 the caller, $3 the record count and $4 the records as JSON. */
function buildUpsertQuery(name: string, rules: WriterRules): QueryArrayConfig {
  const text = `
    WITH members AS MATERIALIZED (
      SELECT array(
        SELECT caregiver_id FROM caregivers
        WHERE owner_id = $1 AND caregiver_id IS NOT NULL ${rules.lockClause}
      ) || $1::uuid AS ids
    ), counter AS (
      UPDATE sync_counters SET sync_version = sync_version + $3 FROM members
      WHERE owner_id = $1 AND $2::uuid = ANY (members.ids)
      RETURNING sync_version - $3 AS previous_version, members.ids AS member_ids
    ), written AS (
      INSERT INTO records AS stored (owner_id, id, type, baby_id, occurred_at, payload, created_by,
        created_at, updated_at, updated_by_client_id, deleted_at, sync_version)
      SELECT $1, id, type, "babyId", "occurredAt", payload, ${rules.authorExpression},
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
        AND excluded.type = stored.type AND (${rules.overwriteCondition})
      RETURNING id
    )
    SELECT json_build_object(
      'writtenIds', (SELECT CASE WHEN count(*) < $3 THEN coalesce(array_agg(id), '{}') END FROM written),
      'memberIds', member_ids, 'syncVersion', previous_version + $3,
      'restoreGeneration', (SELECT restore_generation FROM restore_state))
    FROM counter`;
  return { name, text, rowMode: 'array' };
}

// PostgreSQL sets up every subquery on each call, so the owner's statement omits a caregiver's.
const UPSERT_AS_OWNER = buildUpsertQuery('upsert_as_owner', OWNER_RULES);
const UPSERT_AS_CAREGIVER = buildUpsertQuery('upsert_as_caregiver', CAREGIVER_RULES);

/**
 * Writes each of `records` that wins over its stored version, in one statement.
 * Returns null, having written nothing, if the account is not a member of the log.
 */
export async function upsertRecords(
  database: Database,
  { ownerId, accountId }: LogAccess,
  records: SyncRecord[],
): Promise<UpsertResult | null> {
  const query = accountId === ownerId ? UPSERT_AS_OWNER : UPSERT_AS_CAREGIVER;
  const values = [ownerId, accountId, records.length, JSON.stringify(records)];
  const { rows } = await database.$client.query<[UpsertResult]>(query, values);
  return rows[0]?.[0] ?? null;
}
