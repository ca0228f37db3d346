import type { RecordChange } from '@baby-tracker/domain';

import { useAccount } from './use-account';
import type { StoreWriter } from '../../database/store-writer';
import { useOverlays } from '../../ui/feedback/overlays';
import { playSuccessHaptic } from '../../ui/haptics';

const WRITE_FAILURE_MESSAGE =
  'That wasn’t saved. Your phone may be out of space. Free some up and try again.';

/** A failed write tells the user and resolves to null, so the caller only has to keep its state. */
interface Writes {
  runWrite: <Result>(write: (writer: StoreWriter) => Promise<Result>) => Promise<Result | null>;
  /** Resolves to the changes that undo `changes`. */
  saveChanges: (changes: RecordChange[]) => Promise<RecordChange[] | null>;
  /** Confirms a save that has happened, with an Undo button. */
  offerUndo: (message: string, undoChanges: RecordChange[]) => void;
  /** Saves and offers Undo. Resolves to whether the save succeeded. */
  saveWithUndo: (message: string, changes: RecordChange[]) => Promise<boolean>;
}

export function useWrites(): Writes {
  const { store } = useAccount();
  const { showToast } = useOverlays();

  async function runWrite<Result>(
    write: (writer: StoreWriter) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await store.runTransaction(write);
    } catch {
      showToast({ message: WRITE_FAILURE_MESSAGE, isError: true });
      return null;
    }
  }

  function saveChanges(changes: RecordChange[]): Promise<RecordChange[] | null> {
    return runWrite((writer) => writer.applyChanges(changes));
  }

  function offerUndo(message: string, undoChanges: RecordChange[]): void {
    playSuccessHaptic();
    showToast({ message, action: { label: 'Undo', onPress: () => saveChanges(undoChanges) } });
  }

  async function saveWithUndo(message: string, changes: RecordChange[]): Promise<boolean> {
    const undoChanges = await saveChanges(changes);
    if (undoChanges !== null) {
      offerUndo(message, undoChanges);
    }
    return undoChanges !== null;
  }

  return { runWrite, saveChanges, offerUndo, saveWithUndo };
}
