import { emailSchema, nameSchema } from '@baby-tracker/domain';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import { findOrCreateProfile } from './accounts/profiles';
import { profiles } from './accounts/tables';
import { loadConfigOrExit } from './config';
import { createDatabase, migrateDatabase, type Database } from './database/database';
import { SocketHub } from './realtime/socket-hub';
import { changeRestoreGeneration } from './sync/logs';

const USAGE = `Usage: npm run operator --workspace apps/server -- COMMAND
  add-consultant EMAIL NAME    Give an account the consultant role, creating it if needed
  remove-consultant EMAIL      Return a consultant's account to the parent role
  mark-restored                Change restore_generation after restoring a backup`;

const commandSchema = v.union([
  v.strictTuple([v.literal('add-consultant'), emailSchema, nameSchema]),
  v.strictTuple([v.literal('remove-consultant'), emailSchema]),
  v.strictTuple([v.literal('mark-restored')]),
]);

/** Returns the line to print. A role change closes the account's sockets, which cache the role. */
async function runCommand(
  database: Database,
  command: v.InferOutput<typeof commandSchema>,
): Promise<string> {
  const socketHub = new SocketHub(database, console);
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
        process.exitCode = 1;
        return `No account has the address ${email}.`;
      }
      await socketHub.disconnectAccount(profile.id);
      return `${email} is no longer a consultant.`;
    }
    case 'mark-restored':
      await changeRestoreGeneration(database);
      return 'restore_generation has changed. Every phone will push its records again.';
  }
}

const command = v.safeParse(commandSchema, process.argv.slice(2));
if (!command.success) {
  console.error(USAGE);
  process.exit(1);
}
const config = loadConfigOrExit();
await migrateDatabase(config.DATABASE_URL);
const database = createDatabase(config.DATABASE_URL, console.error);
console.log(await runCommand(database, command.output));
await database.$client.end();
