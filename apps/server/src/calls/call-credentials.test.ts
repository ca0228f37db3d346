import { createHmac } from 'node:crypto';

import { issueCallCredentialsEndpoint } from '@baby-tracker/domain';
import { startServerForFile, startServerForTest } from '@baby-tracker/test/support/server-fixture';
import {
  createAcceptedCall,
  createConnectedCall,
  createWaitingCall,
} from '@baby-tracker/test/support/server-helpline';
import { expect, test } from 'vitest';

import { CALL_TOKEN_LIFETIME_MS } from './call-tokens';
import { TURN_CREDENTIAL_LIFETIME_MS } from './rtc-configuration';

const server = await startServerForFile();

const TOKEN_REFUSAL = { reason: 'invalid_token' };

test('a waiting request gets no credentials', async () => {
  const { parent, callId } = await createWaitingCall(server);

  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });

  expect(body.code).toBe('call_not_active');
});

test('a call token is refused in another room', async () => {
  const { parent, callId } = await createAcceptedCall(server);
  const otherCall = await createAcceptedCall(server);
  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });

  parent.sendMessage({ type: 'join_call', callId: otherCall.callId, token: body.token });

  expect(await parent.receiveMessage('call_refused')).toMatchObject(TOKEN_REFUSAL);
});

test('a call token is refused from the other participant', async () => {
  const { parent, consultant, callId } = await createAcceptedCall(server);
  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });

  consultant.sendMessage({ type: 'join_call', callId, token: body.token });

  expect(await consultant.receiveMessage('call_refused')).toMatchObject(TOKEN_REFUSAL);
});

test('an expired call token is refused', async () => {
  const { parent, callId } = await createConnectedCall(server);
  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });
  server.clock.advanceBy(CALL_TOKEN_LIFETIME_MS);

  parent.sendMessage({ type: 'join_call', callId, token: body.token });

  expect(await parent.receiveMessage('call_refused')).toMatchObject(TOKEN_REFUSAL);
});

test('no ICE server is named by default', async () => {
  const { parent, callId } = await createAcceptedCall(server);

  const { body } = await server.sendRequest(parent, issueCallCredentialsEndpoint, { callId });

  expect(body.rtcConfiguration).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
});

test('the TURN settings yield a relay-only configuration with time-limited credentials', async () => {
  const now = Date.now();
  const environment = {
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 't'.repeat(32),
    TURN_RELAY_ONLY: 'true',
  };
  const relayServer = await startServerForTest({ environment, clock: { getNow: () => now } });
  const { parent, callId } = await createAcceptedCall(relayServer);

  const { body } = await relayServer.sendRequest(parent, issueCallCredentialsEndpoint, { callId });

  const username = `${Math.floor((now + TURN_CREDENTIAL_LIFETIME_MS) / 1000)}:${callId}`;
  const credential = createHmac('sha1', environment.TURN_SECRET).update(username).digest('base64');
  expect(body.rtcConfiguration).toEqual({
    iceServers: [{ urls: [environment.TURN_URLS], username, credential }],
    iceTransportPolicy: 'relay',
  });
});
