import { once } from 'node:events';
import { createServer } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SOCKET_CLOSE_CODES, updateProfileEndpoint } from '@baby-tracker/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startServerForFile } from '../support/server-fixture';
import { spawnServerProcess, startServerProcess } from '../support/server-process';
import { sendRequest } from '../support/test-server';
import { openAuthenticatedSocket } from '../support/test-socket';
import { waitForBlockedQuery } from '../support/wait-for-blocked-query';

// The production entry uses this server's database and SMTP inbox.
const server = await startServerForFile();

async function runUntilExit(environment) {
  const child = spawnServerProcess(server, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, output: stdout + stderr };
}

test('an unreachable database gives one line without DATABASE_URL', async () => {
  const listener = createServer((socket) => socket.once('data', () => socket.resetAndDestroy()));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());

  const result = await runUntilExit({
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${listener.address().port}/name`,
  });

  expect(result).toEqual({
    exitCode: 1,
    output:
      'Cannot connect to or migrate the database. Check DATABASE_URL and that PostgreSQL is running (ECONNRESET)\n',
  });
});

test('a port that is in use gives one line', async () => {
  const { port } = new URL(server.url);

  const result = await runUntilExit({ PORT: port });

  expect(result).toEqual({
    exitCode: 1,
    output: `Cannot listen on 127.0.0.1:${port}. Check HOST and PORT (EADDRINUSE)\n`,
  });
});

describe('SIGTERM with an open socket, an unresponsive socket and a request in progress', () => {
  let serverProcess, client, unresponsiveClient, response, exitCode;

  beforeAll(async () => {
    serverProcess = await startServerProcess(server);
    const { url } = serverProcess;
    const account = await server.createAccount();
    client = await openAuthenticatedSocket(url, account);
    unresponsiveClient = await openAuthenticatedSocket(url, account);
    unresponsiveClient.socket.pause();

    // The lock holds the request until the shutdown has begun.
    await server.database.transaction(async (transaction) => {
      await transaction.execute('SELECT FROM profiles FOR UPDATE');
      response = sendRequest(url, account, updateProfileEndpoint, { displayName: 'Sam' });
      await waitForBlockedQuery(server);
      exitCode = serverProcess.killProcess('SIGTERM');
      await client.closeCode;
    });
    await exitCode;
  });

  afterAll(async () => {
    await serverProcess.killProcess();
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
    expect(await exitCode).toBe(0);
  });
});
