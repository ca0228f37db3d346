import {
  applyRecordChange,
  buildUndoChange,
  RECORD_TYPES,
  type RecordChange,
  type RecordKey,
  type SyncRecord,
  type WriteStamp,
} from '@baby-tracker/domain';

import type { Executor } from './local-database';
import type { LocalValue } from './local-value';
import { selectRecordsByKey, upsertRecords } from './record-rows';
import { localValues } from './tables';

/**
 * What a transaction changed: "records" for anything that a screen shows, "local-edit" when there
 * is something to push, "sync-state" for the unsynced counts, and "values" for local values.
 */
export type StoreTopic = 'records' | 'local-edit' | 'sync-state' | 'values';

function serializeKey({ ownerId, id }: RecordKey): string {
  return ownerId + id;
}

/** The writes of one transaction. `AccountStore` publishes what it collects after the commit. */
export class StoreWriter {
  readonly changedTopics = new Set<StoreTopic>();
  readonly changedTypes = new Set<string>();
  readonly changedValues = new Map<string, unknown>();

  constructor(
    readonly transaction: Executor,
    readonly stamp: WriteStamp,
  ) {}

  /** Without `records`, every record type counts as changed. */
  markRecordsChanged(records?: readonly Pick<SyncRecord, 'type'>[]): void {
    for (const type of records?.map((record) => record.type) ?? RECORD_TYPES) {
      this.changedTypes.add(type);
    }
    this.changedTopics.add('records').add('sync-state');
  }

  /** Returns the changes that undo `changes`. */
  async applyChanges(changes: readonly RecordChange[]): Promise<RecordChange[]> {
    if (changes.length === 0) {
      return [];
    }
    const storedRecords = await selectRecordsByKey(
      this.transaction,
      changes.map(({ key }) => key),
    );
    const storedByKey = new Map<string, SyncRecord>(
      storedRecords.map((record) => [serializeKey(record), record]),
    );
    const changedByKey = new Map<string, SyncRecord>();
    const undoChanges: RecordChange[] = [];
    for (const change of changes) {
      const key = serializeKey(change.key);
      const record = applyRecordChange(
        changedByKey.get(key) ?? storedByKey.get(key),
        change,
        this.stamp,
      );
      if (record !== null) {
        changedByKey.set(key, record);
        undoChanges.push(buildUndoChange(change.key, storedByKey.get(key)));
      }
    }
    const changedRecords = [...changedByKey.values()];
    await upsertRecords(this.transaction, changedRecords, 'pending');
    this.markRecordsChanged(changedRecords);
    this.changedTopics.add('local-edit');
    return undoChanges;
  }

  async setValue<Value>({ key }: LocalValue<Value>, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    await this.transaction
      .insert(localValues)
      .values({ key, json })
      .onConflictDoUpdate({ target: localValues.key, set: { json } });
    this.changedValues.set(key, value);
    this.changedTopics.add('values');
  }
}
