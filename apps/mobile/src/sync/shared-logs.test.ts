import { randomUUID } from 'node:crypto';

import {
  acceptInvitationEndpoint,
  buildCreateChange,
  endSharingEndpoint,
} from '@baby-tracker/domain';
import { changeRestoreGeneration } from '@baby-tracker/server/sync/logs';
import { buildBaby, buildDiaper, buildPumpSession } from '@baby-tracker/test/support/build-entries';
import { buildRecord, TEST_BABY_ID } from '@baby-tracker/test/support/build-record';
import { createCaregiver, inviteCaregiver } from '@baby-tracker/test/support/caregivers';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords, pushRecords } from '@baby-tracker/test/support/server-records';
import { openSyncDevice } from '@baby-tracker/test/support/sync-device';
import { beforeEach, expect, test } from 'vitest';

import { listDetachedRecords } from '../database/detached-records';
import { listBabies } from '../database/record-queries';
import { countUnsyncedRecords } from '../database/sync-repository';

const server = await startServerForFile();
let owner, caregiver, device;

beforeEach(async () => {
  owner = await createOwner();
  caregiver = await createCaregiver(server, owner);
  device = await openSyncDevice(server.url, caregiver);
  await device.runSync();
});

async function createOwner(babyId = TEST_BABY_ID) {
  const account = await server.createAccount();
  await pushRecords(server, account, [buildRecord(account.id, buildBaby(), { id: babyId })]);
  return account;
}

function logSharedDiaper() {
  const scope = { ownerId: owner.id, babyId: TEST_BABY_ID };
  return device.store.applyChanges([buildCreateChange(randomUUID(), scope, buildDiaper())]);
}

function endSharing() {
  return server.sendRequest(owner, endSharingEndpoint, { sharingId: caregiver.sharingId });
}

/** The caregiver syncs a diaper, and then learns of a restore that has lost it and the sharing. */
async function loseDiaperAndSharing() {
  await logSharedDiaper();
  await device.runSync();
  await server.database.$client.query(
    "DELETE FROM caregivers; DELETE FROM records WHERE type = 'diaper'",
  );
  await changeRestoreGeneration(server.database);
  await device.runSync();
}

/** The first sync pulls the baby, and the second pushes what was reattached to it. */
async function joinLogAndSync(inviter) {
  const sharingId = await inviteCaregiver(server, inviter, caregiver.email);
  await server.sendRequest(caregiver, acceptInvitationEndpoint, { sharingId });
  await device.runSync();
  await device.runSync();
}

async function listStoredTypes(account) {
  return (await pullRecords(server, account)).map(({ type }) => type);
}

test('a removed caregiver’s phone keeps nothing of the log', async () => {
  await logSharedDiaper();
  await endSharing();

  await device.runSync();

  expect(await listBabies(device.store.reader)).toEqual([]);
  expect(await listDetachedRecords(device.store.reader)).toEqual([]);
});

test('a write that commits after the log was cleared does not stay pending', async () => {
  await endSharing();
  await device.runSync();
  await logSharedDiaper();

  await device.runSync();

  expect(await countUnsyncedRecords(device.store.reader)).toMatchObject({ pendingCount: 0 });
});

test('after a restore loses the sharing, the phone keeps only the caregiver’s own entries', async () => {
  await loseDiaperAndSharing();

  expect(await listBabies(device.store.reader)).toEqual([]);
  expect(await listDetachedRecords(device.store.reader)).toMatchObject([{ type: 'diaper' }]);
});

test('an entry that was lost with the sharing returns after a new invitation', async () => {
  await loseDiaperAndSharing();

  await joinLogAndSync(owner);

  expect(await listStoredTypes(owner)).toEqual(['baby', 'diaper']);
});

test('a lost entry follows its baby to the inviter’s new account', async () => {
  await loseDiaperAndSharing();
  const newOwner = await createOwner();

  await joinLogAndSync(newOwner);

  expect(await listStoredTypes(newOwner)).toEqual(['baby', 'diaper']);
});

test('another family never receives a lost entry', async () => {
  await loseDiaperAndSharing();
  const otherOwner = await createOwner(randomUUID());

  await joinLogAndSync(otherOwner);

  expect(await listStoredTypes(otherOwner)).toEqual(['baby']);
});

test.each([
  ['shared', () => owner, () => caregiver, ['pump_session']],
  ['own', () => caregiver, () => owner, ['baby', 'diaper']],
])(
  'a failing %s log does not block the other',
  async (_title, getFailingOwner, getOtherOwner, expectedTypes) => {
    await logSharedDiaper();
    await device.createRecords(buildPumpSession());
    device.transport.fetch = async (url, init) =>
      JSON.parse(init.body ?? '{}').ownerId === getFailingOwner().id
        ? new Response(null, { status: 500 })
        : fetch(url, init);

    await expect(device.runSync()).rejects.toThrow();

    expect(await listStoredTypes(getOtherOwner())).toEqual(expectedTypes);
  },
);
