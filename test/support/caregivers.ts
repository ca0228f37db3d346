import {
  acceptInvitationEndpoint,
  getFamilyEndpoint,
  inviteCaregiverEndpoint,
} from '@baby-tracker/domain';

import type { TestAccount, TestServer } from './test-server';

/** Returns the ID of the sharing. */
export async function inviteCaregiver(server: TestServer, owner: TestAccount, email: string) {
  await server.sendRequest(owner, inviteCaregiverEndpoint, { email });
  const { body } = await server.sendRequest(owner, getFamilyEndpoint);
  return body.caregivers.find((sharing) => sharing.email === email).id;
}

/** Creates an account that has accepted an invitation from `owner`. */
export async function createCaregiver(server: TestServer, owner: TestAccount, profile = {}) {
  const caregiver = await server.createAccount(profile);
  const sharingId = await inviteCaregiver(server, owner, caregiver.email);
  await server.sendRequest(caregiver, acceptInvitationEndpoint, { sharingId });
  return { ...caregiver, sharingId };
}
