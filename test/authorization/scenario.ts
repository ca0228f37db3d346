import {
  acceptCallEndpoint,
  deleteAccountEndpoint,
  endSharingEndpoint,
  leaveCallEndpoint,
  reportCallConnectedEndpoint,
  requestCallEndpoint,
  signOutEndpoint,
} from '@baby-tracker/domain';
import { caregivers } from '@baby-tracker/server/caregivers/tables';

import { buildBaby, buildDiaper } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { createAcceptedCall, joinCall } from '../support/server-helpline';
import { pushRecords } from '../support/server-records';
import type { TestServer } from '../support/test-server';

/** The matrices' columns. Callers act in this order, so a permitted change follows the refusals. */
export const CALLER_NAMES = [
  'anonymous',
  'revokedToken',
  'deletedAccount',
  'otherParent',
  'removedCaregiver',
  'caregiver',
  'otherConsultant',
  'consultant',
  'owner',
] as const;

/** The owner's note and call summary. */
export const PRIVATE_TEXT = 'Private to the owner';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Names the cells of a matrix row, so that a failure names the caller. */
export function mapRowToCallers(row: string[]) {
  return Object.fromEntries(CALLER_NAMES.map((callerName, index) => [callerName, row[index]]));
}

/** Skips the invitation mail, which would take most of a scenario's time. */
async function insertCaregiver(server: TestServer, ownerId: string) {
  const account = await server.createAccount();
  const [sharing] = await server.database
    .insert(caregivers)
    .values({ ownerId, email: account.email, caregiverId: account.id, invitedAt: new Date() })
    .returning();
  return { ...account, sharingId: sharing.id };
}

/** The owner and the consultant have one ended call, and are both in the room of an active one. */
async function createCalls(server: TestServer) {
  const request = { topic: 'other', summary: PRIVATE_TEXT };
  const {
    parent: owner,
    consultant,
    callId: endedCallId,
  } = await createAcceptedCall(server, { request });
  await server.sendRequest(owner, reportCallConnectedEndpoint, { callId: endedCallId });
  await server.sendRequest(owner, leaveCallEndpoint, { callId: endedCallId });

  // Signing out ends an open call, so it happens between the two.
  const revokedToken = await server.createAccount({ email: owner.email });
  await server.sendRequest(revokedToken, signOutEndpoint);

  const { body: call } = await server.sendRequest(owner, requestCallEndpoint, request);
  const callId: string = call.id;
  await server.sendRequest(consultant, acceptCallEndpoint, { callId });
  await joinCall(server, owner, callId);
  await joinCall(server, consultant, callId);
  const { negotiationId } = await owner.receiveMessage('user_joined');
  await server.sendRequest(owner, reportCallConnectedEndpoint, { callId });
  return { owner, consultant, revokedToken, callId, endedCallId, negotiationId };
}

/** An owner with a log, a subscription and calls, and one caller for each of `CALLER_NAMES`. */
export async function createScenario(server: TestServer) {
  const { owner, consultant, revokedToken, ...calls } = await createCalls(server);
  const [caregiver, removedCaregiver, deletedAccount, otherParent, otherConsultant] =
    await Promise.all([
      insertCaregiver(server, owner.id),
      insertCaregiver(server, owner.id),
      insertCaregiver(server, owner.id),
      server.createAccount(),
      server.createAccount({ role: 'consultant' }),
    ]);
  await server.sendRequest(owner, endSharingEndpoint, removedCaregiver);
  await server.sendRequest(deletedAccount, deleteAccountEndpoint);

  const baby = buildRecord(owner.id, buildBaby());
  const entry = buildRecord(owner.id, buildDiaper({ note: PRIVATE_TEXT }));
  await pushRecords(server, owner, [baby, entry]);

  const callers = {
    anonymous: null,
    revokedToken,
    deletedAccount,
    otherParent,
    removedCaregiver,
    caregiver,
    otherConsultant,
    consultant,
    owner,
  };
  return { callers, baby, entry, ...calls };
}
