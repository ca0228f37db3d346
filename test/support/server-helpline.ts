import { createSandboxPurchase } from '@baby-tracker/dev/sandbox-purchase';
import {
  acceptCallEndpoint,
  getCallEndpoint,
  issueCallCredentialsEndpoint,
  purchaseSubscriptionEndpoint,
  reportCallConnectedEndpoint,
  requestCallEndpoint,
} from '@baby-tracker/domain';
import { expect } from 'vitest';

import { connectAccount } from './server-fixture';
import type { TestAccount, TestServer } from './test-server';

type ConnectedAccount = Awaited<ReturnType<typeof connectAccount>>;

export function purchasePlan(server: TestServer, account: TestAccount, orderOverrides = {}) {
  const purchase = createSandboxPurchase({
    outcome: 'renewing',
    productId: 'helpline_monthly',
    accountId: account.id,
    purchasedAt: server.clock.getNow(),
    ...orderOverrides,
  });
  return server.sendRequest(account, purchaseSubscriptionEndpoint, purchase);
}

export async function createConsultant(server: TestServer) {
  return connectAccount(
    server,
    await server.createAccount({ role: 'consultant', displayName: 'Test Consultant' }),
  );
}

export async function createWaitingCall(server: TestServer, { request = {}, order = {} } = {}) {
  const parent = await connectAccount(server, await server.createAccount());
  await purchasePlan(server, parent, order);
  const { body } = await server.sendRequest(parent, requestCallEndpoint, {
    topic: 'latch_pain',
    ...request,
  });
  return { parent, callId: body.id as string };
}

export async function createAcceptedCall(server: TestServer, overrides = {}) {
  const { parent, callId } = await createWaitingCall(server, overrides);
  const consultant = await createConsultant(server);
  await server.sendRequest(consultant, acceptCallEndpoint, { callId });
  return { parent, consultant, callId };
}

export async function joinCall(server: TestServer, account: ConnectedAccount, callId: string) {
  const { body } = await server.sendRequest(account, issueCallCredentialsEndpoint, { callId });
  account.sendMessage({ type: 'join_call', callId, token: body.token });
  await account.receiveMessage('call_joined');
}

/** Both participants are in the room, and have reported that media connected. */
export async function createConnectedCall(server: TestServer, overrides = {}) {
  const { parent, consultant, callId } = await createAcceptedCall(server, overrides);
  await joinCall(server, parent, callId);
  await joinCall(server, consultant, callId);
  await consultant.receiveMessage('user_joined');
  const { negotiationId } = await parent.receiveMessage('user_joined');
  await server.sendRequest(parent, reportCallConnectedEndpoint, { callId });
  return { parent, consultant, callId, negotiationId };
}

export async function fetchCall(
  server: Pick<TestServer, 'sendRequest'>,
  account: TestAccount,
  callId: string,
) {
  const { body } = await server.sendRequest(account, getCallEndpoint, { callId });
  return body;
}

/** Waits until the server has started the call's disconnection timeout. */
export async function waitForDisconnection({ database }: TestServer, callId: string) {
  const query = 'SELECT FROM call_requests WHERE id = $1 AND disconnected_at IS NOT NULL';
  await expect.poll(() => database.$client.query(query, [callId])).toMatchObject({ rowCount: 1 });
}
