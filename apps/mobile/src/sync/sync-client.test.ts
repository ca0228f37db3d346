import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords } from '@baby-tracker/test/support/server-records';
import { openSyncDevice } from '@baby-tracker/test/support/sync-device';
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

test('a local edit is pushed again after a failure, without another request', async () => {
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
