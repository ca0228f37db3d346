import type { Profile } from '@baby-tracker/domain';
import { eq, or } from 'drizzle-orm';

import { signInCodes } from '../auth/tables';
import { caregivers } from '../caregivers/tables';
import type { ServerContext } from '../server-context';
import { profiles } from './tables';
import { deleteAccountRecords } from '../sync/delete-account-records';

export async function deleteAccount(
  { database, socketHub }: Pick<ServerContext, 'database' | 'socketHub'>,
  { id, email }: Profile,
): Promise<void> {
  const sharings = await database.transaction(async (transaction) => {
    // Deleting the sharings first waits for this account's pushes to other logs, and blocks new ones.
    const deletedSharings = await transaction
      .delete(caregivers)
      .where(or(eq(caregivers.ownerId, id), eq(caregivers.email, email)))
      .returning();
    await deleteAccountRecords(transaction, id);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.delete(profiles).where(eq(profiles.id, id));
    return deletedSharings;
  });
  await socketHub.disconnectAccount(id);
  const affectedAccountIds = sharings.flatMap(({ ownerId, caregiverId }) => [
    ownerId,
    caregiverId ?? ownerId,
  ]);
  // One event for each account, because the IDs of many inviters would not fit in one notification.
  await Promise.all(
    [...new Set(affectedAccountIds)].map((accountId) =>
      socketHub.sendToAccounts([accountId], { type: 'account_changed' }),
    ),
  );
}
