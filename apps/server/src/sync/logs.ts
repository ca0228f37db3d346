import { eq, inArray, sql } from 'drizzle-orm';

import { restoreState, syncCounters } from './tables';
import { caregivers } from '../caregivers/tables';
import type { Executor } from '../database/database';

/** Lists the account's own log and the logs whose invitations it has accepted. */
export function listReadableLogs(
  executor: Executor,
  accountId: string,
): Promise<{ ownerId: string; syncVersion: number }[]> {
  const sharedOwnerIds = executor
    .select({ ownerId: caregivers.ownerId })
    .from(caregivers)
    .where(eq(caregivers.caregiverId, accountId));
  return executor
    .select()
    .from(syncCounters)
    .where(
      inArray(syncCounters.ownerId, sql`(${sharedOwnerIds} UNION ALL SELECT ${accountId}::uuid)`),
    );
}

export async function getRestoreGeneration(executor: Executor): Promise<string> {
  const [state] = await executor.select().from(restoreState);
  if (state === undefined) {
    throw new Error('restore_state has no row; initializeRestoreGeneration must run first');
  }
  return state.restoreGeneration;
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
