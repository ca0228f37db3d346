import { createDatabaseIfMissing, dropDatabase } from '@baby-tracker/dev/server/databases';
import { getProfileEndpoint, SOCKET_CLOSE_CODES } from '@baby-tracker/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startServerForFile } from '../support/server-fixture';
import { openSocket } from '../support/test-socket';

const server = await startServerForFile({ environment: { LOG_LEVEL: 'silent' } });
const account = await server.createAccount();

function fetchHealth() {
  return server.sendRequest(null, { method: 'GET', path: '/health' });
}

test('the health endpoint reports ok while the database is available', async () => {
  expect(await fetchHealth()).toEqual({ status: 200, body: { status: 'ok' } });
});

describe('while the database is unavailable', () => {
  beforeAll(() => dropDatabase(server.databaseUrl));
  afterAll(() => createDatabaseIfMissing(server.databaseUrl));

  test('the health endpoint responds with 503', async () => {
    expect(await fetchHealth()).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });
  });

  test('a request fails with a code that does not end the app’s session', async () => {
    const { body } = await server.sendRequest(account, getProfileEndpoint);

    expect(body.code).toBe('internal_error');
  });

  test('a socket closes with a code that does not end the app’s session', async () => {
    const client = await openSocket(server.url);

    client.sendMessage({ type: 'authenticate', token: account.token });

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  });
});
