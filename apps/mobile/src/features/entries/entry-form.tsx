import type { Entry, EntryType, Payload } from '@baby-tracker/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { EditorSheet, type EditorSheetProps } from './editor-sheet';
import { ENTRY_KINDS } from './entry-kinds';
import { useDeleteEntry } from './use-delete-entry';
import { Button, IconButton } from '../../ui/controls/button';
import { Row } from '../../ui/layout/stacks';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { useWrites } from '../account/use-writes';

export function DeleteEntryButton({
  entry,
  onDeleted,
}: {
  entry: Entry;
  onDeleted: () => void;
}): ReactNode {
  const deleteEntry = useDeleteEntry();

  async function handlePress(): Promise<void> {
    if (await deleteEntry(entry)) {
      onDeleted();
    }
  }

  return (
    <IconButton
      label="Delete entry"
      icon={Trash}
      size="primary"
      tone="danger"
      onPress={handlePress}
    />
  );
}

interface EntryFormProps<Type extends EntryType, Values extends FieldValues, Output> extends Omit<
  EditorSheetProps<Type>,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  buildPayload: (output: Output, occurredAt: number) => Payload<Type>;
  saveLabel: string;
  onSaved?: () => void;
}

/** An entry form with a Save button: it validates, saves, offers Undo and guards unsaved edits. */
export function EntryForm<Type extends EntryType, Values extends FieldValues, Output>({
  form,
  buildPayload,
  saveLabel,
  onSaved,
  ...sheetProps
}: EntryFormProps<Type, Values, Output>): ReactNode {
  const { editor } = sheetProps;
  const { offerUndo } = useWrites();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const closeAfterSave = useDiscardGuard(isDirty || editor.isDirty);

  const submitForm = form.handleSubmit(async (output) => {
    // A second save while the sheet closes would replace Undo with one that changes nothing.
    const undoChanges = isSaved
      ? null
      : await editor.saveEntry((occurredAt) => buildPayload(output, occurredAt));
    if (undoChanges !== null) {
      setIsSaved(true);
      offerUndo(
        editor.entry ? 'Changes saved' : `${ENTRY_KINDS[editor.type].label} saved`,
        undoChanges,
      );
      closeAfterSave();
      onSaved?.();
    }
  });

  return (
    <EditorSheet
      {...sheetProps}
      footer={
        <Row>
          {editor.entry && (
            <DeleteEntryButton entry={editor.entry as Entry} onDeleted={closeAfterSave} />
          )}
          <Button grows label={saveLabel} onPress={submitForm} />
        </Row>
      }
    />
  );
}
