import { isParentRecordType, type Payload, type RecordType } from './payloads';
import type { RecordContent, RecordKey, SyncRecord } from './record';

/** The log that holds a record, and the baby that it is about. */
export type RecordScope = Pick<SyncRecord, 'ownerId' | 'babyId'>;

type RecordFields = Partial<Pick<SyncRecord, 'babyId' | 'occurredAt' | 'payload'>>;

/** One local write. A list of changes is applied in one transaction. */
export type RecordChange =
  | { kind: 'create'; key: RecordKey; babyId: string | null; content: RecordContent }
  | { kind: 'update'; key: RecordKey; fields: RecordFields }
  | { kind: 'delete'; key: RecordKey };

/** Who writes, and when. `time` is already corrected by the server's clock offset. */
export interface WriteStamp {
  accountId: string;
  clientId: string;
  time: number;
}

/** A parent's own record goes to the log of `accountId`; any other goes to the baby's log. */
export function getRecordScope(type: RecordType, baby: RecordKey, accountId: string): RecordScope {
  return isParentRecordType(type)
    ? { ownerId: accountId, babyId: null }
    : { ownerId: baby.ownerId, babyId: baby.id };
}

/** Creating an `id` that exists overwrites it, so a repeated save yields one record. */
export function buildCreateChange(
  id: string,
  scope: RecordScope,
  content: RecordContent,
): RecordChange {
  return { kind: 'create', key: { ownerId: scope.ownerId, id }, babyId: scope.babyId, content };
}

/** Payload fields that `fields.payload` omits keep their stored values. A deleted record returns. */
export function buildUpdateChange<Type extends RecordType>(
  record: RecordKey & { type: Type },
  fields: { babyId?: string; occurredAt?: number; payload?: Partial<Payload<Type>> },
): RecordChange {
  return { kind: 'update', key: { ownerId: record.ownerId, id: record.id }, fields };
}

export function buildDeleteChange(record: RecordKey): RecordChange {
  return { kind: 'delete', key: { ownerId: record.ownerId, id: record.id } };
}

function updateRecord(record: SyncRecord, fields: RecordFields, stamp: WriteStamp): SyncRecord {
  return {
    ...record,
    babyId: fields.babyId ?? record.babyId,
    occurredAt: fields.occurredAt ?? record.occurredAt,
    payload: { ...record.payload, ...fields.payload },
    // An edit must win over the version it was made from, even on a phone whose clock is behind.
    updatedAt: Math.max(stamp.time, record.updatedAt + 1),
    updatedByClientId: stamp.clientId,
    deletedAt: null,
  };
}

/** Returns the record after `change`, or null if `change` targets a record that does not exist. */
export function applyRecordChange(
  storedRecord: SyncRecord | undefined,
  change: RecordChange,
  stamp: WriteStamp,
): SyncRecord | null {
  if (change.kind === 'create') {
    const { key, babyId, content } = change;
    if (storedRecord !== undefined) {
      return updateRecord(storedRecord, { ...content, babyId }, stamp);
    }
    return {
      ownerId: key.ownerId,
      id: key.id,
      type: content.type,
      babyId,
      occurredAt: content.occurredAt,
      payload: content.payload,
      createdBy: stamp.accountId,
      createdAt: stamp.time,
      updatedAt: stamp.time,
      updatedByClientId: stamp.clientId,
      deletedAt: null,
    };
  }
  if (storedRecord === undefined) {
    return null;
  }
  return change.kind === 'update'
    ? updateRecord(storedRecord, change.fields, stamp)
    : { ...updateRecord(storedRecord, {}, stamp), deletedAt: stamp.time };
}

/** Returns the change that takes the record at `key` back to `previousRecord`. */
export function buildUndoChange(
  key: RecordKey,
  previousRecord: SyncRecord | undefined,
): RecordChange {
  const didExist = previousRecord?.deletedAt === null;
  if (!didExist) {
    return { kind: 'delete', key };
  }
  const { babyId, occurredAt, payload } = previousRecord;
  return { kind: 'update', key, fields: { babyId, occurredAt, payload } };
}
