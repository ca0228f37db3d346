import { findOrCreateProfile } from '@baby-tracker/server/accounts/profiles';
import { hashToken, SESSION_LIFETIME_MS } from '@baby-tracker/server/auth/sessions';
import { sessions } from '@baby-tracker/server/auth/tables';
import { createDatabase } from '@baby-tracker/server/database/database';

import { DEV_CONSULTANT, FAKE_SIGN_IN } from '../dev-accounts';

/** Creates the consultant, and the account and session that the fake AuthClient returns. */
export async function seedDevAccounts(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl, console.error);
  await findOrCreateProfile(database, { ...DEV_CONSULTANT, role: 'consultant' });
  const profile = await findOrCreateProfile(database, FAKE_SIGN_IN.profile);
  const session = {
    tokenHash: hashToken(FAKE_SIGN_IN.token),
    accountId: profile.id,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  };
  await database
    .insert(sessions)
    .values(session)
    .onConflictDoUpdate({ target: sessions.tokenHash, set: session });
  await database.$client.end();
}
