import { eq } from 'drizzle-orm';

import type { ServerContext } from '../server-context';
import { callRequests } from './tables';

/** Tells the call's parent and the consultants to refetch. */
export async function announceCallChange(
  { socketHub }: ServerContext,
  parentId: string,
): Promise<void> {
  await Promise.all([
    socketHub.sendToAccounts([parentId], { type: 'helpline_changed' }),
    socketHub.sendToRole('consultant', { type: 'helpline_changed' }),
  ]);
}

/**
 * Tells the waiting parents to refetch their positions and whether a consultant is online.
 * Other parents are not told, because every connected phone would then send a request at once.
 */
export async function announceQueueChange({ database, socketHub }: ServerContext): Promise<void> {
  const waitingCalls = await database
    .select({ parentId: callRequests.parentId })
    .from(callRequests)
    .where(eq(callRequests.status, 'waiting'));
  // One event for each parent, because the IDs of a long queue would not fit in one notification.
  await Promise.all(
    waitingCalls.map(({ parentId }) =>
      socketHub.sendToAccounts([parentId], { type: 'helpline_changed' }),
    ),
  );
}
