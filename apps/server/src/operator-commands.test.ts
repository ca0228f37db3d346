import { randomUUID } from 'node:crypto';

import {
  getProfileEndpoint,
  getQueueEndpoint,
  listLogsEndpoint,
  SOCKET_CLOSE_CODES,
} from '@baby-tracker/domain';
import { createCaregiver } from '@baby-tracker/test/support/caregivers';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import {
  createConnectedCall,
  createConsultant,
  fetchCall,
} from '@baby-tracker/test/support/server-helpline';
import { pullRecords } from '@baby-tracker/test/support/server-records';
import { createUniqueEmail } from '@baby-tracker/test/support/test-server';
import { expect, test } from 'vitest';

import { runCommand } from './operator-commands';
import { SocketHub } from './realtime/socket-hub';

const server = await startServerForFile();
const context = { database: server.database, socketHub: new SocketHub(server.database, console) };

test('add-consultant gives access to the queue', async () => {
  const account = await server.createAccount();

  await runCommand(context, ['add-consultant', account.email, 'Sam']);

  expect(await server.sendRequest(account, getQueueEndpoint)).toMatchObject({ status: 200 });
});

test('remove-consultant ends access to the queue', async () => {
  const consultant = await createConsultant(server);

  await runCommand(context, ['remove-consultant', consultant.email]);

  expect(await server.sendRequest(consultant, getQueueEndpoint)).toMatchObject({ status: 403 });
});

test('remove-consultant closes the consultant’s socket', async () => {
  const consultant = await createConsultant(server);

  await runCommand(context, ['remove-consultant', consultant.email]);

  expect(await consultant.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('mark-restored changes restoreGeneration', async () => {
  const account = await server.createAccount();
  const { body: previousListing } = await server.sendRequest(account, listLogsEndpoint);

  await runCommand(context, ['mark-restored']);

  const { body: listing } = await server.sendRequest(account, listLogsEndpoint);
  expect(listing.restoreGeneration).not.toBe(previousListing.restoreGeneration);
});

test('mark-restored removes an open call', async () => {
  const { parent, callId } = await createConnectedCall(server);

  await runCommand(context, ['mark-restored']);

  expect(await fetchCall(server, parent, callId)).toMatchObject({ code: 'not_found' });
});

test('delete-account makes the account’s token receive 410', async () => {
  const account = await server.createAccount();

  await runCommand(context, ['delete-account', account.id]);

  expect(await server.sendRequest(account, getProfileEndpoint)).toMatchObject({ status: 410 });
});

test('end-sharing ends the caregiver’s access', async () => {
  const owner = await server.createAccount();
  const caregiver = await createCaregiver(server, owner);

  await runCommand(context, ['end-sharing', caregiver.sharingId]);

  await expect(pullRecords(server, caregiver, owner.id)).rejects.toThrow('403');
});

test.each([
  ['remove-consultant', createUniqueEmail()],
  ['delete-account', randomUUID()],
  ['end-sharing', randomUUID()],
])('%s returns null for an unknown argument', async (...command) => {
  expect(await runCommand(context, command)).toBeNull();
});
