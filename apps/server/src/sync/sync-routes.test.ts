import { randomUUID } from 'node:crypto';

import {
  HOUR_MS,
  listLogsEndpoint,
  MINUTE_MS,
  PULL_PAGE_SIZE,
  pullEndpoint,
  pushEndpoint,
} from '@baby-tracker/domain';
import { buildBottle, buildDiaper, buildFeed } from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { pullRecords, pushRecords } from '@baby-tracker/test/support/server-records';
import { openAuthenticatedSocket } from '@baby-tracker/test/support/test-socket';
import { beforeEach, expect, test } from 'vitest';

import { changeRestoreGeneration } from './logs';

const server = await startServerForFile();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

async function getInitialCursor(ownerId = account.id) {
  const { body } = await server.sendRequest(account, listLogsEndpoint);
  return { ownerId, restoreGeneration: body.restoreGeneration, syncVersion: 0 };
}

async function storeRecord(content, overrides) {
  const record = buildRecord(account.id, content, overrides);
  await pushRecords(server, account, [record]);
  return record;
}

test('a pushed record is pulled unchanged', async () => {
  const record = await storeRecord(buildBottle({ amountMl: 118.29, note: 'Zoë 🍼 "hungry"\n\\' }));

  expect(await pullRecords(server, account)).toMatchObject([record]);
});

test('a push that is repeated after a lost response stores one record', async () => {
  const record = await storeRecord(buildDiaper());

  await pushRecords(server, account, [record]);

  expect(await pullRecords(server, account)).toHaveLength(1);
});

test('an edit that is older than a deletion loses and receives the tombstone', async () => {
  const record = buildRecord(account.id, buildDiaper());
  const deletedAt = record.updatedAt + 5 * MINUTE_MS;
  await pushRecords(server, account, [{ ...record, updatedAt: deletedAt, deletedAt }]);

  const results = await pushRecords(server, account, [record]);

  expect(results).toMatchObject([{ status: 'superseded', record: { deletedAt } }]);
});

test('the greater client ID breaks a tie in updatedAt', async () => {
  const record = await storeRecord(buildDiaper());

  const results = await pushRecords(server, account, [
    { ...record, updatedByClientId: 'ffffffff-0000-4000-8000-000000000000' },
  ]);

  expect(results).toEqual([{ status: 'accepted' }]);
});

test('of two stops of one timer the first is the feed, even if it arrives last', async () => {
  const secondStop = await storeRecord(buildFeed({ leftSeconds: 80 * 60 }));
  const firstStopTime = secondStop.createdAt - 65 * MINUTE_MS;

  await storeRecord(buildFeed({ leftSeconds: 15 * 60 }), {
    id: secondStop.id,
    createdAt: firstStopTime,
    updatedAt: firstStopTime,
  });

  expect(await pullRecords(server, account)).toMatchObject([{ payload: { leftSeconds: 900 } }]);
});

test('an invalid record is rejected without blocking its batch', async () => {
  const records = [buildBottle({ amountMl: 600 }), buildDiaper()].map((content) =>
    buildRecord(account.id, content),
  );

  const results = await pushRecords(server, account, records);

  expect(results).toMatchObject([
    { status: 'rejected', reason: expect.stringContaining('amountMl') },
    { status: 'accepted' },
  ]);
});

test('the second occurrence of an ID in one batch is rejected', async () => {
  const record = buildRecord(account.id, buildDiaper());

  const results = await pushRecords(server, account, [record, record]);

  expect(results).toMatchObject([{ status: 'accepted' }, { status: 'rejected' }]);
});

test('a far-future updatedAt is answered with the server time', async () => {
  const record = buildRecord(account.id, buildDiaper(), {
    updatedAt: server.clock.getNow() + HOUR_MS,
  });

  const results = await pushRecords(server, account, [record]);

  expect(results).toEqual([
    { status: 'clock_skew', serverTime: expect.closeTo(server.clock.getNow(), -5) },
  ]);
});

test('NUL and lone surrogates are removed from a note', async () => {
  await storeRecord(buildDiaper({ note: 'a\0b\uD83Dc' }));

  expect(await pullRecords(server, account)).toMatchObject([{ payload: { note: 'abc' } }]);
});

test('a record of an unknown type is preserved', async () => {
  const record = await storeRecord({ type: 'bath', occurredAt: 1, payload: { toys: ['duck'] } });

  expect(await pullRecords(server, account)).toMatchObject([record]);
});

test('an unknown payload field is preserved', async () => {
  await storeRecord(buildDiaper({ texture: 'seedy' }));

  expect(await pullRecords(server, account)).toMatchObject([{ payload: { texture: 'seedy' } }]);
});

test('a log longer than one page is pulled whole', async () => {
  const records = Array.from({ length: PULL_PAGE_SIZE + 1 }, () =>
    buildRecord(account.id, buildDiaper()),
  );

  await pushRecords(server, account, records);

  expect(await pullRecords(server, account)).toHaveLength(records.length);
});

test('a reader that pulls during concurrent pushes misses no record', async () => {
  const cursor = await getInitialCursor();
  const pulledIds = new Set();
  async function pullNextPage() {
    const { body } = await server.sendRequest(account, pullEndpoint, cursor);
    body.records.forEach(({ id }) => pulledIds.add(id));
    cursor.syncVersion = body.syncVersion;
  }
  let activeWriterCount = 8;
  const writers = Array.from({ length: activeWriterCount }, async () => {
    for (let index = 0; index < 25; index += 1) {
      await storeRecord(buildDiaper());
    }
    activeWriterCount -= 1;
  });

  while (activeWriterCount > 0) {
    await pullNextPage();
  }
  await Promise.all(writers);
  await pullNextPage();

  expect(pulledIds.size).toBe(200);
});

test('a cursor from before a restore is refused', async () => {
  const cursor = await getInitialCursor();
  await changeRestoreGeneration(server.database);

  const { body } = await server.sendRequest(account, pullEndpoint, cursor);

  expect(body.code).toBe('restore_generation_changed');
});

test('a pull from the log of another parent is refused', async () => {
  const otherParent = await server.createAccount();

  const { status } = await server.sendRequest(
    account,
    pullEndpoint,
    await getInitialCursor(otherParent.id),
  );

  expect(status).toBe(403);
});

test('a push to the log of another parent is refused', async () => {
  const { id: ownerId } = await server.createAccount();

  const { status } = await server.sendRequest(account, pushEndpoint, {
    ownerId,
    records: [buildRecord(ownerId, buildDiaper())],
  });

  expect(status).toBe(403);
});

test('an author who is not a member of the log is cleared', async () => {
  await storeRecord(buildDiaper(), { createdBy: randomUUID() });

  expect(await pullRecords(server, account)).toMatchObject([{ createdBy: null }]);
});

test('a push is announced to a socket on another instance', async () => {
  const otherInstance = await server.startInstance();
  const socket = await openAuthenticatedSocket(otherInstance.url, account);

  await storeRecord(buildDiaper());

  expect(await socket.receiveMessage('records_changed')).toMatchObject({ ownerId: account.id });
});

test('a push with a cursor returns the page that holds it', async () => {
  const record = buildRecord(account.id, buildDiaper());
  const input = { ownerId: account.id, records: [record], cursor: await getInitialCursor() };

  const { body } = await server.sendRequest(account, pushEndpoint, input);

  expect(body.page).toMatchObject({ records: [record], syncVersion: 1, hasMore: false });
});

test('a push with a cursor of another parent’s log is forbidden', async () => {
  const otherAccount = await server.createAccount();
  const input = {
    ownerId: account.id,
    records: [],
    cursor: await getInitialCursor(otherAccount.id),
  };

  const { status } = await server.sendRequest(account, pushEndpoint, input);

  expect(status).toBe(403);
});
