import type { Entry, EntryType } from '@baby-tracker/domain';

import { findRecord } from '../../database/record-queries';
import type { StoreWriter } from '../../database/store-writer';
import { useOverlays } from '../../ui/feedback/overlays';
import { useWrites } from '../account/use-writes';

const CONFIRMATIONS = {
  edited: {
    title: 'Changed on another phone',
    message:
      'This entry was edited while you had it open. Saving replaces that version with yours.',
    confirmLabel: 'Save mine',
  },
  deleted: {
    title: 'Deleted on another phone',
    message: 'This entry was deleted while you had it open. Saving brings it back.',
    confirmLabel: 'Save it anyway',
  },
};

async function findRemoteChange<Type extends EntryType>(
  { transaction, stamp }: StoreWriter,
  entry: Entry<Type>,
): Promise<'none' | keyof typeof CONFIRMATIONS> {
  const storedEntry = await findRecord(transaction, entry.type, entry);
  if (storedEntry === null) {
    return 'deleted';
  }
  const isRemoteEdit =
    storedEntry.updatedAt !== entry.updatedAt && storedEntry.updatedByClientId !== stamp.clientId;
  return isRemoteEdit ? 'edited' : 'none';
}

/**
 * Returns a function that resolves to whether a form that was opened on `entry` may be saved.
 * It asks first if another phone has edited or deleted the entry since then.
 */
export function useConfirmOverwrite<Type extends EntryType>(): (
  entry: Entry<Type>,
) => Promise<boolean> {
  const { runWrite } = useWrites();
  const { askConfirmation } = useOverlays();
  return async (entry) => {
    const change = await runWrite((writer) => findRemoteChange(writer, entry));
    if (change === null) {
      return false;
    }
    return change === 'none' || askConfirmation(CONFIRMATIONS[change]);
  };
}
