import type { SyncRecord } from '@baby-tracker/domain';
import { sql } from 'drizzle-orm';

import type { AccountStore } from './account-store';
import { detachLog, listDetachedRecords, saveDetachedRecords } from './detached-records';
import { selectRecords } from './record-rows';
import { listLogOwnerIds, mergePendingRecords } from './sync-repository';

const COPY_PAGE_SIZE = 2000;

function readOwnLogPage(store: AccountStore, lastRecord?: SyncRecord): Promise<SyncRecord[]> {
  return selectRecords(
    store.reader,
    sql`WHERE owner_id = ${store.accountId} AND id > ${lastRecord?.id ?? ''}
      ORDER BY id LIMIT ${COPY_PAGE_SIZE}`,
  );
}

/** Returns every detached record of `store`. */
function detachSharedLogs(store: AccountStore): Promise<SyncRecord[]> {
  return store.runTransaction(async (writer) => {
    const ownerIds = await listLogOwnerIds(writer.transaction);
    for (const ownerId of ownerIds.filter((id) => id !== store.accountId)) {
      await detachLog(writer, ownerId);
    }
    return listDetachedRecords(writer.transaction);
  });
}

/**
 * Gives `target` the log of `source`, and what `source` wrote as a caregiver. Records keep their
 * IDs and versions, so a repeated copy, or one on a second phone, adds no duplicate.
 */
export async function copyAccountRecords(
  source: AccountStore,
  target: AccountStore,
): Promise<void> {
  function replaceAccountId(record: SyncRecord): SyncRecord {
    return {
      ...record,
      ownerId: record.ownerId === source.accountId ? target.accountId : record.ownerId,
      createdBy: record.createdBy === source.accountId ? target.accountId : record.createdBy,
    };
  }

  const detachedRecords = await detachSharedLogs(source);
  await target.runTransaction(async (writer) => {
    await saveDetachedRecords(writer, detachedRecords.map(replaceAccountId));
    let page = await readOwnLogPage(source);
    while (page.length > 0) {
      await mergePendingRecords(writer, page.map(replaceAccountId));
      page = await readOwnLogPage(source, page.at(-1));
    }
  });
}
