import { sql } from 'drizzle-orm';

import { restoreState } from './tables';
import type { Database, Executor } from '../database/database';

export interface LogListing {
  restoreGeneration: string;
  logs: { ownerId: string; syncVersion: number }[];
}

// Every sync and every page runs this query, so it is one named statement.
const SELECT_READABLE_LOGS = {
  name: 'select_readable_logs',
  text: `
    SELECT restore_generation AS "restoreGeneration", to_json(array(
      SELECT json_build_object('ownerId', owner_id, 'syncVersion', sync_version) FROM sync_counters
      WHERE owner_id = ANY (array(SELECT owner_id FROM caregivers WHERE caregiver_id = $1) || $1::uuid)
    )) AS logs
    FROM restore_state`,
};

/** Lists the account's own log and the logs whose invitations it has accepted. */
export async function listReadableLogs(database: Database, accountId: string): Promise<LogListing> {
  const { rows } = await database.$client.query<LogListing>(SELECT_READABLE_LOGS, [accountId]);
  if (rows[0] === undefined) {
    throw new Error('restore_state has no row; initializeRestoreGeneration must run first');
  }
  return rows[0];
}

export async function initializeRestoreGeneration(executor: Executor): Promise<void> {
  await executor.insert(restoreState).values({}).onConflictDoNothing();
}

/** Makes every phone push all of its records and pull from zero. */
export async function changeRestoreGeneration(executor: Executor): Promise<void> {
  await executor
    .update(restoreState)
    .set({ restoreGeneration: sql`gen_random_uuid()`, restoredAt: sql`now()` });
}
