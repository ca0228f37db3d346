import {
  listLogsEndpoint,
  MAX_PUSH_RECORD_COUNT,
  pullEndpoint,
  pushEndpoint,
  type PushResult,
  type SyncRecord,
} from '@baby-tracker/domain';

import type { TestAccount, TestServer } from './test-server';

type Requester = Pick<TestServer, 'sendRequest'>;

async function sendOrThrow(server: Requester, ...request: Parameters<TestServer['sendRequest']>) {
  const { status, body } = await server.sendRequest(...request);
  if (status !== 200) {
    throw new Error(`${request[1].path} answered ${status}: ${body.message}`);
  }
  return body;
}

/** Pushes `records` over HTTP in full batches, and returns one result for each. */
export async function pushRecords(
  server: Requester,
  account: TestAccount,
  records: unknown[],
  ownerId = account.id,
) {
  const results: PushResult[] = [];
  for (let index = 0; index < records.length; index += MAX_PUSH_RECORD_COUNT) {
    const batch = records.slice(index, index + MAX_PUSH_RECORD_COUNT);
    const response = await sendOrThrow(server, account, pushEndpoint, { ownerId, records: batch });
    results.push(...response.results);
  }
  return results;
}

/** Pulls every page of a log over HTTP. */
export async function pullRecords(server: Requester, account: TestAccount, ownerId = account.id) {
  const { restoreGeneration } = await sendOrThrow(server, account, listLogsEndpoint);
  const records: SyncRecord[] = [];
  let page = { records: [], syncVersion: 0, hasMore: true };
  while (page.hasMore) {
    page = await sendOrThrow(server, account, pullEndpoint, {
      ownerId,
      restoreGeneration,
      syncVersion: page.syncVersion,
    });
    records.push(...page.records);
  }
  return records;
}
