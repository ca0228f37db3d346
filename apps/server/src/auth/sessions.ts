import { hash, randomBytes } from 'node:crypto';

import { DAY_MS, type Profile } from '@baby-tracker/domain';
import { and, desc, eq, inArray, lte } from 'drizzle-orm';

import type { Executor } from '../database/database';
import type { ServerContext } from '../server-context';
import { sessions } from './tables';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry slides at most once in this interval, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
const TOKEN_BYTE_COUNT = 32;
/** An expired session's phone still holds the log, and needs the row to learn of a deletion. */
export const MAX_EXPIRED_SESSIONS_PER_ACCOUNT = 10;

export interface Session {
  tokenHash: string;
  profile: Profile;
}

type Authentication =
  | { status: 'authenticated'; session: Session }
  | { status: 'unauthorized' }
  | { status: 'account_deleted' };

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

async function deleteExcessSessions(
  executor: Executor,
  accountId: string,
  now: number,
): Promise<void> {
  const excessTokenHashes = executor
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(eq(sessions.accountId, accountId), lte(sessions.expiresAt, new Date(now))))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_EXPIRED_SESSIONS_PER_ACCOUNT);
  await executor.delete(sessions).where(inArray(sessions.tokenHash, excessTokenHashes));
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  executor: Executor,
  accountId: string,
  now: number,
): Promise<string> {
  await deleteExcessSessions(executor, accountId, now);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId,
    expiresAt: new Date(now + SESSION_LIFETIME_MS),
  });
  return token;
}

export async function authenticateTokenHash(
  { clock, database, loadSession }: ServerContext,
  tokenHash: string,
): Promise<Authentication> {
  const now = clock.getNow();
  const row = await loadSession(tokenHash);
  if (row === undefined) {
    return { status: 'unauthorized' };
  }
  if (row.profile === null) {
    return { status: 'account_deleted' };
  }
  const remainingMs = row.expiresAt - now;
  if (remainingMs <= 0) {
    return { status: 'unauthorized' };
  }
  if (remainingMs < SESSION_LIFETIME_MS - SESSION_RENEWAL_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ expiresAt: new Date(now + SESSION_LIFETIME_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { status: 'authenticated', session: { tokenHash, profile: row.profile } };
}

export async function revokeSession(
  { database, socketHub }: ServerContext,
  session: Session,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
  await socketHub.disconnectAccount(session.profile.id, session.tokenHash);
}
