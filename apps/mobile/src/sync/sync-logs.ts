import {
  listLogsEndpoint,
  MAX_CLOCK_SKEW_MS,
  MINUTE_MS,
  pullEndpoint,
  pushEndpoint,
  sumBy,
  type EndpointResponse,
  type SyncCursor,
} from '@baby-tracker/domain';
import * as v from 'valibot';

import { getDataOrThrow, type ApiClient } from '../api/api-client';
import type { AccountStore } from '../database/account-store';
import { detachLog, reattachRecords } from '../database/detached-records';
import { SERVER_CLOCK_OFFSET_MS, type LocalValue } from '../database/local-value';
import type { StoreWriter } from '../database/store-writer';
import {
  clampUpdatedAt,
  deleteLog,
  listCursors,
  listLogOwnerIds,
  listPendingRecords,
  resetLog,
  savePulledPage,
  savePushResults,
} from '../database/sync-repository';

/** A batch of the largest valid records, at about 39 kB each, is within the server's 16 MiB. */
const PUSH_BATCH_SIZE = 400;
/** Long enough for a full batch or page on a weak mobile connection. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;
/** For writes that the next sync repeats if a power loss undoes them. */
const WITHOUT_FLUSH = { isDurable: false };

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
  /** Runs before the push, to add the records of an account that a restore has lost. */
  recoverRecords?: (restoreGeneration: string) => Promise<void>;
}

interface LogState {
  cursor: SyncCursor;
  serverVersion: number;
}

/**
 * Aligns the phone's logs with those that the server lists. Every cursor is stored before any
 * push, so a restore that loses an acknowledged push is always detected.
 */
async function reconcileLogs(
  writer: StoreWriter,
  { logs, restoreGeneration }: EndpointResponse<typeof listLogsEndpoint>,
): Promise<LogState[]> {
  const cursors = await listCursors(writer.transaction);
  const validCursors = new Map(
    cursors
      .filter((cursor) => cursor.restoreGeneration === restoreGeneration)
      .map((cursor) => [cursor.ownerId, cursor]),
  );

  const listedOwnerIds = [writer.stamp.accountId, ...logs.map(({ ownerId }) => ownerId)];
  const storedOwnerIds = await listLogOwnerIds(writer.transaction);
  for (const ownerId of storedOwnerIds.filter((id) => !listedOwnerIds.includes(id))) {
    // Only a valid cursor proves that the sharing was ended, and not lost in a restore.
    await (validCursors.has(ownerId) ? deleteLog(writer, ownerId) : detachLog(writer, ownerId));
  }

  const logStates: LogState[] = [];
  for (const { ownerId, syncVersion } of logs) {
    const cursor =
      validCursors.get(ownerId) ?? (await resetLog(writer, ownerId, restoreGeneration));
    logStates.push({ cursor, serverVersion: syncVersion });
  }
  return logStates;
}

/**
 * A stamp after `maxUpdatedAt` waits for the next sync, which its edit has requested. If it were
 * sent and then lowered, a delayed copy of the request could overwrite later edits.
 * Each response also carries a page, which advances `log.cursor` past the push.
 */
async function pushPendingRecords(
  { store, api }: SyncContext,
  log: LogState,
  maxUpdatedAt: number,
): Promise<void> {
  const { ownerId } = log.cursor;
  const filter = { maxUpdatedAt, limit: PUSH_BATCH_SIZE };
  let records = await listPendingRecords(store.reader, ownerId, filter);
  while (records.length > 0) {
    const request = { ownerId, records, cursor: log.cursor };
    const response = await api.sendRequest(pushEndpoint, request, TRANSFER_TIMEOUT_MS);
    if (
      response.status === 'refused' &&
      response.code === 'invalid_request' &&
      records.length > 1
    ) {
      // The unknown fields of valid records can add up to more JSON values than a body may hold.
      records = records.slice(0, Math.ceil(records.length / 2));
      continue;
    }
    const { results, page } = getDataOrThrow(response);
    if (results.length !== records.length) {
      throw new Error(`Expected ${records.length} push results, received ${results.length}`);
    }
    log.cursor = await store.runTransaction(async (writer) => {
      await savePushResults(writer, records, results);
      return page === undefined ? log.cursor : savePulledPage(writer, page, log.cursor);
    }, WITHOUT_FLUSH);
    if (results.some(({ status }) => status === 'clock_skew')) {
      throw new Error(`Received clock_skew for an updatedAt of at most ${maxUpdatedAt}`);
    }
    records = await listPendingRecords(store.reader, ownerId, filter);
  }
}

/** Advances `log.cursor`. The progress that it reports covers all of `logs`. */
async function pullNewRecords(
  { store, api, onPullProgress }: SyncContext,
  log: LogState,
  logs: LogState[],
): Promise<void> {
  const totalVersionCount = sumBy(logs, ({ serverVersion }) => serverVersion);
  let hasMore = log.cursor.syncVersion < log.serverVersion;
  while (hasMore) {
    onPullProgress(
      Math.min(1, sumBy(logs, ({ cursor }) => cursor.syncVersion) / totalVersionCount),
    );
    const page = getDataOrThrow(
      await api.sendRequest(pullEndpoint, log.cursor, TRANSFER_TIMEOUT_MS),
    );
    if (page.hasMore && page.syncVersion <= log.cursor.syncVersion) {
      throw new Error(
        `Expected a syncVersion above ${log.cursor.syncVersion}, received ${page.syncVersion}`,
      );
    }
    log.cursor = await store.runTransaction((writer) => savePulledPage(writer, page, log.cursor));
    hasMore = page.hasMore;
  }
}

/**
 * Pushes and pulls every log once, and is safe to run again. A step that fails does not stop the
 * others: the first error is thrown after the last step. Returns the cursors that it reached.
 */
export async function syncLogs(context: SyncContext): Promise<SyncCursor[]> {
  const { store, api, getNow, recoverRecords } = context;
  const listing = getDataOrThrow(await api.sendRequest(listLogsEndpoint, {}));
  const clockOffsetMs = listing.serverTime - getNow();
  const maxUpdatedAt = listing.serverTime + MAX_CLOCK_SKEW_MS;
  const { hasClamped, logs } = await store.runTransaction(async (writer) => {
    await writer.setValue(SERVER_CLOCK_OFFSET_MS, clockOffsetMs);
    return {
      hasClamped: await clampUpdatedAt(writer, maxUpdatedAt),
      logs: await reconcileLogs(writer, listing),
    };
  }, WITHOUT_FLUSH);
  if (hasClamped) {
    // If a pushed edit were clamped again, its later stamp could win over another phone's edit.
    await store.flushCommits();
  }

  const errors: unknown[] = [];
  function collectError(error: unknown): void {
    errors.push(error);
  }
  await recoverRecords?.(listing.restoreGeneration).catch(collectError);
  for (const log of logs) {
    await pushPendingRecords(context, log, maxUpdatedAt).catch(collectError);
  }
  for (const log of logs) {
    await pullNewRecords(context, log, logs).catch(collectError);
  }
  if (errors.length > 0) {
    throw errors[0];
  }

  await store.runTransaction(async (writer) => {
    await reattachRecords(writer);
    await writer.setValue(LAST_SYNCED_AT, getNow());
  }, WITHOUT_FLUSH);
  return logs.map(({ cursor }) => cursor);
}
