import { randomUUID } from 'node:crypto';

import { getHelplineEndpoint, SOCKET_CLOSE_CODES } from '@baby-tracker/domain';
import {
  connectAccount,
  createConnectedCall,
  createConsultant,
  startServerForTest,
} from '@baby-tracker/test/support/server-helpline';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { INSTANCE_LEASE_MS } from './presence-tracker';
import { serverInstances, socketConnections } from '../realtime/tables';

test('a parent without a subscription learns that a consultant came online', async () => {
  const server = await startServerForTest();
  const parent = await connectAccount(server, await server.createAccount());

  await createConsultant(server);

  await parent.receiveMessage('helpline_changed');
  const { body } = await server.sendRequest(parent, getHelplineEndpoint);
  expect(body.isConsultantOnline).toBe(true);
});

test('a parent learns that the last consultant went offline', async () => {
  const server = await startServerForTest();
  const parent = await connectAccount(server, await server.createAccount());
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
