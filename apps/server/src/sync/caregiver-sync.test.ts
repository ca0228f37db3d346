import { randomUUID } from 'node:crypto';

import {
  deleteAccountEndpoint,
  endSharingEndpoint,
  updateProfileEndpoint,
} from '@baby-tracker/domain';
import { buildBaby, buildDiaper, buildPumpSession } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { createCaregiver } from '@baby-tracker/test/support/caregivers';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords, pushRecords } from '@baby-tracker/test/support/server-records';
import { openAuthenticatedSocket } from '@baby-tracker/test/support/test-socket';
import { beforeEach, expect, test } from 'vitest';

import { changeRestoreGeneration } from './logs';
import { restoreState } from './tables';

const server = await startServerForFile();
let owner, caregiver, baby, pumpSession;

beforeEach(async () => {
  await server.database.update(restoreState).set({ restoredAt: null });
  owner = await server.createAccount();
  caregiver = await createCaregiver(server, owner);
  baby = buildRecord(owner.id, buildBaby());
  pumpSession = buildRecord(owner.id, buildPumpSession());
  await pushRecords(server, owner, [baby, pumpSession]);
});

function pushAsCaregiver(record) {
  return pushRecords(server, caregiver, [record], owner.id);
}

async function storeOwnerRecord(content, overrides) {
  const record = buildRecord(owner.id, content, overrides);
  await pushRecords(server, owner, [record]);
  return record;
}

async function moveEntryAsCaregiver(babyId) {
  const diaper = await storeOwnerRecord(buildDiaper());
  return pushAsCaregiver({ ...diaper, babyId, updatedAt: diaper.updatedAt + 1 });
}

async function pullLatestRecord() {
  return (await pullRecords(server, owner)).at(-1);
}

test('a caregiver pulls the baby but no pump session', async () => {
  expect(await pullRecords(server, caregiver, owner.id)).toMatchObject([baby]);
});

test('a caregiver who pushes the ID of a pump session does not receive it', async () => {
  const results = await pushAsCaregiver(
    buildRecord(owner.id, buildDiaper(), { id: pumpSession.id, createdAt: 0 }),
  );

  expect(results).toEqual([{ status: 'rejected', reason: expect.any(String) }]);
});

test('a caregiver who pushes the ID of a pump session does not change it', async () => {
  await pushAsCaregiver(buildRecord(owner.id, buildDiaper(), { id: pumpSession.id, createdAt: 0 }));

  expect(await pullRecords(server, owner)).toMatchObject([baby, pumpSession]);
});

test('a caregiver cannot name the owner as the author of a new entry', async () => {
  await pushAsCaregiver(buildRecord(owner.id, buildDiaper(), { createdBy: owner.id }));

  expect(await pullLatestRecord()).toMatchObject({ createdBy: caregiver.id });
});

test('an edit by a caregiver keeps the author', async () => {
  const diaper = await storeOwnerRecord(buildDiaper());
  const updatedAt = diaper.updatedAt + 1;

  await pushAsCaregiver({ ...diaper, createdBy: caregiver.id, updatedAt });

  expect(await pullLatestRecord()).toMatchObject({ createdBy: owner.id, updatedAt });
});

test('after a restore, a caregiver returns a lost entry with its author', async () => {
  await changeRestoreGeneration(server.database);

  await pushAsCaregiver(buildRecord(owner.id, buildDiaper(), { createdBy: owner.id }));

  expect(await pullLatestRecord()).toMatchObject({ type: 'diaper', createdBy: owner.id });
});

test('a caregiver who replaces an entry with an earlier createdAt becomes its author', async () => {
  const diaper = await storeOwnerRecord(buildDiaper());

  await pushAsCaregiver({ ...diaper, createdAt: 0 });

  expect(await pullLatestRecord()).toMatchObject({ createdBy: caregiver.id });
});

test('the owner can edit an entry that a caregiver replaced with createdAt 0', async () => {
  await pushAsCaregiver({ ...(await storeOwnerRecord(buildDiaper())), createdAt: 0 });
  const diaper = await pullLatestRecord();

  const results = await pushRecords(server, owner, [
    { ...diaper, updatedAt: diaper.updatedAt + 1 },
  ]);

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('a caregiver moves an entry to another baby of the log', async () => {
  const twin = await storeOwnerRecord(buildBaby(), { id: randomUUID() });

  expect(await moveEntryAsCaregiver(twin.id)).toEqual([{ status: 'accepted' }]);
});

test('a caregiver cannot move an entry to an unknown baby', async () => {
  const results = await moveEntryAsCaregiver(randomUUID());

  expect(results).toMatchObject([{ status: 'superseded', record: { babyId: baby.id } }]);
});

test('a caregiver cannot move an entry to a deleted baby', async () => {
  const deletedBaby = await storeOwnerRecord(buildBaby(), { id: randomUUID(), deletedAt: 1 });

  const results = await moveEntryAsCaregiver(deletedBaby.id);

  expect(results).toMatchObject([{ status: 'superseded', record: { babyId: baby.id } }]);
});

test('a caregiver edits a baby', async () => {
  const results = await pushAsCaregiver({ ...baby, updatedAt: baby.updatedAt + 1 });

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('a caregiver cannot delete a baby', async () => {
  const deletedAt = baby.updatedAt + 1;

  const results = await pushAsCaregiver({ ...baby, updatedAt: deletedAt, deletedAt });

  expect(results).toMatchObject([{ status: 'superseded', record: { deletedAt: null } }]);
});

test('a later edit by a caregiver does not restore a deleted baby', async () => {
  const deletedAt = baby.updatedAt + 1;
  await pushRecords(server, owner, [{ ...baby, updatedAt: deletedAt, deletedAt }]);

  const results = await pushAsCaregiver({ ...baby, updatedAt: deletedAt + 1 });

  expect(results).toMatchObject([{ status: 'superseded', record: { deletedAt } }]);
});

test('a caregiver cannot block the deletion of a baby with an earlier createdAt', async () => {
  await pushAsCaregiver({ ...baby, createdAt: 0 });
  const deletedAt = baby.updatedAt + 1;

  const results = await pushRecords(server, owner, [{ ...baby, updatedAt: deletedAt, deletedAt }]);

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('an entry outlives the deleted account of its caregiver, without an author', async () => {
  const diaper = buildRecord(owner.id, buildDiaper(), { createdBy: caregiver.id });
  await pushAsCaregiver(diaper);

  await server.sendRequest(caregiver, deleteAccountEndpoint);

  expect(await pullLatestRecord()).toMatchObject({ ...diaper, createdBy: null });
});

test('the open socket of a removed caregiver receives no further announcement', async () => {
  const socket = await openAuthenticatedSocket(server.url, caregiver);
  await server.sendRequest(owner, endSharingEndpoint, caregiver);
  await socket.receiveMessage('account_changed');
  // The push in beforeEach, which precedes the removal, can be announced after the socket opens.
  socket.messages.length = 0;

  await pushRecords(server, owner, [buildRecord(owner.id, buildDiaper())]);

  // Events keep their order, so this later one arrives after any announcement of the push.
  await server.sendRequest(caregiver, updateProfileEndpoint, { displayName: 'Dad' });
  await socket.receiveMessage('account_changed');
  expect(socket.messages).toEqual([]);
});
