import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { deleteAccountEndpoint, getProfileEndpoint, signOutEndpoint } from '@baby-tracker/domain';
import { changeRestoreGeneration } from '@baby-tracker/server/sync/logs';
import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords } from '@baby-tracker/test/support/server-records';
import { openSyncDevice } from '@baby-tracker/test/support/sync-device';
import { createUniqueEmail } from '@baby-tracker/test/support/test-server';
import { beforeEach, expect, test } from 'vitest';

import { recoverLostAccounts } from './recover-lost-accounts';
import { loadSessionStore } from './session-store';

const server = await startServerForFile();
let account, device;

beforeEach(async () => {
  account = await server.createAccount();
  device = await openSyncDevice(server.url, account);
  await device.createRecords(buildDiaper());
  await device.runSync();
});

async function restoreEmptyBackup() {
  await server.database.$client.query(
    'DELETE FROM sessions; DELETE FROM records; DELETE FROM profiles',
  );
  await changeRestoreGeneration(server.database);
}

/** Replaces the session of `account` on `phone` with one of `email`, and restarts the app. */
async function signIn(email, phone = device) {
  const items = new Map();
  const secureStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
  const newAccount = await server.createAccount({ email });
  const { saveSession } = await loadSessionStore(secureStorage);
  await saveSession({ token: account.token, profile: account });
  await saveSession({ token: newAccount.token, profile: newAccount });
  await phone.store.close();

  const { retainedSessions } = await loadSessionStore(secureStorage);
  const newDevice = await openSyncDevice(server.url, newAccount, phone.sqlite);
  const { store, sqlite, clock, transport, syncContext } = newDevice;
  const services = {
    sqlite,
    clock,
    createId: randomUUID,
    server: transport,
    networkStatus: { isOnline: () => true },
  };
  syncContext.recoverRecords = (restoreGeneration) =>
    recoverLostAccounts(retainedSessions, { services, store, email, restoreGeneration });
  return { ...newDevice, newAccount };
}

function hasPreviousFile() {
  return existsSync(join(device.sqlite.directory, `${account.id}.db`));
}

test('the entries of an account that a restore has lost move to the new account', async () => {
  await restoreEmptyBackup();
  const { newAccount, runSync } = await signIn(account.email);

  await runSync();

  expect(await pullRecords(server, newAccount)).toMatchObject([
    { type: 'diaper', createdBy: newAccount.id },
  ]);
  expect(hasPreviousFile()).toBe(false);
});

test('a history of several pages moves completely', async () => {
  await device.createRecords(...Array.from({ length: 2500 }, () => buildDiaper()));
  await restoreEmptyBackup();
  const { newAccount, runSync } = await signIn(account.email);

  await runSync();

  expect(await pullRecords(server, newAccount)).toHaveLength(2501);
});

test('an entry that two phones recover exists once', async () => {
  const otherDevice = await openSyncDevice(server.url, account);
  await otherDevice.runSync();
  await restoreEmptyBackup();
  const firstPhone = await signIn(account.email);
  const secondPhone = await signIn(account.email, otherDevice);

  await firstPhone.runSync();
  await secondPhone.runSync();

  expect(await secondPhone.listAllEntries()).toMatchObject([{ syncState: 'synced' }]);
});

test('a recovery that cannot ask about the previous account is retried by the next sync', async () => {
  await restoreEmptyBackup();
  const { newAccount, runSync, transport } = await signIn(account.email);
  transport.fetch = (url, init) =>
    url.endsWith(getProfileEndpoint.path)
      ? Promise.reject(new Error('request lost'))
      : fetch(url, init);
  await expect(runSync()).rejects.toThrow();
  transport.fetch = fetch;

  await runSync();

  expect(await pullRecords(server, newAccount)).toHaveLength(1);
});

test('another address receives nothing, and the file stays for its owner', async () => {
  await restoreEmptyBackup();
  const { runSync, listAllEntries } = await signIn(createUniqueEmail());

  await runSync();

  expect(await listAllEntries()).toEqual([]);
  expect(hasPreviousFile()).toBe(true);
});

test('the entries of a deleted account are erased, even after a restore', async () => {
  await server.sendRequest(account, deleteAccountEndpoint);
  await changeRestoreGeneration(server.database);
  const { runSync, listAllEntries } = await signIn(account.email);

  await runSync();

  expect(await listAllEntries()).toEqual([]);
  expect(hasPreviousFile()).toBe(false);
});

test('an account that was deleted after this phone’s token was revoked does not come back', async () => {
  await server.sendRequest(account, signOutEndpoint);
  await server.sendRequest(
    await server.createAccount({ email: account.email }),
    deleteAccountEndpoint,
  );
  const { runSync, listAllEntries } = await signIn(account.email);

  await runSync();

  expect(await listAllEntries()).toEqual([]);
});
