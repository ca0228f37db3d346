import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { expect, test } from 'vitest';

import { createDatabase } from './database';

const server = await startServerForFile();

test('a connection that is terminated just before BEGIN does not stay checked out', async () => {
  const database = createDatabase(server.databaseUrl, () => undefined);
  const pool = database.$client;
  pool.once('acquire', (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())').catch(() => undefined),
  );

  await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
