import {
  acceptInvitationEndpoint,
  endSharingEndpoint,
  getFamilyEndpoint,
  inviteCaregiverEndpoint,
  MAX_CAREGIVER_COUNT,
} from '@baby-tracker/domain';
import { createCaregiver, inviteCaregiver } from '@baby-tracker/test/support/caregivers';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords } from '@baby-tracker/test/support/server-records';
import { createUniqueEmail } from '@baby-tracker/test/support/test-server';
import { beforeEach, expect, test } from 'vitest';

const server = await startServerForFile();
let owner;

beforeEach(async () => {
  owner = await server.createAccount({ displayName: '<b>Mom</b>' });
});

test('the invitation mail shows the name of the owner as text', async () => {
  await inviteCaregiver(server, owner, createUniqueEmail());

  expect(server.inbox.mails.at(-1).html).toContain('&#60;b&#62;Mom');
});

test('an invitation does not reveal whether the address has an account', async () => {
  const invitee = await server.createAccount({ displayName: 'Dad' });

  await inviteCaregiver(server, owner, invitee.email);

  const { body } = await server.sendRequest(owner, getFamilyEndpoint);
  expect(body.caregivers).toMatchObject([{ accountId: null, displayName: '' }]);
});

test('an invitation that is not accepted grants no access', async () => {
  const invitee = await server.createAccount();
  await inviteCaregiver(server, owner, invitee.email);

  await expect(pullRecords(server, invitee, owner.id)).rejects.toThrow('403');
});

test('only the invited address can accept', async () => {
  const sharingId = await inviteCaregiver(server, owner, createUniqueEmail());

  const { status } = await server.sendRequest(
    await server.createAccount(),
    acceptInvitationEndpoint,
    { sharingId },
  );

  expect(status).toBe(404);
});

test('another parent cannot end a sharing', async () => {
  const { sharingId } = await createCaregiver(server, owner);

  await server.sendRequest(await server.createAccount(), endSharingEndpoint, { sharingId });

  const { body } = await server.sendRequest(owner, getFamilyEndpoint);
  expect(body.caregivers).toHaveLength(1);
});

test.each(['owner', 'caregiver'])('access ends when the %s ends the sharing', async (role) => {
  const caregiver = await createCaregiver(server, owner);

  await server.sendRequest({ owner, caregiver }[role], endSharingEndpoint, caregiver);

  await expect(pullRecords(server, caregiver, owner.id)).rejects.toThrow('403');
});

test('concurrent invitations stay within the limit', async () => {
  await Promise.all(
    Array.from({ length: MAX_CAREGIVER_COUNT + 2 }, () =>
      server.sendRequest(owner, inviteCaregiverEndpoint, { email: createUniqueEmail() }),
    ),
  );

  const { body } = await server.sendRequest(owner, getFamilyEndpoint);
  expect(body.caregivers).toHaveLength(MAX_CAREGIVER_COUNT);
});
