import { issueCallCredentialsEndpoint, leaveCallEndpoint } from '@baby-tracker/domain';
import { connectAccount, startServerForFile } from '@baby-tracker/test/support/server-fixture';
import {
  createAcceptedCall,
  createConnectedCall,
  createConsultant,
  joinCall,
} from '@baby-tracker/test/support/server-helpline';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const secondInstance = await server.startInstance();

const OFFER = { type: 'offer', sdp: 'v=0' };

test('concurrent joins on two instances start one negotiation with one offerer', async () => {
  const { parent, consultant, callId } = await createAcceptedCall(server);
  const remoteParent = await connectAccount(secondInstance, parent);

  await Promise.all([joinCall(server, remoteParent, callId), joinCall(server, consultant, callId)]);

  const message = await consultant.receiveMessage('user_joined');
  expect(await remoteParent.receiveMessage('user_joined')).toEqual({
    ...message,
    isOfferer: !message.isOfferer,
  });
});

test('a 60 kB offer and its candidates reach another instance in order', async () => {
  const { parent, consultant, callId } = await createConnectedCall(server);
  const remoteParent = await connectAccount(secondInstance, parent);
  await joinCall(server, remoteParent, callId);
  const { negotiationId } = await consultant.receiveMessage('user_joined');
  const signals = [
    { type: 'offer', sdp: 'a'.repeat(60_000) },
    ...Array.from({ length: 30 }, (_, index) => ({
      type: 'candidate',
      candidate: `candidate:${index}`,
      sdpMid: '0',
      sdpMLineIndex: 0,
    })),
  ];

  for (const signal of signals) {
    consultant.sendMessage({ type: 'signal', callId, negotiationId, signal });
  }

  await expect
    .poll(() => remoteParent.messages.flatMap(({ signal }) => signal ?? []))
    .toEqual(signals);
});

test('a dropped socket is reported to the peer', async () => {
  const { parent, consultant, callId } = await createConnectedCall(server);

  parent.socket.terminate();

  expect(await consultant.receiveMessage('user_offline')).toMatchObject({ callId });
});

test('leaving the room is reported to the peer', async () => {
  const { parent, consultant, callId } = await createConnectedCall(server);

  consultant.sendMessage({ type: 'leave_call', callId });

  expect(await parent.receiveMessage('user_offline')).toMatchObject({ callId });
});

test('joining on a second socket replaces the first', async () => {
  const { parent, callId } = await createConnectedCall(server);

  await joinCall(server, await connectAccount(secondInstance, parent), callId);

  expect(await parent.receiveMessage('call_refused')).toMatchObject({ reason: 'replaced' });
});

test('a signal from before a rejoin is not relayed', async () => {
  const { parent, consultant, callId, negotiationId: oldId } = await createConnectedCall(server);
  await joinCall(server, parent, callId);
  const { negotiationId } = await consultant.receiveMessage('user_joined');

  consultant.sendMessage({ type: 'signal', callId, negotiationId: oldId, signal: OFFER });
  consultant.sendMessage({ type: 'signal', callId, negotiationId, signal: OFFER });

  expect(await parent.receiveMessage('signal')).toMatchObject({ negotiationId });
});

test('a signal from outside the room is refused', async () => {
  const { callId, negotiationId } = await createConnectedCall(server);
  const otherConsultant = await createConsultant(server);

  otherConsultant.sendMessage({ type: 'signal', callId, negotiationId, signal: OFFER });

  expect(await otherConsultant.receiveMessage('call_refused')).toMatchObject({
    reason: 'not_joined',
  });
});

test('an ended call cannot be joined with a token issued earlier', async () => {
  const { parent, callId } = await createAcceptedCall(server);
  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });
  await server.sendRequest(parent, leaveCallEndpoint, { callId });

  parent.sendMessage({ type: 'join_call', callId, token: body.token });

  expect(await parent.receiveMessage('call_refused')).toMatchObject({ reason: 'not_active' });
});
