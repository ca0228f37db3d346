import { vi } from 'vitest';

import type { TestServer } from './test-server';

const BLOCKED_QUERIES = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Waits until a query on the server's database waits for a lock that the test holds. */
export async function waitForBlockedQuery({ database }: TestServer) {
  await vi.waitUntil(async () => (await database.$client.query(BLOCKED_QUERIES)).rowCount > 0, {
    timeout: 15_000,
  });
}
