import { buildDeleteChange, describeEntry, type Entry } from '@baby-tracker/domain';

import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/feedback/overlays';
import { useWrites } from '../account/use-writes';
import { useFormatter } from '../forms/use-formatter';

/** Returns a function that asks, deletes and offers Undo. It resolves to whether it deleted. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const { clock } = useServices();
  const formatter = useFormatter();
  const { askConfirmation } = useOverlays();
  const { saveWithUndo } = useWrites();
  return async (entry) => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this entry?',
      message: `${describeEntry(entry, formatter).title}\n${formatter.formatRelativeTime(entry.occurredAt, clock.getNow())}`,
      confirmLabel: 'Delete',
    });
    return isConfirmed && saveWithUndo('Entry deleted', [buildDeleteChange(entry)]);
  };
}
