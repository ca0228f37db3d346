import {
  listLogsEndpoint,
  MINUTE_MS,
  pullEndpoint,
  pushEndpoint,
  sumBy,
  type SyncCursor,
} from '@baby-tracker/domain';
import * as v from 'valibot';

import { getDataOrThrow, type ApiClient } from '../api/api-client';
import type { AccountStore } from '../database/account-store';
import { SERVER_CLOCK_OFFSET_MS, type LocalValue } from '../database/local-value';
import {
  deleteLog,
  listCursors,
  listPendingRecords,
  resetLog,
  savePulledPage,
  savePushResults,
} from '../database/sync-repository';

const PUSH_BATCH_SIZE = 500;
/** Long enough for a full batch or page on a weak mobile connection. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Null until this phone has completed a sync for the account. */
export const LAST_SYNCED_AT: LocalValue<number | null> = {
  key: 'lastSyncedAt',
  schema: v.number(),
  defaultValue: null,
};

export interface SyncContext {
  store: AccountStore;
  api: ApiClient;
  getNow: () => number;
  /** Receives the share of the server's versions that this phone has pulled, from 0 to 1. */
  onPullProgress: (fraction: number) => void;
}

interface LogState {
  cursor: SyncCursor;
  serverVersion: number;
}

/**
 * Aligns the phone's logs with those that the server lists. Every cursor is stored before any
 * push, so a restore that loses an acknowledged push is always detected.
 */
async function reconcileLogs({ store, api, getNow }: SyncContext): Promise<LogState[]> {
  const { logs, restoreGeneration, serverTime } = getDataOrThrow(
    await api.sendRequest(listLogsEndpoint, {}),
  );
  const clockOffsetMs = serverTime - getNow();
  return store.runTransaction(async (writer) => {
    await writer.setValue(SERVER_CLOCK_OFFSET_MS, clockOffsetMs);
    const cursors = await listCursors(writer.transaction);
    for (const { ownerId } of cursors) {
      if (!logs.some((log) => log.ownerId === ownerId) && ownerId !== store.accountId) {
        await deleteLog(writer, ownerId);
      }
    }
    const logStates: LogState[] = [];
    for (const { ownerId, syncVersion } of logs) {
      const validCursor = cursors.find(
        (cursor) => cursor.ownerId === ownerId && cursor.restoreGeneration === restoreGeneration,
      );
      const cursor = validCursor ?? (await resetLog(writer, ownerId, restoreGeneration));
      logStates.push({ cursor, serverVersion: syncVersion });
    }
    return logStates;
  });
}

async function pushPendingRecords({ store, api }: SyncContext, ownerId: string): Promise<void> {
  let records = await listPendingRecords(store.reader, ownerId, PUSH_BATCH_SIZE);
  while (records.length > 0) {
    const { results } = getDataOrThrow(
      await api.sendRequest(pushEndpoint, { ownerId, records }, TRANSFER_TIMEOUT_MS),
    );
    await store.runTransaction((writer) => savePushResults(writer, records, results));
    records = await listPendingRecords(store.reader, ownerId, PUSH_BATCH_SIZE);
  }
}

async function pullNewRecords(
  { store, api, onPullProgress }: SyncContext,
  logs: LogState[],
): Promise<void> {
  const totalVersionCount = sumBy(logs, (log) => log.serverVersion);
  for (const log of logs) {
    let hasMore = log.cursor.syncVersion < log.serverVersion;
    while (hasMore) {
      onPullProgress(
        Math.min(1, sumBy(logs, ({ cursor }) => cursor.syncVersion) / totalVersionCount),
      );
      const page = getDataOrThrow(
        await api.sendRequest(pullEndpoint, log.cursor, TRANSFER_TIMEOUT_MS),
      );
      log.cursor = { ...log.cursor, syncVersion: page.syncVersion };
      await store.runTransaction((writer) => savePulledPage(writer, page.records, log.cursor));
      hasMore = page.hasMore;
    }
  }
}

/** Pushes and pulls every log once. It rejects at the first failure, and is safe to run again. */
export async function syncLogs(context: SyncContext): Promise<void> {
  const logs = await reconcileLogs(context);
  for (const { cursor } of logs) {
    await pushPendingRecords(context, cursor.ownerId);
  }
  await pullNewRecords(context, logs);
  await context.store.setValue(LAST_SYNCED_AT, context.getNow());
}
