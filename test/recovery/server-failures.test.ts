import { pushEndpoint } from '@baby-tracker/domain';
import { SocketClient } from '@baby-tracker/mobile/src/api/socket-client';
import { countUnsyncedRecords } from '@baby-tracker/mobile/src/database/sync-repository';
import { SyncClient } from '@baby-tracker/mobile/src/sync/sync-client';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';

import { buildDiaper } from '../support/build-entries';
import { buildRecord } from '../support/build-record';
import { startServerForFile } from '../support/server-fixture';
import { SERVER_APPLICATION_NAME, startServerProcess } from '../support/server-process';
import { pullRecords, pushRecords } from '../support/server-records';
import { openSyncDevice } from '../support/sync-device';
import { sendRequest } from '../support/test-server';

const WRITER_COUNT = 8;
const WRITES_PER_PHASE = 100;
/** After a slow restart, the clients' backoff exceeds the default poll timeout. */
const POLL_OPTIONS = { timeout: 40_000 };
const SERVER_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${SERVER_APPLICATION_NAME}'`;

// This instance never fails. The tests set up and read the database through it.
const server = await startServerForFile();

let serverProcess = await startServerProcess(server);
const { url } = serverProcess;
afterAll(() => serverProcess.killProcess());

let account, loadAccount;
beforeEach(async () => {
  account = await server.createAccount();
  loadAccount = await server.createAccount();
  await expect.poll(countListeners).toBe(1);
});

async function countListeners() {
  const { rowCount } = await server.database.$client.query(
    `SELECT FROM ${SERVER_CONNECTIONS} AND query LIKE 'LISTEN %' AND state = 'idle'`,
  );
  return rowCount;
}

async function killAndRestart() {
  await serverProcess.killProcess();
  serverProcess = await startServerProcess(server, { PORT: new URL(url).port });
}

async function terminateConnections() {
  const { rowCount } = await server.database.$client.query(
    `SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`,
  );
  // The listener's connection, and at least one of the pool.
  expect(rowCount).toBeGreaterThan(1);
}

/** Pushes concurrently before, during and after `causeFailure`. Returns the acknowledged IDs. */
async function pushThroughFailure(causeFailure) {
  const acknowledgedIds = [];
  let failure;

  async function pushRecord() {
    const record = buildRecord(loadAccount.id, buildDiaper());
    const request = { ownerId: loadAccount.id, records: [record] };
    const response = await sendRequest(url, loadAccount, pushEndpoint, request).catch(() => null);
    if (response?.body.results?.[0].status === 'accepted') {
      acknowledgedIds.push(record.id);
    } else {
      await failure;
    }
  }

  let attemptCount = 0;
  let maxAttemptCount = Infinity;
  async function runWriter() {
    while (attemptCount < maxAttemptCount) {
      attemptCount += 1;
      if (attemptCount === WRITES_PER_PHASE) {
        failure = causeFailure().finally(() => {
          maxAttemptCount = attemptCount + WRITES_PER_PHASE;
        });
      }
      await pushRecord();
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  await failure;
  return acknowledgedIds;
}

/** A phone that syncs only when its own clients decide to. */
async function connectPhone() {
  const device = await openSyncDevice(url, account);
  const sync = new SyncClient(device.syncContext);
  const socket = new SocketClient({
    // Unlike a phone's WebSocket, this one throws on an "error" event without a listener.
    server: {
      url,
      openSocket: (socketUrl) => new WebSocket(socketUrl).on('error', () => undefined),
    },
    networkStatus: { isOnline: () => true },
    token: account.token,
    onUnauthorized: () => undefined,
  });
  const messageTypes = [];
  socket.subscribe((message) => {
    messageTypes.push(message.type);
    sync.handleMessage(message);
  });
  const stopSync = sync.start();
  socket.connect();
  onTestFinished(() => {
    stopSync();
    socket.disconnect();
  });

  function waitForMessage(type) {
    return expect.poll(() => messageTypes.splice(0), POLL_OPTIONS).toContain(type);
  }
  await waitForMessage('authenticated');
  return { ...device, waitForMessage };
}

describe.each([
  ['the server process is killed', killAndRestart],
  ['the database connections are terminated', terminateConnections],
])('when %s under load', (_title, causeFailure) => {
  test('no acknowledged write is lost', async () => {
    const acknowledgedIds = await pushThroughFailure(causeFailure);

    const storedIds = new Set((await pullRecords(server, loadAccount)).map(({ id }) => id));
    expect(acknowledgedIds.length).toBeGreaterThan(WRITES_PER_PHASE);
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });

  test('an entry saved at that moment reaches the other phone', async () => {
    const phone = await connectPhone();
    const otherPhone = await connectPhone();

    await pushThroughFailure(() =>
      Promise.all([causeFailure(), phone.createRecords(buildDiaper())]),
    );

    await expect.poll(otherPhone.listAllEntries, POLL_OPTIONS).toHaveLength(1);
    await expect
      .poll(() => countUnsyncedRecords(phone.store.reader), POLL_OPTIONS)
      .toMatchObject({ pendingCount: 0 });
  });

  test('the socket and the listener reconnect, and announce a push to another instance', async () => {
    const phone = await connectPhone();

    await pushThroughFailure(causeFailure);
    await phone.waitForMessage('authenticated');
    await pushRecords(server, account, [buildRecord(account.id, buildDiaper())]);

    await phone.waitForMessage('records_changed');
  });
});
