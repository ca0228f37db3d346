import type { Entry } from '@baby-tracker/domain';
import { sql } from 'drizzle-orm';

import type { Executor } from './local-database';
import { selectRecords } from './record-rows';

const RECENT_SESSION_COUNT = 20;

/** Newest first. Pump sessions belong to the account, so no baby is needed. */
export function listRecentPumpSessions(
  executor: Executor,
  accountId: string,
): Promise<Entry<'pump_session'>[]> {
  return selectRecords<'pump_session'>(
    executor,
    sql`WHERE deleted_at IS NULL AND type = 'pump_session' AND owner_id = ${accountId}
        AND baby_id IS NULL
      ORDER BY occurred_at DESC, rowid DESC LIMIT ${RECENT_SESSION_COUNT}`,
  );
}
