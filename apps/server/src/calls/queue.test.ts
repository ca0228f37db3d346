import {
  acceptCallEndpoint,
  getHelplineEndpoint,
  getQueueEndpoint,
  leaveCallEndpoint,
  MAX_CALL_SUMMARY_LENGTH,
  requestCallEndpoint,
  signOutEndpoint,
} from '@baby-tracker/domain';
import { connectAccount, startServerForFile } from '@baby-tracker/test/support/server-fixture';
import {
  createAcceptedCall,
  createConsultant,
  createWaitingCall,
  fetchCall,
  purchasePlan,
  waitForDisconnection,
} from '@baby-tracker/test/support/server-helpline';
import { beforeEach, expect, test } from 'vitest';

import { CALL_REQUEST_LIMIT } from './request-call';
import { callRequests } from './tables';

const server = await startServerForFile();
const secondInstance = await server.startInstance();

beforeEach(async () => {
  await server.database.delete(callRequests);
});

test('a request without an entitlement is refused', async () => {
  const parent = await server.createAccount();

  const response = await server.sendRequest(parent, requestCallEndpoint, { topic: 'other' });

  expect(response).toMatchObject({ status: 402, body: { code: 'entitlement_required' } });
});

test('a request after a purchase is waiting', async () => {
  const { parent, callId } = await createWaitingCall(server);

  const { body } = await server.sendRequest(parent, getHelplineEndpoint);

  expect(body.latestCall).toMatchObject({ id: callId, status: 'waiting', queuePosition: 1 });
});

test('concurrent requests from one parent return the same call', async () => {
  const parent = await server.createAccount();
  await purchasePlan(server, parent);

  const [first, second] = await Promise.all(
    [server, secondInstance].map((instance) =>
      instance.sendRequest(parent, requestCallEndpoint, { topic: 'pumping' }),
    ),
  );

  expect(second.body).toMatchObject({ id: first.body.id, status: 'waiting' });
});

test('a summary above the length limit is refused', async () => {
  const summary = 'x'.repeat(MAX_CALL_SUMMARY_LENGTH + 1);

  const { status } = await server.sendRequest(await server.createAccount(), requestCallEndpoint, {
    topic: 'other',
    summary,
  });

  expect(status).toBe(400);
});

test('requests above the hourly limit are refused', async () => {
  const parent = await server.createAccount();
  for (let index = 0; index < CALL_REQUEST_LIMIT.maxCount; index += 1) {
    await server.sendRequest(parent, requestCallEndpoint, { topic: 'other' });
  }

  const { status } = await server.sendRequest(parent, requestCallEndpoint, { topic: 'other' });

  expect(status).toBe(429);
});

test('the queue shows neither the parent nor the text of her summary', async () => {
  const request = { topic: 'low_supply', isVoiceOnly: true, summary: '8 feeds a day' };
  const { callId } = await createWaitingCall(server, { request });

  const { body } = await server.sendRequest(await createConsultant(server), getQueueEndpoint);

  expect(body.waitingCalls).toEqual([
    {
      id: callId,
      topic: 'low_supply',
      isVoiceOnly: true,
      hasSummary: true,
      isParentConnected: true,
      createdAt: expect.any(Number),
    },
  ]);
});

test('a consultant on another instance is alerted to a new request', async () => {
  const consultant = await connectAccount(
    secondInstance,
    await server.createAccount({ role: 'consultant' }),
  );

  const { callId } = await createWaitingCall(server);

  expect(await consultant.receiveMessage('call_requested')).toMatchObject({ callId });
});

test('a parent is told that her position improved when an earlier parent leaves', async () => {
  const first = await createWaitingCall(server);
  const { parent, callId } = await createWaitingCall(server);
  await parent.receiveMessage('helpline_changed');
  const callBefore = await fetchCall(server, parent, callId);

  await server.sendRequest(first.parent, leaveCallEndpoint, { callId: first.callId });

  await parent.receiveMessage('helpline_changed');
  const callAfter = await fetchCall(server, parent, callId);
  expect([callBefore.queuePosition, callAfter.queuePosition]).toEqual([2, 1]);
});

test('leaving the queue cancels the request', async () => {
  const { parent, callId } = await createWaitingCall(server);

  const { body } = await server.sendRequest(parent, leaveCallEndpoint, { callId });

  expect(body).toMatchObject({ status: 'cancelled', statusReason: 'parent_left' });
});

test('signing out cancels the request', async () => {
  const { parent } = await createWaitingCall(server);

  await server.sendRequest(parent, signOutEndpoint);

  expect(await server.database.select().from(callRequests)).toMatchObject([
    { status: 'cancelled' },
  ]);
});

test('the parent reads the name of the consultant who accepted', async () => {
  const { parent, callId } = await createAcceptedCall(server);

  expect(await fetchCall(server, parent, callId)).toMatchObject({
    status: 'active',
    consultantName: 'Test Consultant',
  });
});

test('the queue holds the active call of its consultant', async () => {
  const { consultant, callId } = await createAcceptedCall(server);

  const { body } = await server.sendRequest(consultant, getQueueEndpoint);

  expect(body).toMatchObject({ waitingCalls: [], activeCall: { id: callId } });
});

test('of two concurrent accepts one wins and the other is told', async () => {
  const { callId } = await createWaitingCall(server);
  const [first, second] = await Promise.all([createConsultant(server), createConsultant(server)]);

  const responses = await Promise.all([
    server.sendRequest(first, acceptCallEndpoint, { callId }),
    secondInstance.sendRequest(second, acceptCallEndpoint, { callId }),
  ]);

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'active',
    'already_accepted',
  ]);
});

test('repeating a successful accept succeeds', async () => {
  const { consultant, callId } = await createAcceptedCall(server);

  const { status } = await server.sendRequest(consultant, acceptCallEndpoint, { callId });

  expect(status).toBe(200);
});

test('a consultant in a call cannot accept another', async () => {
  const { consultant } = await createAcceptedCall(server);
  const { callId } = await createWaitingCall(server);

  const { body } = await server.sendRequest(consultant, acceptCallEndpoint, { callId });

  expect(body.code).toBe('consultant_busy');
});

test('accepting is refused while the parent is disconnected', async () => {
  const { parent, callId } = await createWaitingCall(server);
  parent.socket.close();
  await waitForDisconnection(server, callId);

  const { body } = await server.sendRequest(await createConsultant(server), acceptCallEndpoint, {
    callId,
  });

  expect(body.code).toBe('parent_disconnected');
});
