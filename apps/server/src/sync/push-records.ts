import {
  MAX_CLOCK_SKEW_MS,
  validateRecord,
  type PushResult,
  type SyncRecord,
} from '@baby-tracker/domain';

import type { ServerContext } from '../server-context';
import type { LogListing } from './logs';
import { readRecordsById, type LogAccess } from './read-records';
import { upsertRecords } from './upsert-records';

type RecordCheck = PushResult | { status: 'valid'; record: SyncRecord };

function checkRecords(
  inputs: unknown[],
  { ownerId, accountId }: LogAccess,
  now: number,
): RecordCheck[] {
  const seenIds = new Set<string>();
  return inputs.map((input) => {
    const validation = validateRecord(input);
    if (validation.status === 'invalid') {
      return { status: 'rejected', reason: validation.reason };
    }
    const { record } = validation;
    if (record.ownerId !== ownerId) {
      return { status: 'rejected', reason: 'record.ownerId must equal request.ownerId' };
    }
    if (record.babyId === null && accountId !== ownerId) {
      return { status: 'rejected', reason: 'record.babyId is required from a caregiver' };
    }
    if (seenIds.has(record.id)) {
      return { status: 'rejected', reason: 'record.id occurs twice in request.records' };
    }
    seenIds.add(record.id);
    return record.updatedAt > now + MAX_CLOCK_SKEW_MS
      ? { status: 'clock_skew', serverTime: now }
      : validation;
  });
}

interface PushOutcome {
  /** One for each input. */
  results: PushResult[];
  /** Holds only the pushed log, as of the push's commit. */
  listing: LogListing;
}

/** Returns null if the account is not a member of the log. */
export async function pushRecords(
  { clock, database, socketHub }: ServerContext,
  access: LogAccess,
  inputs: unknown[],
): Promise<PushOutcome | null> {
  const checks = checkRecords(inputs, access, clock.getNow());
  const validRecords = checks
    .filter((check) => check.status === 'valid')
    .map(({ record }) => record);
  const upsert = await upsertRecords(database, access, validRecords);
  if (upsert === null) {
    return null;
  }
  const log = { ownerId: access.ownerId, syncVersion: upsert.syncVersion };
  // A retry announces too, in case the first attempt committed but ended before it announced.
  void socketHub.sendToAccounts(upsert.memberIds, { type: 'records_changed', ...log });

  const writtenIds = upsert.writtenIds && new Set(upsert.writtenIds);

  function isWritten(id: string): boolean {
    return writtenIds?.has(id) ?? true;
  }

  const losingIds = validRecords.map(({ id }) => id).filter((id) => !isWritten(id));
  const winningRecords = await readRecordsById(database, access, losingIds);

  const results = checks.map((check): PushResult => {
    if (check.status !== 'valid') {
      return check;
    }
    if (isWritten(check.record.id)) {
      return { status: 'accepted' };
    }
    const record = winningRecords.get(check.record.id);
    return record === undefined
      ? { status: 'rejected', reason: 'record.id belongs to a record that is not shared' }
      : { status: 'superseded', record };
  });
  return { results, listing: { restoreGeneration: upsert.restoreGeneration, logs: [log] } };
}
