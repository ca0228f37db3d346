import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  SOCKET_CLOSE_CODES,
  updateProfileEndpoint,
} from '@baby-tracker/domain';
import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pushRecords } from '@baby-tracker/test/support/server-records';
import { openAuthenticatedSocket } from '@baby-tracker/test/support/test-socket';
import { expect, test } from 'vitest';

import { records } from '../sync/tables';

const server = await startServerForFile();

test('the display name is stored trimmed', async () => {
  const account = await server.createAccount();

  await server.sendRequest(account, updateProfileEndpoint, { displayName: ' Sam ' });

  const { body } = await server.sendRequest(account, getProfileEndpoint);
  expect(body.displayName).toBe('Sam');
});

test('a response with account data forbids caching', async () => {
  const { token } = await server.createAccount();

  const { headers } = await fetch(server.url + getProfileEndpoint.path, {
    headers: { authorization: `Bearer ${token}` },
  });

  expect(headers.get('cache-control')).toBe('no-store');
});

test('deleting an account deletes its records and no others', async () => {
  const [account, otherParent] = await Promise.all([
    server.createAccount(),
    server.createAccount(),
  ]);
  await pushRecords(server, account, [buildRecord(account.id, buildDiaper())]);
  await pushRecords(server, otherParent, [buildRecord(otherParent.id, buildDiaper())]);

  await server.sendRequest(account, deleteAccountEndpoint);

  expect(await server.database.select().from(records)).toMatchObject([{ ownerId: otherParent.id }]);
});

test('a token of a deleted account is answered with 410', async () => {
  const account = await server.createAccount();
  await server.sendRequest(account, deleteAccountEndpoint);

  const { status } = await server.sendRequest(account, getProfileEndpoint);

  expect(status).toBe(410);
});

test('deleting an account closes the sockets of its other phones', async () => {
  const account = await server.createAccount();
  const socket = await openAuthenticatedSocket(
    server.url,
    await server.createAccount({ email: account.email }),
  );

  await server.sendRequest(account, deleteAccountEndpoint);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});
