import { randomUUID } from 'node:crypto';

import {
  buildDeleteChange,
  buildFinishTimerChanges,
  buildUpdateChange,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  startFeedTimer,
  stopFeedTimer,
} from '@baby-tracker/domain';
import { MAX_JSON_VALUE_COUNT } from '@baby-tracker/server/http/json-parser';
import { changeRestoreGeneration } from '@baby-tracker/server/sync/logs';
import { buildBaby, buildBottle, buildDiaper } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords, pushRecords } from '@baby-tracker/test/support/server-records';
import { openSyncDevice } from '@baby-tracker/test/support/sync-device';
import { beforeEach, describe, expect, test } from 'vitest';

import { listActiveTimers } from '../database/record-queries';
import { countUnsyncedRecords } from '../database/sync-repository';

const server = await startServerForFile();
let account, device, otherDevice;

beforeEach(async () => {
  server.clock.setNow(Date.now());
  account = await server.createAccount();
  device = await openSyncDevice(server.url, account);
  otherDevice = await openSyncDevice(server.url, account);
});

async function syncInOrder(...devices) {
  for (const { runSync } of devices) {
    await runSync();
  }
}

function advanceAllClocks(durationMs) {
  server.clock.advanceBy(durationMs);
  device.clock.offsetMs += durationMs;
  otherDevice.clock.offsetMs += durationMs;
}

/** Runs `onPushed` once, after the server has handled a push and before `device` sees the response. */
function interceptNextPush(onPushed) {
  device.transport.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/sync/push')) {
      device.transport.fetch = fetch;
      await onPushed();
    }
    return response;
  };
}

/** Answers every request of `device` to `path` with `body`. */
function replaceResponses(path, body, status = 200) {
  device.transport.fetch = async (url, init) =>
    url.endsWith(path) ? Response.json(body, { status }) : fetch(url, init);
}

async function stopTimer({ store, clock }) {
  const [timer] = await listActiveTimers(store.reader, 'feed_timer');
  await store.applyChanges(buildFinishTimerChanges(timer, stopFeedTimer(timer, clock.getNow())));
}

test('a save that is retried after a lost response yields one entry', async () => {
  await device.createRecords(buildDiaper());
  interceptNextPush(() => Promise.reject(new Error('response lost')));
  await expect(device.runSync()).rejects.toThrow();

  await syncInOrder(device, otherDevice);

  expect(await otherDevice.listAllEntries()).toHaveLength(1);
});

test('an edit made during a push is pushed too', async () => {
  const [diaper] = await device.createRecords(buildDiaper({ kind: 'wet' }));
  interceptNextPush(() =>
    device.store.applyChanges([buildUpdateChange(diaper, { payload: { kind: 'both' } })]),
  );

  await device.runSync();

  expect(await pullRecords(server, account)).toMatchObject([{ payload: { kind: 'both' } }]);
});

test('a diaper from a phone that is 7 minutes ahead syncs', async () => {
  device.clock.offsetMs = 7 * MINUTE_MS;
  await device.createRecords(buildDiaper({ occurredAt: device.clock.getNow() }));

  await device.runSync();

  expect(await pullRecords(server, account)).toHaveLength(1);
});

test('an edit from a phone whose clock is behind wins over the version it was made from', async () => {
  const [bottle] = await otherDevice.createRecords(buildBottle());
  await syncInOrder(otherDevice, device);
  device.clock.offsetMs = -DAY_MS;

  await device.store.applyChanges([buildUpdateChange(bottle, { payload: { amountMl: 45 } })]);
  await syncInOrder(device, otherDevice);

  expect(await otherDevice.listAllEntries()).toMatchObject([{ payload: { amountMl: 45 } }]);
});

test('an edit stamped a day ahead wins over the version it was made from, stamped 50 s ahead', async () => {
  otherDevice.clock.offsetMs = 50 * SECOND_MS;
  const [bottle] = await otherDevice.createRecords(buildBottle());
  await syncInOrder(otherDevice, device);
  device.clock.offsetMs = DAY_MS;

  await device.store.applyChanges([buildUpdateChange(bottle, { payload: { amountMl: 45 } })]);
  await syncInOrder(device, otherDevice);

  expect(await otherDevice.listAllEntries()).toMatchObject([{ payload: { amountMl: 45 } }]);
});

test.each([
  ['too few results', []],
  ['too many results', [{ status: 'accepted' }, { status: 'accepted' }]],
  ['clock_skew every time', [{ status: 'clock_skew', serverTime: 0 }]],
])(
  'a push that is answered with %s fails, and its record stays pending',
  async (_title, results) => {
    await device.createRecords(buildDiaper());
    replaceResponses('/sync/push', { results });

    await expect(device.runSync()).rejects.toThrow();

    expect(await device.listAllEntries()).toMatchObject([{ syncState: 'pending' }]);
  },
);

test('a pull fails if its pages do not advance the cursor', async () => {
  await pushRecords(server, account, [buildRecord(account.id, buildDiaper())]);
  replaceResponses('/sync/pull', { records: [], syncVersion: 0, hasMore: true });

  await expect(device.runSync()).rejects.toThrow('Expected a syncVersion above 0');
});

test('an offline edit does not revive an entry that was deleted later', async () => {
  const [bottle] = await device.createRecords(buildBottle());
  await syncInOrder(device, otherDevice);
  await device.store.applyChanges([buildUpdateChange(bottle, { payload: { amountMl: 45 } })]);
  advanceAllClocks(5 * MINUTE_MS);
  await otherDevice.store.applyChanges([buildDeleteChange(bottle)]);

  await syncInOrder(otherDevice, device);

  expect(await device.listAllEntries()).toEqual([]);
});

test('a timer stopped at 15 minutes, and offline at 80, is one feed of 15 minutes', async () => {
  await device.createRecords(
    buildBaby(),
    startFeedTimer(randomUUID(), 'left', device.clock.getNow()),
  );
  await syncInOrder(device, otherDevice);
  advanceAllClocks(15 * MINUTE_MS);
  await stopTimer(device);
  advanceAllClocks(65 * MINUTE_MS);
  await stopTimer(otherDevice);

  await syncInOrder(device, otherDevice);

  const feeds = await otherDevice.listAllEntries();
  expect(feeds.map(({ payload }) => Math.floor(payload.leftSeconds / 60))).toEqual([15]);
});

test('an invalid record stays on the phone as rejected, and the others sync', async () => {
  await device.createRecords(
    buildBottle({ amountMl: 600, occurredAt: 2 }),
    buildDiaper({ occurredAt: 1 }),
  );

  await device.runSync();

  expect(await device.listAllEntries()).toMatchObject([
    { syncState: 'rejected' },
    { syncState: 'synced' },
  ]);
});

test('valid records that together exceed a limit of one request all sync', async () => {
  const samples = Array(4000).fill(0);
  const recordCount = Math.ceil(MAX_JSON_VALUE_COUNT / samples.length);
  await device.createRecords(...Array(recordCount).fill(buildDiaper({ samples })));

  await device.runSync();

  expect(await pullRecords(server, account)).toHaveLength(recordCount);
});

test('a push that is refused at every batch size fails, and its records stay pending', async () => {
  await device.createRecords(buildDiaper(), buildDiaper(), buildDiaper());
  replaceResponses('/sync/push', { code: 'invalid_request', message: 'Refused' }, 400);

  await expect(device.runSync()).rejects.toThrow('Refused');

  expect(await countUnsyncedRecords(device.store.reader)).toMatchObject({ pendingCount: 3 });
});

test('a pulled record whose payload has the key __proto__ can be deleted', async () => {
  // The server stores this key without its NUL.
  const diaper = buildRecord(account.id, buildDiaper({ extra: { '__proto__\0': 1 } }));
  await pushRecords(server, account, [diaper]);
  await device.runSync();

  await device.store.applyChanges([buildDeleteChange(diaper)]);
  await device.runSync();

  expect(await pullRecords(server, account)).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('a phone pushes its records again after the server is restored from a backup', async () => {
  await device.createRecords(buildDiaper());
  await device.runSync();
  await server.database.$client.query('DELETE FROM records');
  await changeRestoreGeneration(server.database);

  await device.runSync();

  expect(await pullRecords(server, account)).toHaveLength(1);
});

test('an edit preserves a field that only a newer app knows', async () => {
  const diaper = buildRecord(account.id, buildDiaper({ texture: 'seedy' }));
  await pushRecords(server, account, [diaper]);
  await device.runSync();

  await device.store.applyChanges([buildUpdateChange(diaper, { payload: { kind: 'both' } })]);
  await device.runSync();

  expect(await pullRecords(server, account)).toMatchObject([
    { payload: { kind: 'both', texture: 'seedy' } },
  ]);
});

test('a note that the server cleaned replaces the one on the phone', async () => {
  await device.createRecords(buildDiaper({ note: ' Rash ' }));

  await device.runSync();

  expect(await device.listAllEntries()).toMatchObject([{ payload: { note: 'Rash' } }]);
});

test('pulling back a pushed record does not refresh the screens', async () => {
  await device.createRecords({ ...buildDiaper(), payload: { note: '', color: null, kind: 'wet' } });
  const topics = [];
  device.store.subscribe((topic) => topics.push(topic));

  await device.runSync();

  expect(topics).not.toContain('records');
});

describe('when another account syncs on a phone with pending records', () => {
  let otherAccount, samePhone;

  beforeEach(async () => {
    await device.createRecords(buildDiaper(), buildDiaper(), buildDiaper());
    otherAccount = await server.createAccount();
    samePhone = await openSyncDevice(server.url, otherAccount, device.sqlite);
    await samePhone.runSync();
  });

  test('it does not see them', async () => {
    expect(await samePhone.listAllEntries()).toEqual([]);
  });

  test('it does not upload them', async () => {
    expect(await pullRecords(server, otherAccount)).toEqual([]);
  });

  test('they stay pending', async () => {
    expect(await countUnsyncedRecords(device.store.reader)).toMatchObject({ pendingCount: 3 });
  });
});
