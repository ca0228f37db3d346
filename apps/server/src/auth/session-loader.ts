import { setImmediate } from 'node:timers/promises';

import type { Profile } from '@baby-tracker/domain';

import type { Database } from '../database/database';

interface SessionRow {
  tokenHash: string;
  /** Epoch milliseconds. */
  expiresAt: number;
  /** Null once the account is deleted. */
  profile: Profile | null;
}

export type SessionLoader = (tokenHash: string) => Promise<SessionRow | undefined>;

// The subquery hides the array's length, for which PostgreSQL would plan each call again.
const SELECT_SESSIONS = {
  name: 'select_sessions',
  text: `
    SELECT token_hash AS "tokenHash", (extract(epoch FROM expires_at) * 1000)::float8 AS "expiresAt", (
      SELECT json_build_object('id', id, 'email', email, 'role', role, 'displayName', display_name)
      FROM profiles WHERE id = account_id
    ) AS profile
    FROM sessions WHERE token_hash = ANY ((SELECT $1::text[])::text[])`,
};

/**
 * Every request reads its session, so the reads of one event loop iteration share a query.
 * Nothing is cached: that query starts after each of them was requested.
 */
export function createSessionLoader(database: Database): SessionLoader {
  let queuedHashes: string[] = [];
  let nextBatch: Promise<Map<string, SessionRow>> | null = null;

  async function loadBatch(): Promise<Map<string, SessionRow>> {
    await setImmediate();
    const values = [queuedHashes];
    queuedHashes = [];
    nextBatch = null;
    const { rows } = await database.$client.query<SessionRow>(SELECT_SESSIONS, values);
    return new Map(rows.map((row) => [row.tokenHash, row]));
  }

  return async (tokenHash) => {
    queuedHashes.push(tokenHash);
    nextBatch ??= loadBatch();
    return (await nextBatch).get(tokenHash);
  };
}
