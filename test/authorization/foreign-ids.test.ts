import {
  acceptInvitationEndpoint,
  endSharingEndpoint,
  getFamilyEndpoint,
  issueCallCredentialsEndpoint,
  leaveCallEndpoint,
} from '@baby-tracker/domain';
import { expect, test } from 'vitest';

import { createScenario } from './scenario';
import { buildDiaper } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { createCaregiver } from '../support/caregivers';
import { startServerForFile } from '../support/server-fixture';
import { createAcceptedCall, fetchCall } from '../support/server-helpline';
import { pullRecords, pushRecords } from '../support/server-records';

const server = await startServerForFile();

test('a record with the record ID of another owner leaves that owner’s log unchanged', async () => {
  const { callers, baby, entry } = await createScenario(server);
  const record = buildRecord(callers.otherParent.id, buildDiaper(), { id: entry.id, createdAt: 0 });

  await pushRecords(server, callers.otherParent, [record]);

  expect(await pullRecords(server, callers.owner)).toMatchObject([baby, entry]);
});

test('an older record with the record ID of another owner does not receive that record', async () => {
  const { callers, entry } = await createScenario(server);
  const record = buildRecord(callers.otherParent.id, buildDiaper(), { id: entry.id, updatedAt: 0 });

  const results = await pushRecords(server, callers.otherParent, [record]);

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('a record with the baby ID of another owner is not added to that owner’s log', async () => {
  const { callers, baby, entry } = await createScenario(server);
  const record = buildRecord(callers.otherParent.id, buildDiaper(), { babyId: baby.id });

  await pushRecords(server, callers.otherParent, [record]);

  expect(await pullRecords(server, callers.owner)).toMatchObject([baby, entry]);
});

test('a record with the baby ID of another owner gives no access to that baby', async () => {
  const { callers, baby } = await createScenario(server);
  const record = buildRecord(callers.otherParent.id, buildDiaper(), { babyId: baby.id });

  await pushRecords(server, callers.otherParent, [record]);

  expect(await pullRecords(server, callers.otherParent)).toMatchObject([record]);
});

test('a record with another ownerId is rejected from a push to the caller’s own log', async () => {
  const { callers, entry } = await createScenario(server);

  const results = await pushRecords(server, callers.otherParent, [entry]);

  expect(results).toEqual([
    { status: 'rejected', reason: 'record.ownerId must equal request.ownerId' },
  ]);
});

test('a call token for another room does not admit its holder to the owner’s room', async () => {
  const { callId } = await createScenario(server);
  const { consultant, callId: otherCallId } = await createAcceptedCall(server);
  const { body } = await server.sendRequest(consultant, issueCallCredentialsEndpoint, {
    callId: otherCallId,
  });

  consultant.sendMessage({ type: 'join_call', callId, token: body.token });

  expect(await consultant.receiveMessage('call_refused')).toMatchObject({
    reason: 'invalid_token',
  });
});

test.each(['caregiver', 'otherConsultant'])(
  '%s cannot end the owner’s call',
  async (callerName) => {
    const { callers, callId } = await createScenario(server);

    await server.sendRequest(callers[callerName], leaveCallEndpoint, { callId });

    expect(await fetchCall(server, callers.owner, callId)).toMatchObject({ status: 'active' });
  },
);

test('a removed caregiver cannot accept the old invitation again', async () => {
  const { removedCaregiver } = (await createScenario(server)).callers;

  const { status } = await server.sendRequest(removedCaregiver, acceptInvitationEndpoint, {
    sharingId: removedCaregiver.sharingId,
  });

  expect(status).toBe(404);
});

test('a caregiver cannot end the sharing of another caregiver', async () => {
  const { owner, caregiver } = (await createScenario(server)).callers;
  const { sharingId } = await createCaregiver(server, owner);

  await server.sendRequest(caregiver, endSharingEndpoint, { sharingId });

  const { body } = await server.sendRequest(owner, getFamilyEndpoint);
  expect(body.caregivers.map(({ id }) => id)).toContain(sharingId);
});
