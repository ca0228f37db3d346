import {
  acceptCallEndpoint,
  CALL_DISCONNECTION_TIMEOUT_MS,
  CALL_JOIN_TIMEOUT_MS,
  CALL_QUEUE_TIMEOUT_MS,
  DAY_MS,
  MINUTE_MS,
  requestCallEndpoint,
} from '@baby-tracker/domain';
import { connectAccount, startServerForTest } from '@baby-tracker/test/support/server-fixture';
import {
  createAcceptedCall,
  createConnectedCall,
  createConsultant,
  createWaitingCall,
  fetchCall,
  joinCall,
  waitForDisconnection,
} from '@baby-tracker/test/support/server-helpline';
import type { TestServer } from '@baby-tracker/test/support/test-server';
import { expect, test } from 'vitest';

async function restartServer(server: TestServer) {
  await server.app.close();
  return { ...server, ...(await server.startInstance()) };
}

test('the queue timeout survives a restart', async () => {
  const server = await startServerForTest();
  const { parent, callId } = await createWaitingCall(server);
  server.clock.advanceBy(CALL_QUEUE_TIMEOUT_MS - MINUTE_MS);
  const restartedServer = await restartServer(server);
  await connectAccount(restartedServer, parent);

  server.clock.advanceBy(MINUTE_MS);

  await expect
    .poll(() => fetchCall(restartedServer, parent, callId))
    .toMatchObject({ status: 'expired' });
});

test.each([
  {
    name: 'disconnected request',
    createCall: createWaitingCall,
    timeoutMs: CALL_DISCONNECTION_TIMEOUT_MS,
    expected: { status: 'cancelled', statusReason: 'disconnected' },
  },
  {
    name: 'join',
    createCall: createAcceptedCall,
    timeoutMs: CALL_JOIN_TIMEOUT_MS,
    expected: { status: 'waiting', statusReason: 'join_failed' },
  },
  {
    name: 'call with an empty room',
    createCall: createConnectedCall,
    timeoutMs: CALL_DISCONNECTION_TIMEOUT_MS,
    expected: { status: 'ended', statusReason: 'disconnected' },
  },
])('the timeout of a $name survives a restart', async ({ createCall, timeoutMs, expected }) => {
  const server = await startServerForTest();
  const { parent, callId } = await createCall(server);
  await server.app.close();
  server.clock.advanceBy(timeoutMs);

  const instance = await server.startInstance();

  await expect.poll(() => fetchCall(instance, parent, callId)).toMatchObject(expected);
});

test('both participants rejoin after a restart', async () => {
  const server = await startServerForTest();
  const call = await createConnectedCall(server);
  const restartedServer = await restartServer(server);
  const parent = await connectAccount(restartedServer, call.parent);
  const consultant = await connectAccount(restartedServer, call.consultant);

  await joinCall(restartedServer, parent, call.callId);
  await joinCall(restartedServer, consultant, call.callId);

  expect(await parent.receiveMessage('user_joined')).toMatchObject({ callId: call.callId });
});

test('reconnecting clears the disconnection timeout', async () => {
  const server = await startServerForTest();
  const { parent, callId } = await createWaitingCall(server);
  parent.socket.close();
  await waitForDisconnection(server, callId);
  await connectAccount(server, parent);
  server.clock.advanceBy(CALL_DISCONNECTION_TIMEOUT_MS);

  const { body } = await server.sendRequest(await createConsultant(server), acceptCallEndpoint, {
    callId,
  });

  expect(body.status).toBe('active');
});

test('a parent can retry after her request expires', async () => {
  const server = await startServerForTest();
  const { parent, callId } = await createWaitingCall(server);
  server.clock.advanceBy(CALL_QUEUE_TIMEOUT_MS);
  await expect.poll(() => fetchCall(server, parent, callId)).toMatchObject({ status: 'expired' });

  const { body } = await server.sendRequest(parent, requestCallEndpoint, { topic: 'pumping' });

  expect(body).toMatchObject({ status: 'waiting', topic: 'pumping' });
});

test('a failed join returns the request to its old position', async () => {
  const server = await startServerForTest();
  const { parent, callId } = await createAcceptedCall(server);
  await createWaitingCall(server);

  server.clock.advanceBy(CALL_JOIN_TIMEOUT_MS);

  await expect
    .poll(() => fetchCall(server, parent, callId))
    .toMatchObject({ status: 'waiting', queuePosition: 1 });
});

test('a failed join ends the access of the consultant', async () => {
  const server = await startServerForTest();
  const { consultant, callId } = await createAcceptedCall(server);

  server.clock.advanceBy(CALL_JOIN_TIMEOUT_MS);

  await expect
    .poll(() => fetchCall(server, consultant, callId))
    .toMatchObject({ code: 'not_found' });
});

test('an entitlement that expires in the queue cancels the request on accept', async () => {
  const server = await startServerForTest();
  const order = {
    outcome: 'expiring',
    purchasedAt: server.clock.getNow() - 30 * DAY_MS + MINUTE_MS,
  };
  const { parent, callId } = await createWaitingCall(server, { order });
  server.clock.advanceBy(MINUTE_MS);

  await server.sendRequest(await createConsultant(server), acceptCallEndpoint, { callId });

  expect(await fetchCall(server, parent, callId)).toMatchObject({
    status: 'cancelled',
    statusReason: 'entitlement_expired',
  });
});

test('an entitlement that expires during a call does not block rejoining', async () => {
  const server = await startServerForTest();
  const { parent, callId } = await createConnectedCall(server, { order: { outcome: 'expiring' } });
  server.clock.advanceBy(31 * DAY_MS);
  const reconnectedParent = await connectAccount(server, parent);

  await joinCall(server, reconnectedParent, callId);

  expect(await reconnectedParent.receiveMessage('user_joined')).toMatchObject({ callId });
});
