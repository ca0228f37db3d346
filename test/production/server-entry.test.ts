import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { SOCKET_CLOSE_CODES, updateProfileEndpoint } from '@baby-tracker/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startServerForFile } from '../support/server-fixture';
import { sendRequest } from '../support/test-server';
import { openAuthenticatedSocket } from '../support/test-socket';
import { waitForBlockedQuery } from '../support/wait-for-blocked-query';

const ENTRY_PATH = fileURLToPath(new URL('../../apps/server/src/main.ts', import.meta.url));

// The production entry uses this server's database and SMTP inbox.
const server = await startServerForFile();

function spawnEntry(environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.inbox.url,
      MAIL_FROM: 'sign-in@example.com',
      SERVER_SECRET: 's'.repeat(32),
      PORT: '0',
      ...environment,
    },
  });
  let output = '';
  const listeningUrl = new Promise<string>((resolve) => {
    function appendOutput(chunk) {
      output += chunk;
      const match = /listening at (http:[^"]+)/.exec(output);
      if (match !== null) {
        resolve(match[1]);
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
  });
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, listeningUrl, result };
}

test('an unreachable database gives one line without DATABASE_URL', async () => {
  const listener = createServer((socket) => socket.once('data', () => socket.resetAndDestroy()));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());

  const { result } = spawnEntry({
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${listener.address().port}/name`,
  });

  expect(await result).toEqual({
    exitCode: 1,
    output:
      'Cannot connect to or migrate the database. Check DATABASE_URL and that PostgreSQL is running (ECONNRESET)\n',
  });
});

test('a port that is in use gives one line', async () => {
  const { port } = new URL(server.url);

  const { result } = spawnEntry({ PORT: port });

  expect(await result).toEqual({
    exitCode: 1,
    output: `Cannot listen on 127.0.0.1:${port}. Check HOST and PORT (EADDRINUSE)\n`,
  });
});

describe('SIGTERM with an open socket, an unresponsive socket and a request in progress', () => {
  let entry, client, unresponsiveClient, response;

  beforeAll(async () => {
    entry = spawnEntry();
    const url = await entry.listeningUrl;
    const account = await server.createAccount();
    client = await openAuthenticatedSocket(url, account);
    unresponsiveClient = await openAuthenticatedSocket(url, account);
    unresponsiveClient.socket.pause();

    // The lock holds the request until the shutdown has begun.
    await server.database.transaction(async (transaction) => {
      await transaction.execute('SELECT FROM profiles FOR UPDATE');
      response = sendRequest(url, account, updateProfileEndpoint, { displayName: 'Sam' });
      await waitForBlockedQuery(server);
      entry.child.kill('SIGTERM');
      await client.closeCode;
    });
    await entry.result;
  });

  afterAll(() => {
    entry.child.kill('SIGKILL');
    unresponsiveClient.socket.terminate();
  });

  test('closes the socket with a code on which the app reconnects', async () => {
    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  });

  test('completes the request', async () => {
    expect(await response).toMatchObject({ status: 200, body: { displayName: 'Sam' } });
  });

  test('removes the presence rows of both sockets', async () => {
    const { rowCount } = await server.database.$client.query('SELECT FROM socket_connections');

    expect(rowCount).toBe(0);
  });

  test('exits with status 0', async () => {
    expect(await entry.result).toMatchObject({ exitCode: 0 });
  });
});
