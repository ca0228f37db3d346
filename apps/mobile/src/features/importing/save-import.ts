import {
  buildCreateChange,
  buildDeleteChange,
  ROWS_PER_STEP,
  scaleProgress,
  splitIntoChunks,
  type NewBaby,
  type ProgressListener,
  type RecordChange,
} from '@baby-tracker/domain';

import { LAST_IMPORT } from './last-import';
import { planImport, type ImportSource } from './plan-import';
import type { AccountStore } from '../../database/account-store';
import {
  deleteImportBatches,
  insertImportBatch,
  insertImportedEntries,
  listImportBatches,
} from '../../database/import-repository';
import { listBabyRecordKeys } from '../../database/record-queries';

/** The part of the progress that precedes the writes. */
const PLANNING_FRACTION = 0.25;

interface ImportRequest extends ImportSource {
  newBabies: readonly NewBaby[];
}

function buildBabyChange({ key, payload }: NewBaby, occurredAt: number): RecordChange {
  const scope = { ownerId: key.ownerId, babyId: key.id };
  return buildCreateChange(key.id, scope, { type: 'baby', occurredAt, payload });
}

/** Saves in one transaction, and resolves to the number of entries added. */
export function saveImport(
  store: AccountStore,
  { newBabies, ...source }: ImportRequest,
  onProgress: ProgressListener,
): Promise<number> {
  const onPlanProgress = scaleProgress(onProgress, 0, PLANNING_FRACTION);
  const onWriteProgress = scaleProgress(onProgress, PLANNING_FRACTION, 1);
  return store.runTransaction(async (writer) => {
    const { transaction, stamp } = writer;
    // The preview's plan is not reused, because a sync may have brought entries since.
    const { newChanges } = await planImport(transaction, source, onPlanProgress);
    if (newChanges.length === 0) {
      return 0;
    }
    await writer.applyChanges(newBabies.map((baby) => buildBabyChange(baby, stamp.time)));
    await deleteImportBatches(transaction);
    const batches = splitIntoChunks(newChanges, ROWS_PER_STEP);
    for (const [index, batch] of batches.entries()) {
      const keys = batch.map(({ key }) => key);
      await insertImportedEntries(writer, batch);
      await insertImportBatch(transaction, keys);
      await onWriteProgress((index + 1) / batches.length);
    }
    await writer.setValue(LAST_IMPORT, {
      importedAt: stamp.time,
      entryCount: newChanges.length,
      newBabyKeys: newBabies.map(({ key }) => key),
    });
    return newChanges.length;
  });
}

/** Deletes the entries of the last import, and each baby that it added unless it has other records. */
export function undoLastImport(store: AccountStore, onProgress: ProgressListener): Promise<void> {
  return store.runTransaction(async (writer) => {
    const batches = await listImportBatches(writer.transaction);
    for (const [index, keys] of batches.entries()) {
      await writer.applyChanges(keys.map(buildDeleteChange));
      await onProgress((index + 1) / batches.length);
    }
    for (const babyKey of store.getValue(LAST_IMPORT)?.newBabyKeys ?? []) {
      const remainingKeys = await listBabyRecordKeys(writer.transaction, babyKey);
      if (remainingKeys.every(({ id }) => id === babyKey.id)) {
        await writer.applyChanges(remainingKeys.map(buildDeleteChange));
      }
    }
    await deleteImportBatches(writer.transaction);
    await writer.setValue(LAST_IMPORT, null);
  });
}
