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

const server = await startServerForFile();
let owner, caregiver, baby, pumpSession;

beforeEach(async () => {
  owner = await server.createAccount();
  caregiver = await createCaregiver(server, owner);
  baby = buildRecord(owner.id, buildBaby());
  pumpSession = buildRecord(owner.id, buildPumpSession());
  await pushRecords(server, owner, [baby, pumpSession]);
});

function pushAsCaregiver(record) {
  return pushRecords(server, caregiver, [record], owner.id);
}

test('a caregiver pulls the baby but no pump session', async () => {
  expect(await pullRecords(server, caregiver, owner.id)).toMatchObject([baby]);
});

test('a caregiver who pushes the ID of a pump session neither changes nor receives it', async () => {
  const results = await pushAsCaregiver(
    buildRecord(owner.id, buildDiaper(), { id: pumpSession.id, createdAt: 0 }),
  );

  expect(results).toEqual([{ status: 'rejected', reason: expect.any(String) }]);
  expect(await pullRecords(server, owner)).toMatchObject([baby, pumpSession]);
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

test('an entry outlives the deleted account of its caregiver, without an author', async () => {
  const diaper = buildRecord(owner.id, buildDiaper(), { createdBy: caregiver.id });
  await pushAsCaregiver(diaper);

  await server.sendRequest(caregiver, deleteAccountEndpoint);

  expect((await pullRecords(server, owner)).at(-1)).toMatchObject({ ...diaper, createdBy: null });
});

test('the open socket of a removed caregiver hears of no further change', async () => {
  const socket = await openAuthenticatedSocket(server.url, caregiver);
  await server.sendRequest(owner, endSharingEndpoint, caregiver);
  await socket.receiveMessage('account_changed');

  await pushRecords(server, owner, [buildRecord(owner.id, buildDiaper())]);

  // Events keep their order, so this later one arrives after any announcement of the push.
  await server.sendRequest(caregiver, updateProfileEndpoint, { displayName: 'Dad' });
  await socket.receiveMessage('account_changed');
  expect(socket.messages).toEqual([]);
});
