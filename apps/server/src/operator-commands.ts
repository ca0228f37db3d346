import { emailSchema, idSchema, nameSchema } from '@baby-tracker/domain';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import { deleteAccount } from './accounts/delete-account';
import { findOrCreateProfile } from './accounts/profiles';
import { profiles } from './accounts/tables';
import { hasOpenStatus } from './calls/read-calls';
import { callRequests } from './calls/tables';
import { caregivers } from './caregivers/tables';
import type { ServerContext } from './server-context';
import { changeRestoreGeneration } from './sync/logs';

export const USAGE = `Expected one of these commands:
  add-consultant EMAIL NAME    Give an account the consultant role, creating it if needed
  remove-consultant EMAIL      Return a consultant's account to the parent role
  mark-restored                Change restore_generation after restoring a backup
  delete-account ACCOUNT_ID    Delete an account that a restore brought back
  end-sharing SHARING_ID       End a sharing that a restore brought back`;

export const commandSchema = v.union([
  v.strictTuple([v.literal('add-consultant'), emailSchema, nameSchema]),
  v.strictTuple([v.literal('remove-consultant'), emailSchema]),
  v.strictTuple([v.literal('mark-restored')]),
  v.strictTuple([v.literal('delete-account'), idSchema]),
  v.strictTuple([v.literal('end-sharing'), idSchema]),
]);

/**
 * Returns the line to print, or null if the command's account or sharing does not exist.
 * A role change closes the account's sockets, which cache the role.
 */
export async function runCommand(
  context: Pick<ServerContext, 'database' | 'socketHub'>,
  command: v.InferOutput<typeof commandSchema>,
): Promise<string | null> {
  const { database, socketHub } = context;
  switch (command[0]) {
    case 'add-consultant': {
      const [, email, displayName] = command;
      const profile = await findOrCreateProfile(database, {
        email,
        displayName,
        role: 'consultant',
      });
      await socketHub.disconnectAccount(profile.id);
      return `${email} is now a consultant.`;
    }
    case 'remove-consultant': {
      const [, email] = command;
      const [profile] = await database
        .update(profiles)
        .set({ role: 'parent' })
        .where(eq(profiles.email, email))
        .returning();
      if (profile === undefined) {
        return null;
      }
      await socketHub.disconnectAccount(profile.id);
      return `${email} is no longer a consultant.`;
    }
    case 'mark-restored':
      // The calls that were open at the time of the backup have since ended.
      await database.delete(callRequests).where(hasOpenStatus);
      await changeRestoreGeneration(database);
      return 'restore_generation has changed. Every phone will push its records again.';
    case 'delete-account': {
      const [, accountId] = command;
      const [profile] = await database.select().from(profiles).where(eq(profiles.id, accountId));
      if (profile === undefined) {
        return null;
      }
      await deleteAccount(context, profile);
      return `Account ${accountId} is deleted.`;
    }
    case 'end-sharing': {
      const [, sharingId] = command;
      const { rowCount } = await database.delete(caregivers).where(eq(caregivers.id, sharingId));
      return rowCount === 0 ? null : `Sharing ${sharingId} has ended.`;
    }
  }
}
