import {
  DAY_MS,
  MAX_SOCKET_FRAME_BYTES,
  signOutEndpoint,
  SOCKET_CLOSE_CODES,
} from '@baby-tracker/domain';
import {
  connectAccount,
  startServerForFile,
  startServerForTest,
} from '@baby-tracker/test/support/server-fixture';
import { openSocket } from '@baby-tracker/test/support/test-socket';
import { waitForBlockedQuery } from '@baby-tracker/test/support/wait-for-blocked-query';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { MAX_MESSAGES_PER_WINDOW, SESSION_CHECK_INTERVAL_MS } from './socket-route';
import { sessions } from '../auth/tables';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startServerForFile();

async function connectNewAccount() {
  return connectAccount(server, await server.createAccount());
}

function buildPingFrame(byteCount) {
  return JSON.stringify({ type: 'ping' }).padEnd(byteCount);
}

test('a frame of the maximum size is handled', async () => {
  const client = await connectNewAccount();

  client.socket.send(buildPingFrame(MAX_SOCKET_FRAME_BYTES));

  expect(await client.receiveMessage('pong')).toEqual({ type: 'pong' });
});

test('a frame above the size limit closes the socket with 1009', async () => {
  const client = await connectNewAccount();

  client.socket.send(buildPingFrame(MAX_SOCKET_FRAME_BYTES + 1));

  expect(await client.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

test('a frame of very deep JSON closes the socket as invalid', async () => {
  const client = await connectNewAccount();

  client.socket.send(`{"type":${'['.repeat(60_000)}${']'.repeat(60_000)}}`);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.invalidMessage);
});

test('messages above the rate limit close the socket', async () => {
  const client = await connectNewAccount();

  for (let index = 0; index <= MAX_MESSAGES_PER_WINDOW; index += 1) {
    client.sendMessage({ type: 'ping' });
  }

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited);
});

test('signing out closes the socket of that session on another instance', async () => {
  // On the shared server, a second instance would expire the first one's lease at a clock jump.
  const { createAccount, sendRequest, startInstance } = await startServerForTest();
  const client = await connectAccount(await startInstance(), await createAccount());

  await sendRequest(client, signOutEndpoint);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a socket whose session is revoked during its authentication is closed', async () => {
  const account = await server.createAccount();
  const client = await openSocket(server.url);
  server.clock.advanceBy(2 * DAY_MS);

  // The authentication reads the session, and then its renewal waits for this transaction.
  await server.database.transaction(async (transaction) => {
    await transaction.delete(sessions).where(eq(sessions.accountId, account.id));
    client.sendMessage({ type: 'authenticate', token: account.token });
    await waitForBlockedQuery(server);
  });

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('an open socket whose session has expired is closed at the next session check', async () => {
  const client = await connectNewAccount();
  await server.database
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.accountId, client.id));
  server.clock.advanceBy(SESSION_CHECK_INTERVAL_MS);

  client.sendMessage({ type: 'ping' });

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('an open socket whose session is valid passes the session check', async () => {
  const client = await connectNewAccount();
  server.clock.advanceBy(SESSION_CHECK_INTERVAL_MS);

  client.sendMessage({ type: 'ping' });

  expect(await client.receiveMessage('pong')).toEqual({ type: 'pong' });
});
