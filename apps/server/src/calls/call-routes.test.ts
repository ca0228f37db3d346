import {
  CALL_HISTORY_PAGE_SIZE,
  deleteAccountEndpoint,
  getCallEndpoint,
  getQueueEndpoint,
  issueCallCredentialsEndpoint,
  leaveCallEndpoint,
  listCallHistoryEndpoint,
  rateCallEndpoint,
  reportCallConnectedEndpoint,
  saveCallNoteEndpoint,
} from '@baby-tracker/domain';
import { listTablesContaining } from '@baby-tracker/test/support/list-tables-containing';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import {
  createAcceptedCall,
  createConnectedCall,
  createConsultant,
  createWaitingCall,
  fetchCall,
} from '@baby-tracker/test/support/server-helpline';
import { expect, test } from 'vitest';

import { callRequests } from './tables';

const server = await startServerForFile();

async function createEndedCall() {
  const call = await createAcceptedCall(server);
  await server.sendRequest(call.parent, leaveCallEndpoint, { callId: call.callId });
  return call;
}

test('the consultant who accepted reads the summary as it was written', async () => {
  const request = { summary: '<b>8 feeds</b>\n6 wet' };
  const { consultant, callId } = await createAcceptedCall(server, { request });

  expect(await fetchCall(server, consultant, callId)).toMatchObject(request);
});

test('a consultant cannot read a request before accepting it', async () => {
  const { callId } = await createWaitingCall(server);

  expect(await fetchCall(server, await createConsultant(server), callId)).toMatchObject({
    code: 'not_found',
  });
});

const SHARED_ENDPOINTS = [
  getCallEndpoint,
  issueCallCredentialsEndpoint,
  reportCallConnectedEndpoint,
  leaveCallEndpoint,
];

test.each([
  ...[...SHARED_ENDPOINTS, rateCallEndpoint].map((endpoint) => ({ role: 'parent', endpoint })),
  ...[...SHARED_ENDPOINTS, saveCallNoteEndpoint].map((endpoint) => ({
    role: 'consultant',
    endpoint,
  })),
])('$endpoint.path refuses another $role without effect', async ({ role, endpoint }) => {
  const { parent, callId } = await createAcceptedCall(server);
  const callBefore = await fetchCall(server, parent, callId);
  const input = { callId, rating: 1, consultantNote: 'Note' };

  const { status } = await server.sendRequest(
    await server.createAccount({ role }),
    endpoint,
    input,
  );

  expect(status).toBe(404);
  expect(await fetchCall(server, parent, callId)).toEqual(callBefore);
});

test('a parent cannot read the queue', async () => {
  const { status } = await server.sendRequest(await server.createAccount(), getQueueEndpoint);

  expect(status).toBe(403);
});

test.each(['parent', 'consultant'] as const)('the call ends when the %s hangs up', async (role) => {
  const call = await createConnectedCall(server);

  const { body } = await server.sendRequest(call[role], leaveCallEndpoint, { callId: call.callId });

  expect(body).toMatchObject({ status: 'ended', statusReason: `${role}_left` });
});

test('the parent rates an ended call', async () => {
  const { parent, callId } = await createEndedCall();

  const { body } = await server.sendRequest(parent, rateCallEndpoint, { callId, rating: 5 });

  expect(body.rating).toBe(5);
});

test.each([0, 6, 2.5])('a rating of %d is refused', async (rating) => {
  const { parent, callId } = await createEndedCall();

  const { status } = await server.sendRequest(parent, rateCallEndpoint, { callId, rating });

  expect(status).toBe(400);
});

test('an active call cannot be rated', async () => {
  const { parent, callId } = await createAcceptedCall(server);

  const { body } = await server.sendRequest(parent, rateCallEndpoint, { callId, rating: 5 });

  expect(body.code).toBe('call_not_ended');
});

test('the parent reads the latest note in her history', async () => {
  const { parent, consultant, callId } = await createEndedCall();
  for (const consultantNote of ['Draft', 'Try a laid-back hold.']) {
    await server.sendRequest(consultant, saveCallNoteEndpoint, { callId, consultantNote });
  }

  const { body } = await server.sendRequest(parent, listCallHistoryEndpoint);

  expect(body.calls).toMatchObject([{ id: callId, consultantNote: 'Try a laid-back hold.' }]);
});

test('the history of a consultant holds only her calls', async () => {
  await createEndedCall();
  const { consultant, callId } = await createEndedCall();

  const { body } = await server.sendRequest(consultant, listCallHistoryEndpoint);

  expect(body).toMatchObject({ calls: [{ id: callId }], nextCursor: null });
});

test('the second history page starts where the first ends', async () => {
  const { parent, callId } = await createEndedCall();
  const times = { createdAt: 0, expiresAt: 0, startedAt: 0, endedAt: 0 };
  const laterCall = {
    ...times,
    parentId: parent.id,
    topic: 'other',
    isVoiceOnly: false,
    status: 'ended',
  };
  await server.database.insert(callRequests).values(Array(CALL_HISTORY_PAGE_SIZE).fill(laterCall));
  const firstPage = await server.sendRequest(parent, listCallHistoryEndpoint);

  const { body } = await server.sendRequest(parent, listCallHistoryEndpoint, {
    cursor: firstPage.body.nextCursor,
  });

  expect(body).toMatchObject({ calls: [{ id: callId }], nextCursor: null });
});

test.each(['parent', 'consultant'] as const)(
  'deleting the %s during a call leaves no row with her ID',
  async (role) => {
    const account = (await createConnectedCall(server))[role];
    expect(await listTablesContaining(server, [account.id])).toContain('public.call_requests');

    await server.sendRequest(account, deleteAccountEndpoint);

    expect(await listTablesContaining(server, [account.id])).toEqual([]);
  },
);

test('deleting the consultant ends her connected call', async () => {
  const { parent, consultant, callId } = await createConnectedCall(server);

  await server.sendRequest(consultant, deleteAccountEndpoint);

  expect(await fetchCall(server, parent, callId)).toMatchObject({
    status: 'ended',
    consultantName: null,
  });
});

test('deleting the consultant before media connects returns the request to the queue', async () => {
  const { parent, consultant, callId } = await createAcceptedCall(server);

  await server.sendRequest(consultant, deleteAccountEndpoint);

  expect(await fetchCall(server, parent, callId)).toMatchObject({ status: 'waiting' });
});
