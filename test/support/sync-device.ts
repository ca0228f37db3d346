import { randomUUID } from 'node:crypto';

import {
  buildCreateChange,
  ENTRY_TYPES,
  getRecordScope,
  type RecordContent,
} from '@baby-tracker/domain';
import { createApiClient } from '@baby-tracker/mobile/src/api/api-client';
import { AccountStore } from '@baby-tracker/mobile/src/database/account-store';
import { listEntries } from '@baby-tracker/mobile/src/database/entry-queries';
import { syncLogs } from '@baby-tracker/mobile/src/sync/sync-logs';
import { onTestFinished } from 'vitest';

import { TEST_BABY_ID } from './build-record';
import { createNodeSqlite } from './node-sqlite';
import type { TestAccount } from './test-server';

/** Opens the app's store on real SQLite, for the duration of the current test. */
export async function openTestStore(accountId: string = randomUUID(), sqlite = createNodeSqlite()) {
  const clock = { offsetMs: 0, getNow: () => Date.now() + clock.offsetMs };
  const store = await AccountStore.open({ sqlite, clock, createId: () => randomUUID() }, accountId);
  onTestFinished(sqlite.deleteDirectory);
  const source = {
    executor: store.reader,
    accountId,
    baby: { ownerId: accountId, id: TEST_BABY_ID },
  };

  /** Stores `contents` for the test baby, and returns the key and type of each record. */
  async function createRecords(...contents: RecordContent[]) {
    const changes = contents.map((content) =>
      buildCreateChange(
        content.type === 'baby' ? TEST_BABY_ID : randomUUID(),
        getRecordScope(content.type, source.baby, accountId),
        content,
      ),
    );
    await store.applyChanges(changes);
    return changes.map(({ key, content }) => ({ ...key, type: content.type }));
  }

  return {
    store,
    sqlite,
    clock,
    source,
    createRecords,
    listAllEntries: () => listEntries(source, { types: ENTRY_TYPES }),
  };
}

/** The app's store and sync without its screens. A test may replace `transport.fetch`. */
export async function openSyncDevice(serverUrl: string, account: TestAccount, sqlite?) {
  const testStore = await openTestStore(account.id, sqlite);
  const transport = { url: serverUrl, fetch };
  const api = createApiClient(
    { server: transport, networkStatus: { isOnline: () => true } },
    { token: account.token, onSessionEnd: () => undefined },
  );
  const syncContext = {
    store: testStore.store,
    api,
    getNow: testStore.clock.getNow,
    onPullProgress: () => undefined,
  };
  return { ...testStore, transport, syncContext, runSync: () => syncLogs(syncContext) };
}
