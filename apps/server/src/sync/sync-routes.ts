import {
  listLogsEndpoint,
  pullEndpoint,
  pushEndpoint,
  type EndpointResponse,
  type RecordPage,
  type SyncCursor,
} from '@baby-tracker/domain';

import type { Database } from '../database/database';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import { serializeFields, type SerializedJson } from '../http/serialized-json';
import type { ServerContext } from '../server-context';
import { listReadableLogs, type LogListing } from './logs';
import { pushRecords } from './push-records';
import { readRecordPage } from './read-records';

/** Fits a full batch in which every text has the maximum length in 6-byte JSON escapes. */
export const MAX_PUSH_BODY_BYTES = 16 * 1024 * 1024;

function createForbiddenLogError(): HttpError {
  return new HttpError(403, 'forbidden', 'request.ownerId is not a log shared with this account');
}

async function pullPage(
  database: Database,
  accountId: string,
  cursor: SyncCursor,
  { logs, restoreGeneration }: LogListing,
): Promise<SerializedJson<RecordPage>> {
  const access = { ownerId: cursor.ownerId, accountId };
  const log = logs.find(({ ownerId }) => ownerId === cursor.ownerId);
  if (log === undefined) {
    throw createForbiddenLogError();
  }
  if (cursor.restoreGeneration !== restoreGeneration) {
    throw new HttpError(
      409,
      'restore_generation_changed',
      'request.restoreGeneration predates a restore',
    );
  }
  const page = await readRecordPage(database, access, cursor.syncVersion);
  // Every version up to the counter was committed before the page was read, so the last page
  // can move the cursor past versions that were superseded or that the caller cannot read.
  const syncVersion = page.hasMore ? page.syncVersion : Math.max(page.syncVersion, log.syncVersion);
  return serializeFields<RecordPage>({ ...page, syncVersion });
}

export function registerSyncRoutes(router: Router, context: ServerContext): void {
  const { clock, database } = context;

  router.addEndpoint(listLogsEndpoint, async ({ session }) => ({
    ...(await listReadableLogs(database, session.profile.id)),
    serverTime: clock.getNow(),
  }));

  router.addEndpoint(
    pushEndpoint,
    async ({ input, session }) => {
      const access = { ownerId: input.ownerId, accountId: session.profile.id };
      const outcome = await pushRecords(context, access, input.records);
      if (outcome === null) {
        throw createForbiddenLogError();
      }
      const { results, listing } = outcome;
      if (input.cursor === undefined) {
        return { results };
      }
      const page = await pullPage(database, access.accountId, input.cursor, listing);
      return serializeFields<EndpointResponse<typeof pushEndpoint>>({ results, page });
    },
    { bodyLimit: MAX_PUSH_BODY_BYTES },
  );

  router.addEndpoint(pullEndpoint, async ({ input, session }) => {
    const listing = await listReadableLogs(database, session.profile.id);
    return pullPage(database, session.profile.id, input, listing);
  });
}
