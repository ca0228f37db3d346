import type { Profile } from '@baby-tracker/domain';

import { profileColumns, profiles } from './tables';
import type { Database } from '../database/database';
import { syncCounters } from '../sync/tables';

/** Creates the account of `values.email` if it is missing, and applies the other `values` to it. */
export function findOrCreateProfile(
  database: Database,
  values: typeof profiles.$inferInsert,
): Promise<Profile> {
  return database.transaction(async (transaction) => {
    const [profile] = await transaction
      .insert(profiles)
      .values(values)
      .onConflictDoUpdate({ target: profiles.email, set: values })
      .returning(profileColumns);
    if (profile === undefined) {
      throw new Error('The upsert into profiles returned no row');
    }
    await transaction.insert(syncCounters).values({ ownerId: profile.id }).onConflictDoNothing();
    return profile;
  });
}
