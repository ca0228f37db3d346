import { randomUUID } from 'node:crypto';

import {
  getHelplineEndpoint,
  SOCKET_CLOSE_CODES,
  updateProfileEndpoint,
} from '@baby-tracker/domain';
import { connectAccount, startServerForTest } from '@baby-tracker/test/support/server-fixture';
import {
  createConnectedCall,
  createConsultant,
  createWaitingCall,
} from '@baby-tracker/test/support/server-helpline';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { INSTANCE_LEASE_MS } from './presence-tracker';
import { serverInstances, socketConnections } from '../realtime/tables';

/** Removes and returns every message that was published for `account` before this call. */
async function drainMessages(server, account) {
  // Events keep their order, so this one arrives last.
  await server.sendRequest(account, updateProfileEndpoint, { displayName: 'Sam' });
  await account.receiveMessage('account_changed');
  return account.messages.splice(0);
}

async function createWaitingParent(server) {
  const { parent } = await createWaitingCall(server);
  await drainMessages(server, parent);
  return parent;
}

test('a parent outside the queue receives no message when a consultant comes online', async () => {
  const server = await startServerForTest();
  const parent = await connectAccount(server, await server.createAccount());

  await createConsultant(server);

  expect(await drainMessages(server, parent)).toEqual([]);
});

test('a waiting parent learns that a consultant came online', async () => {
  const server = await startServerForTest();
  const parent = await createWaitingParent(server);

  await createConsultant(server);

  await parent.receiveMessage('helpline_changed');
  const { body } = await server.sendRequest(parent, getHelplineEndpoint);
  expect(body.isConsultantOnline).toBe(true);
});

test('a waiting parent learns that the last consultant went offline', async () => {
  const server = await startServerForTest();
  const parent = await createWaitingParent(server);
  const consultant = await createConsultant(server);
  await parent.receiveMessage('helpline_changed');

  consultant.socket.close();

  await parent.receiveMessage('helpline_changed');
  const { body } = await server.sendRequest(parent, getHelplineEndpoint);
  expect(body.isConsultantOnline).toBe(false);
});

test('a participant goes offline when the lease of her instance expires', async () => {
  const server = await startServerForTest();
  const { parent, consultant, callId } = await createConnectedCall(server);
  const crashedInstance = {
    id: randomUUID(),
    leaseExpiresAt: new Date(server.clock.getNow() + INSTANCE_LEASE_MS),
  };
  await server.database.insert(serverInstances).values(crashedInstance);
  await server.database
    .update(socketConnections)
    .set({ instanceId: crashedInstance.id })
    .where(eq(socketConnections.accountId, consultant.id));

  server.clock.advanceBy(INSTANCE_LEASE_MS);

  expect(await parent.receiveMessage('user_offline')).toMatchObject({ callId });
});

test('an instance that lost its lease makes its clients reconnect', async () => {
  const server = await startServerForTest();
  const consultant = await createConsultant(server);

  await server.database.delete(serverInstances);

  expect(await consultant.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
});
