import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords, pushRecords } from '@baby-tracker/test/support/server-records';
import { openSyncDevice } from '@baby-tracker/test/support/sync-device';
import { openAuthenticatedSocket } from '@baby-tracker/test/support/test-socket';
import { expect, onTestFinished, test, vi } from 'vitest';

import { SyncClient } from './sync-client';

const server = await startServerForFile();

async function startSyncClient() {
  const account = await server.createAccount();
  const device = await openSyncDevice(server.url, account);
  const client = new SyncClient(device.syncContext);
  onTestFinished(client.start());
  await client.requestSync();
  device.transport.fetch = vi.fn(fetch);
  return { account, device, client };
}

/** A sync that a message requests starts in a microtask. No timer can fire during this wait. */
function flushMicrotasks() {
  return new Promise((resolve) => process.nextTick(resolve));
}

test('a failed sync is retried without a call to requestSync', async () => {
  const { account, device } = await startSyncClient();
  device.transport.fetch.mockRejectedValueOnce(new Error('connection refused'));

  await device.createRecords(buildDiaper());

  await expect.poll(() => pullRecords(server, account)).toHaveLength(1);
});

test('simultaneous requests share one sync', async () => {
  const { device, client } = await startSyncClient();

  await Promise.all([client.requestSync(), client.requestSync(), client.requestSync()]);

  expect(device.transport.fetch).toHaveBeenCalledTimes(1);
});

test('the announcement of its own push starts no second sync', async () => {
  const { account, device, client } = await startSyncClient();
  const socket = await openAuthenticatedSocket(server.url, account);

  await device.createRecords(buildDiaper());
  client.handleMessage(await socket.receiveMessage('records_changed'));

  await flushMicrotasks();
  await expect.poll(() => client.status.getState().isSyncing).toBe(false);
  const paths = device.transport.fetch.mock.calls.map(([url]) => new URL(url).pathname);
  expect(paths).toEqual(['/sync/logs', '/sync/push']);
});

test('the announcement of another phone’s push pulls its record', async () => {
  const { account, device, client } = await startSyncClient();
  const socket = await openAuthenticatedSocket(server.url, account);

  await pushRecords(server, account, [buildRecord(account.id, buildDiaper())]);
  client.handleMessage(await socket.receiveMessage('records_changed'));

  await expect.poll(device.listAllEntries).toHaveLength(1);
});

test('an announcement after a failed sync does not bypass the backoff', async () => {
  const { account, device, client } = await startSyncClient();
  device.transport.fetch.mockRejectedValue(new Error('response lost'));
  await client.requestSync();

  client.handleMessage({ type: 'records_changed', ownerId: account.id, syncVersion: 1 });

  await flushMicrotasks();
  expect(device.transport.fetch).toHaveBeenCalledTimes(1);
});
